import { z } from 'zod';
import { roles, type AlertGroup } from '../enums';
import { done, pageOf, pageQuery, uuid } from '../fields';
import { defineRoutes } from '../route';

export const alertGroupOf = {
  outbid: 'outbid',
  won: 'results',
  lost: 'results',
  withdrawn: 'results',
  starting: 'watched',
  dispatched: 'dispatch',
  approved: 'account',
  suspended: 'account',
  limit_changed: 'account',
  payment_succeeded: 'account',
  payment_failed: 'account',
  refunded: 'account',
  adjusted: 'account',
} as const satisfies Record<string, AlertGroup>;
export type NoticeKind = keyof typeof alertGroupOf;
export const noticeKinds = Object.keys(alertGroupOf) as [NoticeKind, ...NoticeKind[]];

const noticeSubject = z.object({
  lotId: z.string().optional(),
  /** Variety and fruit, with `lotNo`: enough to name the lot without fetching it. */
  lotTitle: z.string().optional(),
  lotNo: z.number().optional(),
  purchaseId: z.string().optional(),
  paymentId: z.string().optional(),
  /** The new minimum, a purchase's total, a losing lot's price, a payment or a limit. */
  amountPaise: z.number().optional(),
});
export type NoticeSubject = z.output<typeof noticeSubject>;

export const notice = noticeSubject.extend({
  id: z.string(),
  kind: z.enum(noticeKinds),
  createdAt: z.string(),
  read: z.boolean(),
});
export type Notice = z.output<typeof notice>;

export const noticeRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/notices',
    summary: 'Notices, newest first. A lot keeps only its latest outbid notice',
    access: roles,
    query: pageQuery,
    reply: pageOf(notice).extend({ unreadCount: z.number() }),
  },
  markRead: {
    method: 'POST',
    path: '/notices/read',
    summary: 'Mark some notices as read, or all of them',
    access: roles,
    body: z.object({ ids: z.array(uuid).max(200).optional() }),
    reply: done,
  },
});
