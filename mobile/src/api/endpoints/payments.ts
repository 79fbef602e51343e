import {
  ledgerRoutes,
  paymentRoutes,
  type EntryKind,
  type PaymentStatus,
} from '@fruit-auction/contract';
import { pagedQuery, routeQuery, type Topic } from '../queries';

const CONFIRMING_POLL_MS = 4000;

/** Everything that changes when money moves. */
export const moneyTopics: Topic[] = ['payments', 'ledger', 'credit', 'purchases', 'admin'];

export const ledgerQuery = (kind?: EntryKind) =>
  pagedQuery('ledger', ledgerRoutes.mine, { query: { kind } }, { offline: true });

export const buyerLedgerQuery = (id: string, kind?: EntryKind) => ({
  ...pagedQuery('ledger', ledgerRoutes.ofBuyer, { params: { id }, query: { kind } }),
  // The server tells the buyer of each purchase, but not the admins.
  staleTime: 0,
});

export const paymentsQuery = (status?: PaymentStatus) =>
  pagedQuery('payments', paymentRoutes.list, { query: { status } }, { offline: true });

export const unfinishedPaymentsQuery = routeQuery(
  'payments',
  paymentRoutes.list,
  { query: { status: 'initiated', limit: 2 } },
  { offline: true },
);

export function paymentQuery(id: string): ReturnType<typeof detailQuery> {
  return {
    ...detailQuery(id),
    // The socket announces the result, but it may be the very thing that is down.
    refetchInterval: ({ state }) => state.data?.status === 'initiated' && CONFIRMING_POLL_MS,
  };
}

const detailQuery = (id: string) =>
  routeQuery('payments', paymentRoutes.detail, { params: { id } }, { offline: true });

export const reviewsQuery = pagedQuery('payments', paymentRoutes.reviews);
