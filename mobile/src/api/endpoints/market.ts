import { marketRoutes } from '@fruit-auction/contract';
import { routeQuery } from '../queries';

export const mandisQuery = routeQuery('market', marketRoutes.mandis, {}, { offline: true });

export const marketDetailsQuery = routeQuery('market', marketRoutes.details, {}, { offline: true });
