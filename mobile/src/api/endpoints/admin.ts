import { adminRoutes, type BuyerSearch } from '@fruit-auction/contract';
import { pagedQuery, routeQuery } from '../queries';

export const buyersQuery = (query: Pick<BuyerSearch, 'q' | 'status'>) =>
  pagedQuery('admin', adminRoutes.buyers, { query });

export const buyerQuery = (id: string) =>
  routeQuery('admin', adminRoutes.buyer, { params: { id } });

export const operatorsQuery = routeQuery('admin', adminRoutes.operators);

export const staffActionsQuery = (subjectId?: string) => ({
  ...pagedQuery('admin', adminRoutes.staffActions, { query: { subjectId } }),
  // Operators add to it all day, and the server does not announce each entry.
  staleTime: 0,
});
