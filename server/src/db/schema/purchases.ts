import { dispatchStatuses, type MarketDetails } from '@fruit-auction/contract';
import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { moment, paise, primaryId } from '../columns';
import { buyerProfiles } from './accounts';
import { lots } from './catalogue';

export const dispatchStatus = pgEnum('dispatch_status', dispatchStatuses);

/** The parties as they were at the sale. A later edit never changes a bill. */
export interface Parties {
  market: MarketDetails;
  buyer: { businessName: string; contactName: string; gstNo: string | null };
  mandi: { name: string; city: string; state: string };
}

export const purchases = pgTable(
  'purchases',
  {
    id: primaryId(),
    lotId: uuid()
      .notNull()
      .unique()
      .references(() => lots.id),
    buyerId: uuid()
      .notNull()
      .references(() => buyerProfiles.userId),
    pricePerCratePaise: paise().notNull(),
    crates: integer().notNull(),
    amountPaise: paise().notNull(),
    feePaise: paise().notNull(),
    totalPaise: paise().notNull(),
    financialYear: integer().notNull(),
    billSerial: integer().notNull(),
    billNo: text().notNull(),
    parties: jsonb().$type<Parties>().notNull(),
    dispatch: dispatchStatus().notNull().default('awaiting'),
    createdAt: moment().notNull(),
  },
  (table) => [
    unique().on(table.financialYear, table.billSerial),
    index().on(table.buyerId, table.createdAt, table.id),
    check(
      'purchases_add_up',
      sql`amount_paise = price_per_crate_paise * crates and total_paise = amount_paise + fee_paise`,
    ),
  ],
);

/** A counter row, because a sequence leaves gaps when a transaction rolls back. */
export const billCounters = pgTable('bill_counters', {
  financialYear: integer().primaryKey(),
  lastSerial: integer().notNull(),
});
