import {
  formatRupees,
  type Page,
  type PageQuery,
  type PaymentReview,
} from '@fruit-auction/contract';
import { and, eq, getTableColumns, isNull } from 'drizzle-orm';
import { recordStaffAction } from '../admin/staff-actions';
import type { Actor, Context } from '../context';
import { keysetByCreation } from '../db/paging';
import { buyerProfiles } from '../db/schema/accounts';
import { paymentReviews, payments } from '../db/schema/payments';
import { conflict, found, invalidInput } from '../http/errors';
import { publish } from '../live/events';
import { creditCapture } from './captures';
import { failPayment, lockPayment, paymentsChanged } from './outcomes';
import { CURRENCY } from './razorpay';

export async function listReviews({ db }: Context, query: PageQuery): Promise<Page<PaymentReview>> {
  const paging = keysetByCreation(query, 'asc', paymentReviews);
  const rows = await db
    .select({
      ...getTableColumns(paymentReviews),
      buyerId: payments.buyerId,
      buyerName: buyerProfiles.businessName,
      expectedPaise: payments.amountPaise,
    })
    .from(paymentReviews)
    .innerJoin(payments, eq(payments.id, paymentReviews.paymentId))
    .innerJoin(buyerProfiles, eq(buyerProfiles.userId, payments.buyerId))
    .where(and(isNull(paymentReviews.resolvedAt), paging.where))
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  return paging.page(rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() })));
}

/** Takes the review off the list, unless another admin or a late webhook already has. */
async function resolve(tx: Context, reviewId: string) {
  const thisReview = eq(paymentReviews.id, reviewId);
  const [seen] = await tx.db.select().from(paymentReviews).where(thisReview);
  const payment = (await lockPayment(tx, eq(payments.id, found(seen, 'review').paymentId)))!;
  const [review] = await tx.db
    .update(paymentReviews)
    .set({ resolvedAt: tx.clock.now() })
    .where(and(thisReview, isNull(paymentReviews.resolvedAt)))
    .returning();
  if (!review) throw conflict('already_resolved', 'this payment has been dealt with already');
  return { review, payment };
}

/** Returns the credited payment's id. The amount is the admin's to choose only in another currency. */
export async function recordReview(tx: Context, admin: Actor, id: string, amountPaise: number) {
  const { review, payment } = await resolve(tx, id);
  const { providerPaymentId, instrument, capturedAmount } = review;
  if (review.currency === CURRENCY && amountPaise !== capturedAmount) {
    throw invalidInput('amountPaise', `must be the ${formatRupees(capturedAmount)} captured`);
  }
  const capture = { providerPaymentId, instrument, amountPaise };
  const credited = await creditCapture(tx, payment, capture, admin.id);
  await recordStaffAction(tx, admin, {
    action: 'payment_recorded',
    subjectId: payment.buyerId,
    details: { amountPaise, method: 'online', reference: providerPaymentId },
  });
  return credited.id;
}

export async function dismissReview(tx: Context, admin: Actor, id: string, reason: string) {
  const { review, payment } = await resolve(tx, id);
  await failPayment(tx, payment, 'not_accepted');
  await recordStaffAction(tx, admin, {
    action: 'payment_dismissed',
    subjectId: payment.buyerId,
    details: { reference: review.providerPaymentId, reason },
  });
  await publish(tx, paymentsChanged(payment.buyerId));
  return {};
}
