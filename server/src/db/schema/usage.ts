import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment } from '../columns';

export const usageEvents = pgTable(
  'usage_events',
  {
    userId: uuid().notNull(),
    name: text().$type<'sign_in' | 'lot_viewed' | 'bid' | 'payment'>().notNull(),
    subjectId: uuid(),
    createdAt: moment().notNull(),
  },
  (table) => [index().on(table.createdAt)],
);
