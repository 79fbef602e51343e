import { auctionRoutes, catalogueRoutes } from '@fruit-auction/contract';
import { pagedQuery, routeQuery } from '../queries';

export const lotQuery = (id: string) => routeQuery('lot', catalogueRoutes.lot, { params: { id } });

export const bidHistoryQuery = (id: string) =>
  pagedQuery('lot', auctionRoutes.bids, { params: { id } });

export const myBidsQuery = routeQuery('myBids', auctionRoutes.myBids, {}, { offline: true });

export const creditQuery = routeQuery('credit', auctionRoutes.credit, {}, { offline: true });
