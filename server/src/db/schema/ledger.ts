import { entryKinds } from '@fruit-auction/contract';
import { sql } from 'drizzle-orm';
import { check, index, integer, pgEnum, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { moment, paise, primaryId } from '../columns';
import { buyerProfiles, users } from './accounts';

export const entryKind = pgEnum('entry_kind', entryKinds);

/** Append-only. A buyer's newest entry holds the outstanding balance. */
export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    id: primaryId(),
    buyerId: uuid()
      .notNull()
      .references(() => buyerProfiles.userId),
    /** 1, 2, 3… for each buyer. */
    entryNo: integer().notNull(),
    kind: entryKind().notNull(),
    /** The purchase, the payment, or the refund behind an adjustment. */
    refId: uuid(),
    debitPaise: paise().notNull(),
    creditPaise: paise().notNull(),
    balancePaise: paise().notNull(),
    reason: text(),
    authorId: uuid().references(() => users.id),
    createdAt: moment().notNull(),
  },
  (table) => [
    unique().on(table.buyerId, table.entryNo),
    unique().on(table.refId),
    index().on(table.buyerId, table.kind, table.entryNo),
    check(
      'ledger_entries_one_side',
      sql`least(debit_paise, credit_paise) = 0 and greatest(debit_paise, credit_paise) > 0`,
    ),
    check(
      'ledger_entries_kind',
      sql`case kind when 'purchase' then debit_paise > 0 and ref_id is not null when 'payment' then credit_paise > 0 and ref_id is not null else reason is not null end`,
    ),
  ],
);

const entryId = () =>
  uuid()
    .notNull()
    .references(() => ledgerEntries.id);

/** What is left of each entry: due if above zero, an advance if below. Settled entries have no row. */
export const openItems = pgTable(
  'open_items',
  {
    entryId: entryId().primaryKey(),
    buyerId: uuid().notNull(),
    entryNo: integer().notNull(),
    refId: uuid().unique(),
    openPaise: paise().notNull(),
  },
  (table) => [
    index().on(table.buyerId, table.entryNo),
    index('open_items_advances')
      .on(table.buyerId)
      .where(sql`open_paise < 0`),
    check('open_items_not_settled', sql`open_paise <> 0`),
  ],
);

/** Which credit paid which debit. Append-only: a refund takes one back with a negative row. */
export const settlements = pgTable(
  'settlements',
  {
    id: primaryId(),
    creditEntryId: entryId(),
    debitEntryId: entryId(),
    amountPaise: paise().notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [index().on(table.creditEntryId), index().on(table.debitEntryId)],
);
