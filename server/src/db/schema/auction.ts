import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { moment, paise, primaryId } from '../columns';
import { buyerProfiles } from './accounts';
import { lots } from './catalogue';

const lotAndBuyer = () => ({
  lotId: uuid()
    .notNull()
    .references(() => lots.id),
  buyerId: uuid()
    .notNull()
    .references(() => buyerProfiles.userId),
});

/** Accepted bids. Append-only. */
export const bids = pgTable(
  'bids',
  {
    id: primaryId(),
    ...lotAndBuyer(),
    seq: integer().notNull(),
    bidderNo: integer().notNull(),
    pricePerCratePaise: paise().notNull(),
    placedAt: moment().notNull(),
    endsAt: moment().notNull(),
    requestId: uuid(),
  },
  (table) => [
    unique().on(table.lotId, table.seq),
    unique().on(table.buyerId, table.requestId),
    check('bids_positive', sql`price_per_crate_paise > 0`),
  ],
);

/** Each buyer's alias and standing on a lot. */
export const lotBidders = pgTable(
  'lot_bidders',
  {
    ...lotAndBuyer(),
    bidderNo: integer().notNull(),
    topPricePaise: paise().notNull(),
    joinedAt: moment().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.lotId, table.buyerId] }),
    index().on(table.buyerId, table.joinedAt),
  ],
);

/** One row, which the migrations insert: when a server last reached the database. */
export const heartbeat = pgTable(
  'heartbeat',
  { id: boolean().primaryKey().default(true), beatAt: moment() },
  () => [check('heartbeat_single_row', sql`id`)],
);
