import type { LedgerEntry, LedgerPage, LedgerSearch } from '@fruit-auction/contract';
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { staffNameSql } from '../accounts/user-view';
import { lotTitleSql } from '../catalogue/lot-view';
import type { Context } from '../context';
import { keyset } from '../db/paging';
import { buyerProfiles, users } from '../db/schema/accounts';
import { lots } from '../db/schema/catalogue';
import { ledgerEntries } from '../db/schema/ledger';
import { payments, refunds } from '../db/schema/payments';
import { purchases } from '../db/schema/purchases';
import { outstandingPaiseOf } from './balance';

interface EntryQuery {
  where: SQL | undefined;
  orderBy: SQL[];
  limit: number;
}

/** Entries with their bill, payment or refund. */
export async function readEntries({ db }: Context, { where, orderBy, limit }: EntryQuery) {
  const rows = await db
    .select({
      ...getTableColumns(ledgerEntries),
      purchaseId: purchases.id,
      billNo: purchases.billNo,
      lotTitle: sql<string | null>`${lotTitleSql}`,
      paymentId: payments.id,
      method: payments.method,
      reference: sql<string | null>`coalesce(${refunds.providerRefundId},
        ${payments.providerPaymentId}, ${payments.reference})`,
      authorName: sql<string | null>`${staffNameSql}`,
    })
    .from(ledgerEntries)
    .leftJoin(purchases, eq(purchases.id, ledgerEntries.refId))
    .leftJoin(lots, eq(lots.id, purchases.lotId))
    .leftJoin(refunds, eq(refunds.id, ledgerEntries.refId))
    .leftJoin(
      payments,
      eq(payments.id, sql`coalesce(${refunds.paymentId}, ${ledgerEntries.refId})`),
    )
    .leftJoin(users, eq(users.id, ledgerEntries.authorId))
    .where(where)
    .orderBy(...orderBy)
    .limit(limit);
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

/** One page as an admin sees it. Undefined for anyone who has no buyer profile. */
export async function readLedger(
  ctx: Context,
  buyerId: string,
  search: LedgerSearch,
): Promise<LedgerPage | undefined> {
  const paging = keyset<{ entryNo: number }>(search, 'desc', [
    [ledgerEntries.entryNo, 'bigint', (row) => row.entryNo],
  ]);
  const where = and(
    eq(ledgerEntries.buyerId, buyerId),
    search.kind && eq(ledgerEntries.kind, search.kind),
    paging.where,
  );
  const [account] = await ctx.db
    .select({
      creditLimitPaise: buyerProfiles.creditLimitPaise,
      outstandingPaise: outstandingPaiseOf(sql`${buyerId}`),
    })
    .from(buyerProfiles)
    .where(eq(buyerProfiles.userId, buyerId));
  if (!account) return undefined;
  const page = paging.page(await readEntries(ctx, { ...paging, where }));
  // The newest row is fresher than the balance read just before it, and the two must agree.
  const newest = search.kind || search.cursor ? undefined : page.items[0];
  return { ...page, ...account, ...(newest && { outstandingPaise: newest.balancePaise }) };
}

export async function readOwnLedger(ctx: Context, buyerId: string, search: LedgerSearch) {
  const ledger = (await readLedger(ctx, buyerId, search)) ?? {
    items: [],
    nextCursor: null,
    outstandingPaise: 0,
    creditLimitPaise: 0,
  };
  const items = ledger.items.map((entry): LedgerEntry => ({ ...entry, authorName: null }));
  return { ...ledger, items };
}
