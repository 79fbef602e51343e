import { paymentMethods, paymentStatuses } from '@fruit-auction/contract';
import { sql } from 'drizzle-orm';
import { check, index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment, paise, primaryId } from '../columns';
import { buyerProfiles } from './accounts';
import { purchases } from './purchases';

export const paymentMethod = pgEnum('payment_method', paymentMethods);
export const paymentStatus = pgEnum('payment_status', paymentStatuses);

export const payments = pgTable(
  'payments',
  {
    id: primaryId(),
    buyerId: uuid()
      .notNull()
      .references(() => buyerProfiles.userId),
    amountPaise: paise().notNull(),
    method: paymentMethod().notNull(),
    status: paymentStatus().notNull(),
    purchaseId: uuid().references(() => purchases.id),
    /** The provider's order id. */
    providerRef: text().unique(),
    providerPaymentId: text().unique(),
    /** A receipt or bank transfer number, for a payment that an admin recorded. */
    reference: text(),
    createdAt: moment().notNull(),
  },
  (table) => [
    index().on(table.buyerId, table.createdAt, table.id),
    check('payments_positive', sql`amount_paise > 0`),
  ],
);
