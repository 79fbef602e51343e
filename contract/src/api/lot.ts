import { z } from 'zod';
import { grades, lotStatuses, photoLabels, sizes } from '../enums';
import { blankable, nameText, noteText, pricePaise } from '../fields';
import { limits } from '../limits';
import { flag } from '../problems';
import { mandiSummary } from './market';

export const lotInput = z.object({
  variety: nameText,
  grade: z.enum(grades),
  size: z.enum(sizes),
  crates: z.int().min(1).max(limits.crates),
  /** Of the whole lot, to the gram. */
  netWeightKg: z
    .number()
    .min(limits.leastNetWeightKg)
    .max(limits.netWeightKg)
    .refine((kg) => Number(kg.toFixed(3)) === kg, flag('too_many_decimals')),
  startPricePaise: pricePaise,
  minIncrementPaise: pricePaise,
  notes: blankable(noteText),
});
export type LotInput = z.output<typeof lotInput>;

/** The URLs are paths on the server, and their content never changes. */
export const lotImage = z.object({
  id: z.string(),
  url: z.string(),
  galleryUrl: z.string(),
  thumbnailUrl: z.string(),
  /** A data URI of a few pixels. */
  placeholder: z.string(),
  width: z.number(),
  height: z.number(),
  label: z.enum(photoLabels).nullable(),
  createdAt: z.string(),
});
export type LotImage = z.output<typeof lotImage>;

/** The part of a lot that bidding changes. Of two copies, the one with the higher `seq` is true. */
const lotState = z.object({
  seq: z.number(),
  status: z.enum(lotStatuses),
  endsAt: z.string().nullable(),
  highBidId: z.string().nullable(),
  pricePerCratePaise: z.number().nullable(),
  /** The leader's alias on this lot: 3 for "Bidder 3". */
  highBidderNo: z.number().nullable(),
  bidCount: z.number(),
});
export type LotState = z.output<typeof lotState>;

export const lot = lotState.extend({
  id: z.string(),
  sessionId: z.string(),
  /** When the lot's session starts. */
  startsAt: z.string(),
  mandi: mandiSummary,
  lotNo: z.number(),
  fruit: z.string(),
  variety: z.string(),
  grade: z.enum(grades),
  size: z.enum(sizes),
  crates: z.number(),
  /** Of the whole lot. */
  netWeightKg: z.number(),
  startPricePaise: z.number(),
  minIncrementPaise: z.number(),
  notes: z.string().nullable(),
  closedAt: z.string().nullable(),
  /** The cover comes first. */
  images: z.array(lotImage),
  /** The viewer's alias and highest bid, once they have bid. */
  myBidderNo: z.number().nullable(),
  myTopPricePaise: z.number().nullable(),
  watched: z.boolean(),
  /** Only the winner and the mandi's staff get this. */
  purchaseId: z.string().nullable(),
  /** Only the mandi's staff get this. */
  leaderName: z.string().nullable(),
  /** The lot that this one was relisted as. Only the mandi's staff get this. */
  relistedAsId: z.string().nullable(),
});
export type Lot = z.output<typeof lot>;

/** `nextLot` is the session's next lot that is live or still to come. */
export const lotDetail = lot.extend({ nextLot: lot.nullable() });
export type LotDetail = z.output<typeof lotDetail>;
