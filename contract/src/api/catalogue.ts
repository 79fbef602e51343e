import { z } from 'zod';
import { grades, lotStatuses, roles, sessionStatuses, sizes } from '../enums';
import { commaList, done, fruitName, idParams, instant, pageOf, pageQuery, uuid } from '../fields';
import { defineRoutes } from '../route';
import { lot, lotDetail, lotImage, lotInput } from './lot';
import { mandiSummary } from './market';

export const sessionInput = z.object({ mandiId: uuid, fruit: fruitName, startsAt: instant });
export const sessionChanges = sessionInput.omit({ mandiId: true }).partial();

/** The figures cover the lots that the viewer may see. */
export const session = z.object({
  id: z.string(),
  mandiId: z.string(),
  mandi: mandiSummary,
  fruit: z.string(),
  startsAt: z.string(),
  status: z.enum(sessionStatuses),
  operatorId: z.string(),
  lotCount: z.number(),
  /** The number that a lot added now would get. */
  nextLotNo: z.number(),
  /** A rejected lot counts under `rejected` alone. */
  lotCounts: z.record(z.enum([...lotStatuses, 'rejected']), z.number()),
  /** On offer or sold: rejected and withdrawn lots are left out. */
  crates: z.number(),
  /** Before fees. */
  soldPaise: z.number(),
  cover: lotImage.nullable(),
});
export type Session = z.output<typeof session>;

const catalogueFilter = z.object({
  mandiId: commaList(uuid, 100).optional(),
  fruit: fruitName.optional(),
});
export type CatalogueFilter = z.output<typeof catalogueFilter>;

export const sessionQuery = pageQuery.extend({
  ...catalogueFilter.shape,
  status: commaList(z.enum(sessionStatuses)).optional(),
});

export const sessionLotQuery = pageQuery.extend({
  grade: commaList(z.enum(grades)).optional(),
  size: commaList(z.enum(sizes)).optional(),
  status: commaList(z.enum(lotStatuses)).optional(),
});

const catalogueOverview = z.object({
  liveSessionCount: z.number(),
  scheduledSessionCount: z.number(),
  liveLotCount: z.number(),
  /** The first few, longest running first. */
  liveLots: z.array(lot),
});
export type CatalogueOverview = z.output<typeof catalogueOverview>;

/** What an operator needs to run the mandi's auctions. */
export const floor = z.object({
  /** Longest running first. */
  liveLots: z.array(lot),
  /** Each session's first draft that can start: open sessions first, then the soonest. */
  nextLots: z.array(lot.extend({ sessionOpen: z.boolean() })),
  /** The latest lots to come off the floor. */
  results: z.array(lot),
});
export type Floor = z.output<typeof floor>;

const browse = { method: 'GET', access: roles } as const;
const manage = { access: ['operator'], params: idParams } as const;

export const catalogueRoutes = defineRoutes({
  overview: {
    ...browse,
    path: '/catalogue',
    summary: 'What is live now, and how many sessions are open or to come',
    query: catalogueFilter,
    reply: catalogueOverview,
  },
  suggestions: {
    ...browse,
    path: '/catalogue/suggestions',
    summary: 'The fruits listed so far, and the varieties of one of them',
    query: catalogueFilter.pick({ fruit: true }),
    reply: z.object({ fruits: z.array(z.string()), varieties: z.array(z.string()) }),
  },
  floor: {
    method: 'GET',
    path: '/floor',
    summary: "The live lots, next lots and latest results of the operator's mandi",
    access: ['operator'],
    reply: floor,
  },
  sessions: {
    ...browse,
    path: '/sessions',
    summary: 'Sessions: soonest first, or latest first if closed ones are included',
    query: sessionQuery,
    reply: pageOf(session),
  },
  session: {
    ...browse,
    path: '/sessions/:id',
    summary: 'One session',
    params: idParams,
    reply: session,
  },
  createSession: {
    method: 'POST',
    path: '/sessions',
    summary: "Schedule a session at the operator's mandi",
    access: ['operator'],
    idempotent: true,
    body: sessionInput,
    reply: session,
  },
  editSession: {
    ...manage,
    method: 'PATCH',
    path: '/sessions/:id',
    summary: "Change a session's fruit or start time, until a lot has been auctioned",
    body: sessionChanges,
    reply: session,
  },
  openSession: {
    ...manage,
    method: 'POST',
    path: '/sessions/:id/open',
    summary: 'Show a scheduled session as live',
    reply: session,
  },
  endSession: {
    ...manage,
    method: 'POST',
    path: '/sessions/:id/end',
    summary: 'Withdraw the remaining drafts. The session closes once no lot is live',
    reply: session,
  },
  deleteSession: {
    ...manage,
    method: 'DELETE',
    path: '/sessions/:id',
    summary: 'Delete a session that has no lots',
    reply: done,
  },
  sessionLots: {
    ...browse,
    path: '/sessions/:id/lots',
    summary: "A session's lots, by lot number",
    params: idParams,
    query: sessionLotQuery,
    reply: pageOf(lot),
  },
  createLot: {
    ...manage,
    method: 'POST',
    path: '/sessions/:id/lots',
    summary: 'Add a draft lot',
    idempotent: true,
    body: lotInput,
    reply: lot,
  },
  lot: {
    ...browse,
    path: '/lots/:id',
    summary: 'One lot, and the next in its session',
    params: idParams,
    reply: lotDetail,
  },
  editLot: {
    ...manage,
    method: 'PATCH',
    path: '/lots/:id',
    summary: 'Change a draft lot',
    body: lotInput.partial(),
    reply: lot,
  },
  deleteLot: {
    ...manage,
    method: 'DELETE',
    path: '/lots/:id',
    summary: 'Delete a draft lot and its photos',
    reply: done,
  },
  relistLot: {
    ...manage,
    method: 'POST',
    path: '/lots/:id/relist',
    summary: 'Copy an unsold or withdrawn lot, photos included, into a session as a new draft',
    idempotent: true,
    body: z.object({ sessionId: uuid }),
    reply: lot,
  },
});
