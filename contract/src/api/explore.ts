import { z } from 'zod';
import { grades, languages, roles, sizes, tradedGrades } from '../enums';
import {
  commaList,
  done,
  fruitName,
  idParams,
  nameText,
  noteText,
  pageOf,
  pageQuery,
  uuid,
} from '../fields';
import { paisePerKg } from '../money';
import { defineRoutes } from '../route';
import { lot, type Lot } from './lot';
import { mandiSummary } from './market';

export type TradedGrade = (typeof tradedGrades)[number];

export const offerStatuses = ['live', 'upcoming'] as const;
export const offerSorts = ['soonest', 'price', 'quantity'] as const;
export type OfferSort = (typeof offerSorts)[number];

export const pricePeriodDays = [7, 30, 90] as const;
/** With fewer sales than this, an average would pass one deal off as the market. */
export const MIN_SALES_FOR_PRICE = 3;
export const RECENT_SALES_DAYS = 30;
export const MAX_WATCHED_LOTS = 100;

type Priced = Pick<Lot, 'pricePerCratePaise' | 'startPricePaise' | 'crates' | 'netWeightKg'>;

/** At the high bid, or at the starting price before one. */
export function lotPaisePerKg(lot: Priced): number {
  return paisePerKg((lot.pricePerCratePaise ?? lot.startPricePaise) * lot.crates, lot.netWeightKg);
}

const lotFilters = z.object({
  fruit: fruitName.optional(),
  variety: nameText.optional(),
  mandiId: commaList(uuid).optional(),
  grade: commaList(z.enum(grades)).optional(),
  size: commaList(z.enum(sizes)).optional(),
});
export type LotFilters = z.output<typeof lotFilters>;

export const offerFilters = lotFilters.extend({ status: z.enum(offerStatuses).optional() });
export type OfferFilters = z.output<typeof offerFilters>;

const offerQuery = offerFilters.extend({
  ...pageQuery.shape,
  sort: z.enum(offerSorts).default('soonest'),
});
export type OfferQuery = z.output<typeof offerQuery>;

const offerCounts = z.object({ lots: z.number(), liveLots: z.number() });

const fruitOnOffer = offerCounts.extend({ fruit: z.string() });
export type FruitOnOffer = z.output<typeof fruitOnOffer>;

const gridCell = offerCounts.extend({
  grade: z.enum(tradedGrades),
  size: z.enum(sizes),
  crates: z.number(),
  /** At the high bid, or at the starting price before one. */
  lowestPaisePerKg: z.number(),
});
export type GridCell = z.output<typeof gridCell>;

/** What sold lots fetched. `price` is null below `MIN_SALES_FOR_PRICE`. */
const saleFigures = z.object({
  sales: z.number(),
  price: z
    .object({ paisePerKg: z.number(), lowPaisePerKg: z.number(), highPaisePerKg: z.number() })
    .nullable(),
});
export type SaleFigures = z.output<typeof saleFigures>;

export const priceQuery = lotFilters.omit({ grade: true }).extend({
  fruit: fruitName,
  days: z.coerce.number<number>().pipe(z.literal(pricePeriodDays)).default(RECENT_SALES_DAYS),
});
export type PriceQuery = z.output<typeof priceQuery>;

export const gradePrices = saleFigures.extend({
  grade: z.enum(tradedGrades),
  /** Only days with a sale, oldest first. */
  days: z.array(z.object({ day: z.string(), sales: z.number(), paisePerKg: z.number() })),
  /** Cheapest first. */
  mandis: z.array(saleFigures.extend({ mandi: mandiSummary })),
});
export type GradePrices = z.output<typeof gradePrices>;

const priceHistory = z.object({
  /** Days in IST, both included. */
  from: z.string(),
  to: z.string(),
  grades: z.array(gradePrices),
});
export type PriceHistory = z.output<typeof priceHistory>;

export const guideEntries = [...grades, ...sizes] as const;
export type GuideEntry = (typeof guideEntries)[number];

/** An admin's words. An entry that is absent or blank keeps the app's default wording. */
export const guideWording = z.partialRecord(z.enum(guideEntries), noteText);
export type GuideWording = z.output<typeof guideWording>;

export const guideEdit = z.object({
  fruit: fruitName,
  language: z.enum(languages),
  wording: guideWording,
});
export type GuideEdit = z.output<typeof guideEdit>;

export const gradeGuide = z.object({
  fruit: z.string(),
  wording: z.partialRecord(z.enum(languages), guideWording),
  /** A few lots of each grade: those on offer, then the latest sold. */
  samples: z.array(lot),
});
export type GradeGuide = z.output<typeof gradeGuide>;

const read = { method: 'GET', access: roles } as const;
const watch = {
  path: '/lots/:id/watch',
  access: ['buyer'],
  params: idParams,
  reply: done,
} as const;

export const exploreRoutes = defineRoutes({
  fruits: {
    ...read,
    path: '/explore/fruits',
    summary: 'Fruits on offer or sold before, those with the most lots on offer first',
    reply: z.object({ items: z.array(fruitOnOffer) }),
  },
  grid: {
    ...read,
    path: '/explore/grid',
    summary: 'Live and upcoming lots counted by grade and size, and the varieties to choose from',
    query: offerFilters,
    reply: z.object({ cells: z.array(gridCell), varieties: z.array(z.string()) }),
  },
  lots: {
    ...read,
    path: '/explore/lots',
    summary: 'Live and upcoming lots at every mandi',
    query: offerQuery,
    reply: pageOf(lot).extend({ totalLots: z.number(), totalCrates: z.number() }),
  },
  prices: {
    ...read,
    path: '/explore/prices',
    summary: 'The weighted price per kg of sold lots, by grade, day and mandi',
    query: priceQuery,
    reply: priceHistory,
  },
  guide: {
    ...read,
    path: '/explore/guide',
    summary: "The admin's wording of a fruit's grade guide, and lots that show each grade",
    query: z.object({ fruit: fruitName }),
    reply: gradeGuide,
  },
  editGuide: {
    method: 'PUT',
    path: '/explore/guide',
    summary: "Replace the wording of a fruit's grade guide in one language",
    access: ['admin'],
    body: guideEdit,
    reply: gradeGuide,
  },
  recentSales: {
    ...read,
    path: '/lots/:id/recent-sales',
    summary: 'What other lots of the same fruit, grade and size sold for in the last 30 days',
    params: idParams,
    reply: saleFigures,
  },
  similarLots: {
    ...read,
    path: '/lots/:id/similar',
    summary: 'Lots on offer of the same fruit and the same grade or size, the most alike first',
    params: idParams,
    reply: z.object({ items: z.array(lot) }),
  },
  watch: { ...watch, method: 'PUT', summary: 'Be told when bidding starts on a lot' },
  unwatch: { ...watch, method: 'DELETE', summary: 'Stop watching a lot' },
});
