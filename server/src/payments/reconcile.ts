import { DAY_MS, type PaymentFailure } from '@fruit-auction/contract';
import { eq, inArray, lte } from 'drizzle-orm';
import { fromNow } from '../clock';
import { inTransaction, type Context } from '../context';
import { payments, type PaymentRow } from '../db/schema/payments';
import type { Job } from '../jobs';
import { openReview } from './captures';
import { failPayment, isCredited, lockPayment } from './outcomes';
import { fetchAttempts, isUnderWay, ProviderError, wasCaptured, type Attempt } from './razorpay';

export const WEBHOOK_OVERDUE_MS = 2 * 60_000;
/** How long the provider's sheet stays usable. */
export const CHECKOUT_WINDOW_MS = 15 * 60_000;
/** A bank may authorise up to three days late. */
const WATCH_MS = 4 * DAY_MS;
const CHECKS_PER_RUN = 20;

const ageMs = (ctx: Context, payment: PaymentRow) =>
  ctx.clock.now().getTime() - payment.createdAt.getTime();

async function attemptsOf(ctx: Context, { providerRef }: PaymentRow): Promise<Attempt[]> {
  if (!providerRef) return [];
  return fetchAttempts(ctx.config.payments, providerRef).catch((error: unknown) => {
    // The provider does not know the order, as happens when its keys go from test to live.
    if (error instanceof ProviderError && /does not exist/i.test(error.message)) return [];
    throw error;
  });
}

/**
 * Asks the provider about a payment. Captured money goes to the admins, since only a webhook
 * credits. With no money on its way, the payment fails: as declined, or else with `ifUntried`.
 */
async function check(ctx: Context, seen: PaymentRow, ifUntried: PaymentFailure | undefined) {
  const attempts = await attemptsOf(ctx, seen);
  await inTransaction(ctx, async (tx) => {
    const payment = (await lockPayment(tx, eq(payments.id, seen.id)))!;
    const captured = attempts.filter(wasCaptured);
    if (ageMs(tx, payment) >= WEBHOOK_OVERDUE_MS) {
      for (const attempt of captured) await openReview(tx, payment, attempt);
    }
    if (captured.length > 0) return;
    if (attempts.some(isUnderWay) && ageMs(tx, payment) < WATCH_MS) return;
    const declined = attempts.find(({ status }) => status === 'failed');
    const failure = declined ? 'declined' : ifUntried;
    if (failure) await failPayment(tx, payment, failure, declined?.error_description);
  });
}

/** A closed sheet says nothing about the money: a UPI app may have taken it. So ask. */
export async function checkAfterSheetClosed(ctx: Context, payment: PaymentRow): Promise<void> {
  if (payment.status !== 'initiated') return;
  await check(ctx, payment, 'cancelled').catch((err: unknown) =>
    ctx.log.warn({ err, paymentId: payment.id }, 'could not ask the provider about a payment'),
  );
}

/** Putting off their next check keeps other servers away, and retries a check that fails. */
function claimDue({ db, clock }: Context) {
  const due = db
    .select({ id: payments.id })
    .from(payments)
    .where(lte(payments.nextCheckAt, clock.now()))
    .orderBy(payments.nextCheckAt)
    .limit(CHECKS_PER_RUN)
    .for('no key update', { skipLocked: true });
  const nextCheckAt = fromNow(clock, WEBHOOK_OVERDUE_MS);
  return db.update(payments).set({ nextCheckAt }).where(inArray(payments.id, due)).returning();
}

async function checkOverdue(ctx: Context, payment: PaymentRow) {
  const age = ageMs(ctx, payment);
  const lapsed = age > CHECKOUT_WINDOW_MS ? 'expired' : undefined;
  await check(ctx, payment, payment.providerRef ? lapsed : 'not_started');
  await inTransaction(ctx, async (tx) => {
    const current = (await lockPayment(tx, eq(payments.id, payment.id)))!;
    const waitMs = Math.max(WEBHOOK_OVERDUE_MS, age / 2);
    const isOver = isCredited(current) || !current.providerRef || age >= WATCH_MS;
    const nextCheckAt = isOver ? null : fromNow(tx.clock, waitMs);
    await tx.db.update(payments).set({ nextCheckAt }).where(eq(payments.id, payment.id));
  });
}

export const reconcilePayments: Job = {
  name: 'ask the provider about overdue payments',
  everyMs: 15_000,
  async run(ctx) {
    await Promise.all(
      (await claimDue(ctx)).map((payment) =>
        checkOverdue(ctx, payment).catch((err: unknown) =>
          ctx.log.warn({ err, paymentId: payment.id }, 'could not check an overdue payment'),
        ),
      ),
    );
  },
};
