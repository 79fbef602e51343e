import {
  nearestPayablePaise,
  type AppliedCredit,
  type PurchaseDetail,
} from '@fruit-auction/contract';
import { and, eq, sql } from 'drizzle-orm';
import { readLot } from '../catalogue/lot-view';
import type { Actor, Context } from '../context';
import { epochMs, only, queryRows } from '../db/database';
import { bids } from '../db/schema/auction';
import { lots } from '../db/schema/catalogue';
import { purchases } from '../db/schema/purchases';
import { found } from '../http/errors';
import { readOutstandingPaise } from '../ledger/balance';
import { selectPurchases, type Sale } from './purchase-view';

/** Another buyer's purchase is "not found", so that an id reveals nothing. */
export async function readOwnPurchase(ctx: Context, buyerId: string, id: string): Promise<Sale> {
  const [sale] = await selectPurchases(
    ctx,
    and(eq(purchases.id, id), eq(purchases.buyerId, buyerId)),
  );
  return found(sale, 'purchase');
}

async function readApplied({ db }: Context, purchaseId: string): Promise<AppliedCredit[]> {
  const rows = await queryRows<Omit<AppliedCredit, 'appliedAt'> & { appliedMs: number }>(
    db,
    sql`
      select ${epochMs(sql`settled.created_at`)} as "appliedMs",
        settled.amount_paise as "amountPaise", payments.id as "paymentId",
        coalesce(payments.method::text, 'adjustment') as source,
        coalesce(payments.provider_payment_id, payments.reference, credit.reason) as reference
      from ledger_entries debit
      join settlements settled on settled.debit_entry_id = debit.id
      join ledger_entries credit on credit.id = settled.credit_entry_id
      left join payments on payments.id = credit.ref_id
      where debit.ref_id = ${purchaseId}
      order by settled.created_at, credit.entry_no, settled.amount_paise desc`,
  );
  return rows.map((row) => ({ ...row, appliedAt: new Date(row.appliedMs).toISOString() }));
}

async function readWinningBid({ db }: Context, lotId: string) {
  const { placedAt, bidderCount } = only(
    await db
      .select({ placedAt: bids.placedAt, bidderCount: lots.bidderCount })
      .from(lots)
      .innerJoin(bids, eq(bids.id, lots.highBidId))
      .where(eq(lots.id, lotId)),
  );
  return { placedAt: placedAt.toISOString(), bidderCount };
}

async function readDetail(tx: Context, buyer: Actor, id: string): Promise<PurchaseDetail> {
  const sale = await readOwnPurchase(tx, buyer.id, id);
  const lot = await readLot(tx, buyer, sale.lotId);
  const outstandingPaise = await readOutstandingPaise(tx, buyer.id);
  return {
    ...sale,
    lot,
    cover: lot.images[0] ?? null,
    winningBid: await readWinningBid(tx, sale.lotId),
    applied: await readApplied(tx, id),
    payablePaise: sale.duePaise > 0 ? nearestPayablePaise(sale.duePaise, outstandingPaise) : null,
  };
}

/** From one snapshot, so that the payments shown and the amount due agree while one is landing. */
export function readPurchaseDetail(ctx: Context, buyer: Actor, id: string) {
  return ctx.db.transaction((db) => readDetail({ ...ctx, db }, buyer, id), {
    isolationLevel: 'repeatable read',
    accessMode: 'read only',
  });
}
