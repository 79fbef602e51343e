import { index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { lots } from './catalogue';

export const watches = pgTable(
  'watches',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    lotId: uuid()
      .notNull()
      .references(() => lots.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.userId, table.lotId] }), index().on(table.lotId)],
);
