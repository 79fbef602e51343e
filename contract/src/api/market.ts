import { z } from 'zod';
import { roles } from '../enums';
import { pageOf } from '../fields';
import { defineRoutes } from '../route';

export const mandi = z.object({
  id: z.string(),
  name: z.string(),
  state: z.string(),
  city: z.string(),
  timezone: z.string(),
});
export type Mandi = z.output<typeof mandi>;

export const mandiSummary = mandi.pick({ id: true, name: true, city: true });

/** The business that runs the auctions and issues the bills. */
export const marketDetails = z.object({
  name: z.string(),
  address: z.string().nullable(),
  gstNo: z.string().nullable(),
  phone: z.string().nullable(),
});
export type MarketDetails = z.output<typeof marketDetails>;

export const marketRoutes = defineRoutes({
  mandis: {
    method: 'GET',
    path: '/mandis',
    summary: 'Every mandi, by name',
    access: roles,
    reply: pageOf(mandi),
  },
  details: {
    method: 'GET',
    path: '/market',
    summary: "The market's name and contact details",
    access: roles,
    reply: marketDetails,
  },
});
