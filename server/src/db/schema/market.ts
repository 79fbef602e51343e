import { sql } from 'drizzle-orm';
import { boolean, check, pgTable, text } from 'drizzle-orm/pg-core';
import { primaryId } from '../columns';

export const mandis = pgTable('mandis', {
  id: primaryId(),
  name: text().notNull(),
  state: text().notNull(),
  city: text().notNull(),
  timezone: text().notNull().default('Asia/Kolkata'),
});

/** One row, which the migrations insert. */
export const market = pgTable(
  'market',
  {
    id: boolean().primaryKey().default(true),
    name: text().notNull(),
    address: text(),
    gstNo: text(),
    phone: text(),
  },
  () => [check('market_single_row', sql`id`)],
);
