import { z } from 'zod';
import { roles } from '../enums';
import { blankable, gstNumber, idParams, nameText, noteText, pageOf, searchText } from '../fields';
import { defineRoutes } from '../route';
import { toAsciiDigits } from '../text';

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
const marketDetails = z.object({
  name: z.string(),
  address: z.string().nullable(),
  gstNo: z.string().nullable(),
  phone: z.string().nullable(),
});
export type MarketDetails = z.output<typeof marketDetails>;

export const mandiInput = z.object({ name: nameText, city: nameText, state: nameText });
export type MandiInput = z.output<typeof mandiInput>;

// Landlines and toll-free numbers too, kept as typed because it is only shown and dialled.
const officePhone = searchText
  .overwrite(toAsciiDigits)
  .refine((text) => /^$|^[(+]*(\d[ ()-]*){8,15}$/.test(text));

export const marketInput = z.object({
  name: nameText,
  address: blankable(noteText.max(300)),
  gstNo: blankable(gstNumber),
  phone: blankable(officePhone),
});
export type MarketInput = z.output<typeof marketInput>;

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
  saveDetails: {
    method: 'PUT',
    path: '/market',
    summary: "Change the market's details. Bills already issued keep the old ones",
    access: ['admin'],
    body: marketInput,
    reply: marketDetails,
  },
  addMandi: {
    method: 'POST',
    path: '/mandis',
    summary: 'Add a mandi',
    access: ['admin'],
    idempotent: true,
    body: mandiInput,
    reply: mandi,
  },
  changeMandi: {
    method: 'PATCH',
    path: '/mandis/:id',
    summary: "Change a mandi's name or place",
    access: ['admin'],
    params: idParams,
    body: mandiInput.partial(),
    reply: mandi,
  },
});
