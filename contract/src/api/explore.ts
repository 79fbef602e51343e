import { defineRoutes } from '../route';

export const exploreRoutes = defineRoutes({});
