import { z } from 'zod';
import { buyerStatuses } from '../enums';
import { idParams, nameText, pageOf, pageQuery, searchText, uuid } from '../fields';
import { limits } from '../limits';
import { defineRoutes } from '../route';
import { profile } from './accounts';

export const creditLimitPaise = z.int().min(0).max(limits.amountPaise);

const contact = { id: z.string(), phone: z.string().nullable(), email: z.string().nullable() };

/** A buyer as an admin sees them. */
const buyerAccount = profile.extend({
  ...contact,
  status: z.enum(buyerStatuses),
  creditLimitPaise: z.number(),
  outstandingPaise: z.number(),
  createdAt: z.string(),
});
export type BuyerAccount = z.output<typeof buyerAccount>;

const buyerSearch = pageQuery.extend({
  q: searchText.optional(),
  status: z.enum(buyerStatuses).optional(),
});
export type BuyerSearch = z.output<typeof buyerSearch>;

const buyerChange = z.object({
  status: z.enum(buyerStatuses).optional(),
  creditLimitPaise: creditLimitPaise.optional(),
});
export type BuyerChange = z.output<typeof buyerChange>;

const operatorAccount = z.object({
  ...contact,
  name: z.string(),
  mandiId: z.string(),
  active: z.boolean(),
});
export type OperatorAccount = z.output<typeof operatorAccount>;

export const operatorInput = z.object({ name: nameText, identifier: nameText, mandiId: uuid });
export type OperatorInput = z.output<typeof operatorInput>;

const operatorChange = operatorInput
  .omit({ identifier: true })
  .extend({ active: z.boolean() })
  .partial();
export type OperatorChange = z.output<typeof operatorChange>;

const staffAction = z.object({
  id: z.string(),
  action: z.string(),
  actorName: z.string(),
  subjectId: z.string(),
  /** The buyer, operator, mandi or lot affected. */
  subjectName: z.string().nullable(),
  details: z.record(z.string(), z.union([z.string(), z.number(), z.null()])),
  createdAt: z.string(),
});
export type StaffAction = z.output<typeof staffAction>;

const staffActionSearch = pageQuery.extend({ subjectId: uuid.optional() });
export type StaffActionSearch = z.output<typeof staffActionSearch>;

export const adminRoutes = defineRoutes({
  buyers: {
    method: 'GET',
    path: '/buyers',
    summary: 'Buyers by name. `q` searches names, phone, e-mail and GST number',
    access: ['admin'],
    query: buyerSearch,
    reply: pageOf(buyerAccount).extend({ pendingCount: z.number() }),
  },
  buyer: {
    method: 'GET',
    path: '/buyers/:id',
    summary: 'One buyer, with limit and outstanding balance',
    access: ['admin'],
    params: idParams,
    reply: buyerAccount,
  },
  changeBuyer: {
    method: 'PATCH',
    path: '/buyers/:id',
    summary: 'Approve or suspend a buyer, or change the limit. A first approval needs a limit',
    access: ['admin'],
    params: idParams,
    body: buyerChange,
    reply: buyerAccount,
  },
  operators: {
    method: 'GET',
    path: '/operators',
    summary: 'Every operator, by name',
    access: ['admin'],
    reply: pageOf(operatorAccount),
  },
  addOperator: {
    method: 'POST',
    path: '/operators',
    summary: 'Add an operator for one mandi',
    access: ['admin'],
    idempotent: true,
    body: operatorInput,
    reply: operatorAccount,
  },
  changeOperator: {
    method: 'PATCH',
    path: '/operators/:id',
    summary: 'Rename, move, deactivate or reactivate an operator',
    access: ['admin'],
    params: idParams,
    body: operatorChange,
    reply: operatorAccount,
  },
  staffActions: {
    method: 'GET',
    path: '/staff-actions',
    summary: 'Who did what and when, newest first',
    access: ['admin'],
    query: staffActionSearch,
    reply: pageOf(staffAction),
  },
});
