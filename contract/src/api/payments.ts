import { defineRoutes } from '../route';

export const paymentRoutes = defineRoutes({});
