import { purchaseRoutes as routes, type Sent } from '@fruit-auction/contract';
import { pagedQuery, routeQuery } from '../queries';

export type PurchaseQuery = Sent<typeof routes.totals, 'query'>;

// Keeping every search would crowd opened purchases out of the phone's offline copy.
const keptIfWhole = (query: PurchaseQuery) => ({ offline: Object.keys(query).length === 0 });

export const purchasesQuery = (query: PurchaseQuery) =>
  pagedQuery('purchases', routes.list, { query }, keptIfWhole(query));

export const purchaseTotalsQuery = (query: PurchaseQuery) =>
  routeQuery('purchases', routes.totals, { query }, keptIfWhole(query));

export const purchaseInsightsQuery = (query: PurchaseQuery) =>
  routeQuery('purchases', routes.insights, { query }, keptIfWhole(query));

export const purchaseChoicesQuery = routeQuery('purchases', routes.choices);

export const purchaseQuery = (id: string) =>
  routeQuery('purchases', routes.detail, { params: { id } }, { offline: true });

export const awaitingDispatchQuery = (q: string) =>
  pagedQuery('dispatch', routes.awaitingDispatch, { query: { q: q || undefined, limit: 8 } });

export const dispatchedQuery = pagedQuery('dispatch', routes.dispatched);
