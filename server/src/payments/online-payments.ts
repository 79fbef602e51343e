import { refusePayment, SMALLEST_CHARGE_PAISE, type PaymentInput } from '@fruit-auction/contract';
import { and, eq, gt } from 'drizzle-orm';
import { fromNow } from '../clock';
import { inTransaction, type Context } from '../context';
import { only } from '../db/database';
import { payments } from '../db/schema/payments';
import { purchases } from '../db/schema/purchases';
import { found, Refusal } from '../http/errors';
import { readOutstandingPaise } from '../ledger/balance';
import { publish } from '../live/events';
import { recordUsage } from '../usage/record';
import { failPayment, isCredited, lockPayment, paymentsChanged } from './outcomes';
import { openOrder, ProviderError } from './razorpay';
import { checkAfterSheetClosed, WEBHOOK_OVERDUE_MS } from './reconcile';

/** Each start is a call to the provider, whose rate limit all buyers share. */
export const MAX_STARTS_PER_MINUTE = 60;

const ownPayment = (buyerId: string, paymentId: string) =>
  and(eq(payments.id, paymentId), eq(payments.buyerId, buyerId));

/** The first half of starting a payment. It commits before the provider hears of it. */
export async function createPayment(tx: Context, buyerId: string, input: PaymentInput) {
  const { amountPaise, purchaseId } = input;
  if (purchaseId) {
    const isOwn = and(eq(purchases.id, purchaseId), eq(purchases.buyerId, buyerId));
    found((await tx.db.select({ id: purchases.id }).from(purchases).where(isOwn))[0], 'purchase');
  }
  const refusal = refusePayment(amountPaise, await readOutstandingPaise(tx, buyerId));
  if (refusal) {
    throw new Refusal(400, refusal.code, refusal.message, { ...refusal, field: 'amountPaise' });
  }
  const recent = and(
    eq(payments.buyerId, buyerId),
    gt(payments.createdAt, fromNow(tx.clock, -60_000)),
  );
  if ((await tx.db.$count(payments, recent)) >= MAX_STARTS_PER_MINUTE) {
    throw new Refusal(429, 'rate_limited', 'too many payments; wait a minute');
  }
  const { id } = only(
    await tx.db
      .insert(payments)
      .values({
        buyerId,
        purchaseId,
        amountPaise: Math.max(amountPaise, SMALLEST_CHARGE_PAISE),
        method: 'online',
        status: 'initiated',
        createdAt: tx.clock.now(),
        nextCheckAt: fromNow(tx.clock, WEBHOOK_OVERDUE_MS),
      })
      .returning(),
  );
  await recordUsage(tx, { userId: buyerId, name: 'payment', subjectId: id });
  return id;
}

function providerRefusal(error: unknown): Refusal {
  return error instanceof ProviderError && error.status === 400
    ? new Refusal(422, 'provider_refused', `the payment provider refused: ${error.message}`, {
        detail: error.message,
      })
    : new Refusal(503, 'provider_unavailable', 'the payment provider is not answering; try again');
}

/**
 * The second half, outside any transaction so that a slow provider holds no lock. A repeat of the
 * request runs it again, and so finishes a start that the provider interrupted.
 */
export async function attachOrder(ctx: Context, paymentId: string): Promise<void> {
  const thisPayment = eq(payments.id, paymentId);
  const { providerRef, amountPaise } = only(
    await ctx.db.select().from(payments).where(thisPayment),
  );
  if (providerRef) return;
  const opened = await openOrder(ctx.config.payments, paymentId, amountPaise).catch(
    (err: unknown) => {
      ctx.log.warn({ err, paymentId }, 'the provider opened no order');
      return providerRefusal(err);
    },
  );
  const refusal = await inTransaction(ctx, async (tx) => {
    const payment = (await lockPayment(tx, thisPayment))!;
    // A twin request or the webhook got there first.
    if (payment.providerRef || isCredited(payment)) return;
    if (opened instanceof Refusal) {
      await failPayment(tx, payment, 'not_started');
      return opened;
    }
    const restart = { status: 'initiated', failure: null, createdAt: tx.clock.now() } as const;
    await tx.db
      .update(payments)
      .set({
        providerRef: opened,
        nextCheckAt: fromNow(tx.clock, WEBHOOK_OVERDUE_MS),
        ...(payment.failure === 'not_started' && restart),
      })
      .where(thisPayment);
    await publish(tx, paymentsChanged(payment.buyerId));
  });
  if (refusal) throw refusal;
}

export function cancelPayment(ctx: Context, buyerId: string, paymentId: string): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    const payment = found(await lockPayment(tx, ownPayment(buyerId, paymentId)), 'payment');
    await failPayment(tx, payment, 'cancelled');
  });
}

export async function reportSheetClosed(ctx: Context, buyerId: string, paymentId: string) {
  const [payment] = await ctx.db.select().from(payments).where(ownPayment(buyerId, paymentId));
  await checkAfterSheetClosed(ctx, found(payment, 'payment'));
}
