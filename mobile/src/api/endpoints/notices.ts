import { noticeRoutes } from '@fruit-auction/contract';
import { pagedQuery, routeQuery } from '../queries';

export const noticesQuery = pagedQuery('notices', noticeRoutes.list, {}, { offline: true });

export const unreadQuery = routeQuery('notices', noticeRoutes.list, { query: { limit: 1 } });
