import { randomUUID } from 'node:crypto';
import type { EntryKind } from '@fruit-auction/contract';
import { desc, eq, gt, sql } from 'drizzle-orm';
import { lockBuyers } from '../accounts/buyer-lock';
import type { Context } from '../context';
import { insertRows } from '../db/bulk';
import { only, queryRows, uuidArray } from '../db/database';
import { ledgerEntries, openItems, settlements } from '../db/schema/ledger';
import { publish, refreshUser } from '../live/events';
import { Account, type OpenItem } from './settlement';

interface NewEntry {
  buyerId: string;
  kind: EntryKind;
  /** Above zero for a debit, below for a credit. */
  changePaise: number;
  refId?: string;
  reason?: string;
  authorId?: string;
  /** A credit settles this purchase before the oldest debit. */
  settlesPurchaseId?: string | null;
  /** A debit that takes back this payment, and so reopens what the payment settled. */
  refundsPaymentId?: string;
}

type Entry = typeof ledgerEntries.$inferSelect;
type Head = Pick<Entry, 'buyerId' | 'entryNo' | 'balancePaise'>;

async function readHeads(tx: Context, buyerIds: Set<string>): Promise<Map<string, Head>> {
  const heads = await queryRows<Head>(
    tx.db,
    sql`
      select buyer.id as "buyerId", entry_no as "entryNo", balance_paise as "balancePaise"
      from unnest(${uuidArray(buyerIds)}) as buyer(id), lateral (
        select entry_no, balance_paise from ledger_entries
        where buyer_id = buyer.id order by entry_no desc limit 1) as newest`,
  );
  return new Map(heads.map((head) => [head.buyerId, head]));
}

/** A purchase can meet only an advance, so closing a lot never reads the buyer's other dues. */
async function readAccounts(tx: Context, buyerIds: Set<string>, entries: readonly NewEntry[]) {
  const advancesOnly = entries.every((entry) => entry.kind === 'purchase');
  const items = await tx.db
    .select()
    .from(openItems)
    .where(
      sql`buyer_id = any(${uuidArray(buyerIds)}) ${advancesOnly ? sql`and open_paise < 0` : sql``}`,
    );
  const accountOf = (buyerId: string) =>
    new Account(items.filter((item) => item.buyerId === buyerId));
  return new Map([...buyerIds].map((buyerId) => [buyerId, accountOf(buyerId)]));
}

/** Takes the refund from the payment's unspent part, then from what it settled, newest first. */
async function takeBack(tx: Context, account: Account, refund: OpenItem, paymentId: string) {
  const { id, buyerId, entryNo, refId } = ledgerEntries;
  const entryFields = { entryId: id, buyerId, entryNo, refId };
  const payment = account.recall(
    only(await tx.db.select(entryFields).from(ledgerEntries).where(eq(refId, paymentId))),
  );
  const settledPaise = sql<number>`sum(${settlements.amountPaise})`;
  const paid = await tx.db
    .select({ debit: entryFields, settledPaise })
    .from(settlements)
    .innerJoin(ledgerEntries, eq(id, settlements.debitEntryId))
    .where(eq(settlements.creditEntryId, payment.entryId))
    .groupBy(id)
    .having(gt(settledPaise, 0))
    // Earlier refunds come last: reopening one in place of a purchase would hide that it is due.
    .orderBy(sql`${ledgerEntries.kind} = 'adjustment' and ${refId} is not null`, desc(entryNo));
  account.settle(payment, refund);
  for (const { debit, settledPaise } of paid) {
    if (refund.openPaise === 0) break;
    account.reopen(payment, account.recall(debit), Math.min(settledPaise, refund.openPaise));
    account.settle(payment, refund);
  }
}

async function saveAccounts(tx: Context, accounts: Account[], createdAt: Date) {
  const changed = accounts.flatMap((account) => [...account.changed]);
  await tx.db
    .delete(openItems)
    .where(sql`entry_id = any(${uuidArray(changed.map((item) => item.entryId))})`);
  await insertRows(
    tx.db,
    openItems,
    changed.filter((item) => item.openPaise !== 0),
  );
  await insertRows(
    tx.db,
    settlements,
    accounts.flatMap((account) => account.settlements.map((row) => ({ ...row, createdAt }))),
  );
}

/**
 * The only way into the ledger. Call it inside a transaction, and post a refund in a later call
 * than its payment. Afterwards, each buyer's dues less their advance equal the balance.
 */
export async function postEntries(tx: Context, newEntries: readonly NewEntry[]): Promise<Entry[]> {
  if (newEntries.length === 0) return [];
  const buyerIds = new Set(newEntries.map((entry) => entry.buyerId));
  await lockBuyers(tx, buyerIds);
  const heads = await readHeads(tx, buyerIds);
  const accounts = await readAccounts(tx, buyerIds, newEntries);
  const createdAt = tx.clock.now();

  const entries: Entry[] = [];
  for (const { buyerId, changePaise, ...posted } of newEntries) {
    const head = heads.get(buyerId);
    const entry: Entry = {
      id: randomUUID(),
      buyerId,
      entryNo: (head?.entryNo ?? 0) + 1,
      kind: posted.kind,
      refId: posted.refId ?? null,
      debitPaise: Math.max(changePaise, 0),
      creditPaise: Math.max(-changePaise, 0),
      balancePaise: (head?.balancePaise ?? 0) + changePaise,
      reason: posted.reason ?? null,
      authorId: posted.authorId ?? null,
      createdAt,
    };
    entries.push(entry);
    heads.set(buyerId, entry);

    const account = accounts.get(buyerId)!;
    const { id: entryId, entryNo, refId } = entry;
    const item = account.add({ entryId, buyerId, entryNo, refId, openPaise: changePaise });
    const purchase = posted.settlesPurchaseId && account.findByRef(posted.settlesPurchaseId);
    if (purchase) account.settle(item, purchase);
    if (posted.refundsPaymentId) await takeBack(tx, account, item, posted.refundsPaymentId);
    account.settleOldestFirst();
  }

  await insertRows(tx.db, ledgerEntries, entries);
  await saveAccounts(tx, [...accounts.values()], createdAt);
  await publish(
    tx,
    [...buyerIds].flatMap((id) => refreshUser(id, 'ledger', 'credit', 'purchases')),
  );
  return entries;
}
