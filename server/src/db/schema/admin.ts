import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment, primaryId } from '../columns';
import { users } from './accounts';

/** Who touched money, credit or a live lot, and when. Append-only. */
export const staffActions = pgTable(
  'staff_actions',
  {
    id: primaryId(),
    actorId: uuid()
      .notNull()
      .references(() => users.id),
    action: text().notNull(),
    subjectId: uuid().notNull(),
    details: jsonb().$type<Record<string, string | number | null>>().notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [index().on(table.subjectId, table.createdAt), index().on(table.createdAt, table.id)],
);
