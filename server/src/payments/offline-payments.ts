import { toAsciiDigits, type OfflinePaymentInput } from '@fruit-auction/contract';
import { and, desc, eq, sql } from 'drizzle-orm';
import { recordStaffAction } from '../admin/staff-actions';
import type { Actor, Context } from '../context';
import { buyerProfiles } from '../db/schema/accounts';
import { paymentReviews, payments } from '../db/schema/payments';
import { conflict } from '../http/errors';
import { requireBuyer } from '../ledger/balance';
import { creditPayment } from './outcomes';
import { recordReview } from './reviews';

/** Among other words too, and in any letter case: a phone's keyboard makes it `Pay_…`. */
const PROVIDER_PAYMENT_ID = /(?<=^|[\s:#(])pay_[a-z\d]{8,}/i;

/** Equal for `UTR 1234-56` and `utr123456`. */
function referenceKeyOf(reference: string): string {
  return toAsciiDigits(reference)
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '');
}

async function refuseRepeat(tx: Context, referenceKey: string): Promise<void> {
  // Two admins may be entering the same slip, even against different buyers.
  await tx.db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${referenceKey}, 0))`);
  const [earlier] = await tx.db
    .select({
      earlierPaise: payments.amountPaise,
      recordedAt: payments.createdAt,
      buyerName: buyerProfiles.businessName,
    })
    .from(payments)
    .innerJoin(buyerProfiles, eq(buyerProfiles.userId, payments.buyerId))
    .where(eq(payments.referenceKey, referenceKey))
    .orderBy(desc(payments.createdAt))
    .limit(1);
  if (!earlier) return;
  throw conflict('repeated_reference', 'a payment with this reference is already recorded', {
    ...earlier,
    field: 'reference',
  });
}

/** As a bank payment, the provider's payment would be credited again by its webhook. */
async function findReviewId(tx: Context, buyerId: string, providerPaymentId: string) {
  const [review] = await tx.db
    .select({ id: paymentReviews.id })
    .from(paymentReviews)
    .innerJoin(payments, eq(payments.id, paymentReviews.paymentId))
    .where(
      and(
        sql`lower(${paymentReviews.providerPaymentId}) = lower(${providerPaymentId})`,
        eq(payments.buyerId, buyerId),
      ),
    );
  if (review) return review.id;
  throw conflict(
    'online_reference',
    'this is an online payment: the provider credits it, or it comes to the review list',
    { field: 'reference' },
  );
}

/** Returns the payment's id. Any amount is taken: what exceeds the balance is an advance. */
export async function recordPayment(
  tx: Context,
  admin: Actor,
  buyerId: string,
  { amountPaise, method, reference = null, allowRepeat }: OfflinePaymentInput,
): Promise<string> {
  await requireBuyer(tx, buyerId);
  const providerPaymentId = reference?.match(PROVIDER_PAYMENT_ID)?.[0];
  if (providerPaymentId) {
    return recordReview(tx, admin, await findReviewId(tx, buyerId, providerPaymentId), amountPaise);
  }
  const referenceKey = referenceKeyOf(reference ?? '') || null;
  if (referenceKey && !allowRepeat) await refuseRepeat(tx, referenceKey);
  const received = { buyerId, amountPaise, method, reference, referenceKey };
  const payment = await creditPayment(tx, received, admin.id);
  await recordStaffAction(tx, admin, {
    action: 'payment_recorded',
    subjectId: buyerId,
    details: { amountPaise, method, reference },
  });
  return payment.id;
}
