import {
  paymentFailures,
  paymentMethods,
  paymentStatuses,
  reviewReasons,
} from '@fruit-auction/contract';
import { sql } from 'drizzle-orm';
import { check, index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment, paise, primaryId } from '../columns';
import { buyerProfiles } from './accounts';
import { purchases } from './purchases';

export const paymentMethod = pgEnum('payment_method', paymentMethods);
export const paymentStatus = pgEnum('payment_status', paymentStatuses);
export const paymentFailure = pgEnum('payment_failure', paymentFailures);
export const reviewReason = pgEnum('review_reason', reviewReasons);

export const payments = pgTable(
  'payments',
  {
    id: primaryId(),
    buyerId: uuid()
      .notNull()
      .references(() => buyerProfiles.userId),
    amountPaise: paise().notNull(),
    refundedPaise: paise().notNull().default(0),
    method: paymentMethod().notNull(),
    instrument: text(),
    status: paymentStatus().notNull(),
    failure: paymentFailure(),
    failureDetail: text(),
    purchaseId: uuid().references(() => purchases.id),
    /** The provider's order id. */
    providerRef: text().unique(),
    /** Set when the payment is credited, so that nothing can credit it twice. */
    providerPaymentId: text().unique(),
    /** A receipt or bank transfer number, for a payment that an admin recorded. */
    reference: text(),
    /** The reference without case, spaces or punctuation, to notice a repeat. */
    referenceKey: text(),
    /** When to ask the provider, if no webhook has credited the payment by then. */
    nextCheckAt: moment(),
    createdAt: moment().notNull(),
    paidAt: moment(),
  },
  (table) => [
    index().on(table.buyerId, table.createdAt, table.id),
    index().on(table.status, table.createdAt, table.id),
    index().on(table.createdAt, table.id),
    index()
      .on(table.referenceKey)
      .where(sql`reference_key is not null`),
    index()
      .on(table.nextCheckAt)
      .where(sql`next_check_at is not null`),
    check('payments_positive', sql`amount_paise > 0 and refunded_paise >= 0`),
    check('payments_failure', sql`(status = 'failed') = (failure is not null)`),
  ],
);
export type PaymentRow = typeof payments.$inferSelect;

/** Processed refunds. One that arrives ahead of its payment waits here, unposted. */
export const refunds = pgTable(
  'refunds',
  {
    id: primaryId(),
    providerRefundId: text().notNull().unique(),
    providerPaymentId: text().notNull(),
    /** Set once the refund is in the ledger. */
    paymentId: uuid().references(() => payments.id),
    amountPaise: paise().notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [
    index().on(table.providerPaymentId),
    index().on(table.paymentId),
    check('refunds_positive', sql`amount_paise > 0`),
  ],
);

/** Money that the provider captured and no webhook could credit. */
export const paymentReviews = pgTable(
  'payment_reviews',
  {
    id: primaryId(),
    paymentId: uuid()
      .notNull()
      .references(() => payments.id),
    reason: reviewReason().notNull(),
    providerPaymentId: text().notNull().unique(),
    capturedAmount: paise().notNull(),
    currency: text().notNull(),
    instrument: text(),
    createdAt: moment().notNull(),
    resolvedAt: moment(),
  },
  (table) => [
    index().on(table.paymentId),
    index('payment_reviews_open')
      .on(table.createdAt, table.id)
      .where(sql`resolved_at is null`),
  ],
);
