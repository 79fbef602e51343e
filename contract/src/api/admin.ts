import { defineRoutes } from '../route';

export const adminRoutes = defineRoutes({});
