import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment } from '../columns';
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

/** Messages that the push service accepted, until their receipts have been read. */
export const pushTickets = pgTable(
  'push_tickets',
  {
    id: text().primaryKey(),
    token: text().notNull(),
    checkAt: moment().notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [index().on(table.checkAt)],
);
