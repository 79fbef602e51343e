import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { logins, users } from './accounts';

export const pushTokens = pgTable(
  'push_tokens',
  {
    token: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    loginId: uuid()
      .notNull()
      .references(() => logins.id, { onDelete: 'cascade' }),
  },
  (table) => [index().on(table.userId), index().on(table.loginId)],
);
