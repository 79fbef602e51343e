import { z } from 'zod';
import { entryKinds, paymentMethods } from '../enums';
import { amountPaise, idParams, noteText, pageOf, pageQuery } from '../fields';
import { defineRoutes } from '../route';

const ledgerEntry = z.object({
  id: z.string(),
  kind: z.enum(entryKinds),
  refId: z.string().nullable(),
  debitPaise: z.number(),
  creditPaise: z.number(),
  /** The outstanding balance after this entry. */
  balancePaise: z.number(),
  createdAt: z.string(),
  purchaseId: z.string().nullable(),
  billNo: z.string().nullable(),
  lotTitle: z.string().nullable(),
  /** Of a payment, or of the payment that an adjustment refunds. */
  paymentId: z.string().nullable(),
  method: z.enum(paymentMethods).nullable(),
  /** The payment's reference, or the provider's refund id. */
  reference: z.string().nullable(),
  reason: z.string().nullable(),
  /** The admin who made the entry. Only admins get this. */
  authorName: z.string().nullable(),
});
export type LedgerEntry = z.output<typeof ledgerEntry>;

const ledgerSearch = pageQuery.extend({ kind: z.enum(entryKinds).optional() });
export type LedgerSearch = z.output<typeof ledgerSearch>;

const ledgerPage = pageOf(ledgerEntry).extend({
  /** Below zero, it is an advance. */
  outstandingPaise: z.number(),
  creditLimitPaise: z.number(),
});
export type LedgerPage = z.output<typeof ledgerPage>;

export const entrySides = ['credit', 'debit'] as const;
export const adjustmentInput = z.object({
  side: z.enum(entrySides),
  amountPaise,
  reason: noteText.min(1),
});
export type AdjustmentInput = z.output<typeof adjustmentInput>;

export const ledgerRoutes = defineRoutes({
  mine: {
    method: 'GET',
    path: '/ledger',
    summary: 'Ledger entries, newest first, with the balance and the credit limit',
    access: ['buyer'],
    query: ledgerSearch,
    reply: ledgerPage,
  },
  ofBuyer: {
    method: 'GET',
    path: '/buyers/:id/ledger',
    summary: "A buyer's ledger",
    access: ['admin'],
    params: idParams,
    query: ledgerSearch,
    reply: ledgerPage,
  },
  adjust: {
    method: 'POST',
    path: '/buyers/:id/adjustments',
    summary: "Correct a buyer's balance with a new entry",
    access: ['admin'],
    idempotent: true,
    params: idParams,
    body: adjustmentInput,
    reply: ledgerEntry,
  },
});
