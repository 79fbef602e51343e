import { defineRoutes } from '../route';

export const photoRoutes = defineRoutes({});
