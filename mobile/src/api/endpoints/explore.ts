import {
  exploreRoutes,
  type OfferFilters,
  type OfferSort,
  type PriceQuery,
} from '@fruit-auction/contract';
import { filterParams } from '@/utils/exploreFilters';
import { pagedQuery, routeQuery } from '../queries';

export const fruitsQuery = routeQuery('explore', exploreRoutes.fruits, {}, { offline: true });

export function gridQuery({ fruit, variety, mandiId, status }: OfferFilters) {
  const query = filterParams({ fruit, variety, mandiId, status });
  return routeQuery('explore', exploreRoutes.grid, { query }, { offline: true });
}

export function offersQuery(filters: OfferFilters & { sort?: OfferSort }) {
  return pagedQuery('explore', exploreRoutes.lots, { query: filterParams(filters) });
}

export function pricesQuery({ fruit, days, variety, size, mandiId }: PriceQuery) {
  const query = { ...filterParams({ variety, size, mandiId }), fruit, days };
  return routeQuery('explore', exploreRoutes.prices, { query });
}

export function guideQuery(fruit: string) {
  return routeQuery('explore', exploreRoutes.guide, { query: { fruit } }, { offline: true });
}

export function recentSalesQuery(id: string) {
  return routeQuery('explore', exploreRoutes.recentSales, { params: { id } });
}

export function similarLotsQuery(id: string) {
  return routeQuery('explore', exploreRoutes.similarLots, { params: { id } });
}
