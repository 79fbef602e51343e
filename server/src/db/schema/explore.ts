import type { GuideWording, Language } from '@fruit-auction/contract';
import { index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { moment } from '../columns';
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

/** Only what an admin has written. The default wording is part of the app's translations. */
export const gradeGuides = pgTable(
  'grade_guides',
  {
    fruit: text().notNull(),
    language: text().$type<Language>().notNull(),
    wording: jsonb().$type<GuideWording>().notNull(),
    editedBy: uuid()
      .notNull()
      .references(() => users.id),
    editedAt: moment().notNull(),
  },
  (table) => [primaryKey({ columns: [table.fruit, table.language] })],
);
