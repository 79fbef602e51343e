import type { DispatchInput } from '@fruit-auction/contract';
import { sql } from 'drizzle-orm';
import { requireOperatorOf } from '../accounts/authority';
import type { Actor, Context } from '../context';
import { uuidArray } from '../db/database';
import { purchases } from '../db/schema/purchases';
import { conflict, notFound } from '../http/errors';
import { refreshAudience, refreshUser } from '../live/events';
import { lotSubject, notify } from '../notices/notify';
import { selectPurchases } from './purchase-view';

/** All or none, so that a second operator cannot put another vehicle on goods that have left. */
export async function confirmDispatch(tx: Context, operator: Actor, input: DispatchInput) {
  const ids = new Set(input.purchaseIds);
  const chosen = sql`${purchases.id} = any(${uuidArray(ids)})`;
  await tx.db
    .select({ id: purchases.id })
    .from(purchases)
    .where(chosen)
    .orderBy(purchases.id)
    .for('no key update');
  const sales = await selectPurchases(tx, chosen);
  if (sales.length < ids.size) throw notFound('purchase');
  for (const sale of sales) requireOperatorOf(operator, sale.mandiId);
  const gone = sales.find((sale) => sale.dispatch === 'dispatched');
  if (gone) {
    const { billNo } = gone;
    throw conflict('already_dispatched', `bill ${billNo} is already dispatched`, { billNo });
  }

  await tx.db
    .update(purchases)
    .set({
      dispatch: 'dispatched',
      dispatchedAt: tx.clock.now(),
      dispatchedBy: operator.id,
      vehicleNo: input.vehicleNo ?? null,
    })
    .where(chosen);
  const buyerIds = [...new Set(sales.map((sale) => sale.buyerId))];
  await notify(
    tx,
    sales.map((sale) => ({
      userId: sale.buyerId,
      kind: 'dispatched',
      purchaseId: sale.id,
      ...lotSubject({ ...sale, id: sale.lotId }),
    })),
    [
      ...buyerIds.flatMap((buyerId) => refreshUser(buyerId, 'purchases')),
      ...refreshAudience(`mandi:${operator.mandiId}`, 'dispatch'),
    ],
  );
  return { count: sales.length };
}
