import { defineRoutes } from '../route';

export const purchaseRoutes = defineRoutes({});
