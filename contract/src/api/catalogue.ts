import { roles } from '../enums';
import { idParams } from '../fields';
import { defineRoutes } from '../route';
import { lotDetail } from './lot';

export const catalogueRoutes = defineRoutes({
  lot: {
    method: 'GET',
    path: '/lots/:id',
    summary: 'One lot, and the next in its session',
    access: roles,
    params: idParams,
    reply: lotDetail,
  },
});
