import { defineRoutes } from '../route';

export const ledgerRoutes = defineRoutes({});
