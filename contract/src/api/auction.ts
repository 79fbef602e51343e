import { z } from 'zod';
import { roles } from '../enums';
import { idParams, instant, pageOf, pageQuery, pricePaise, uuid } from '../fields';
import { defineRoutes } from '../route';
import { lot } from './lot';

export const bidInput = z.object({
  pricePerCratePaise: pricePaise,
  /** In server time. A bid that arrives later is refused with `expired`. */
  validUntil: instant.optional(),
});

export const bid = z.object({
  id: z.string(),
  lotId: z.string(),
  seq: z.number(),
  pricePerCratePaise: z.number(),
  placedAt: z.string(),
  /** The lot's end as this bid left it. */
  endsAt: z.string(),
  bidderNo: z.number(),
  mine: z.boolean(),
  /** Only the mandi's staff get this. */
  bidderName: z.string().nullable(),
});
export type Bid = z.output<typeof bid>;

export const credit = z.object({
  creditLimitPaise: z.number(),
  /** Below zero, it is an advance. */
  outstandingPaise: z.number(),
  heldPaise: z.number(),
  availablePaise: z.number(),
  /** What makes up `heldPaise`. */
  holds: z.array(z.object({ lotId: z.string(), heldPaise: z.number() })),
});
export type Credit = z.output<typeof credit>;

const lotControl = {
  method: 'POST',
  access: ['operator'],
  params: idParams,
  reply: lot,
} as const;

export const auctionRoutes = defineRoutes({
  start: { ...lotControl, path: '/lots/:id/start', summary: 'Start bidding on a draft lot' },
  close: { ...lotControl, path: '/lots/:id/close', summary: 'End a live lot now' },
  withdraw: { ...lotControl, path: '/lots/:id/withdraw', summary: 'Withdraw a draft or live lot' },
  placeBid: {
    method: 'POST',
    path: '/lots/:id/bids',
    summary: 'Bid a price per crate',
    // Staff get through, so that the auction rules refuse them with `not_a_buyer`.
    access: roles,
    idempotent: true,
    params: idParams,
    body: bidInput,
    reply: bid,
  },
  bids: {
    method: 'GET',
    path: '/lots/:id/bids',
    summary: "A lot's bids, newest first",
    access: roles,
    params: idParams,
    query: pageQuery,
    reply: pageOf(bid),
  },
  findBid: {
    method: 'GET',
    path: '/lots/:id/bid-requests/:requestId',
    summary: 'What became of a bid whose reply was lost',
    access: ['buyer'],
    params: idParams.extend({ requestId: uuid }),
    query: z.object({ validUntil: instant }),
    reply: z.object({
      /** `placed` and `not_placed` are final. */
      outcome: z.enum(['placed', 'not_placed', 'undecided']),
      bid: bid.nullable(),
    }),
  },
  myBids: {
    method: 'GET',
    path: '/me/bids',
    summary: 'Live lots bid on or watched, upcoming watched lots, and the latest results',
    access: ['buyer'],
    reply: z.object({ live: z.array(lot), upcoming: z.array(lot), ended: z.array(lot) }),
  },
  credit: {
    method: 'GET',
    path: '/me/credit',
    summary: 'Credit as outstanding, held by leading bids, and available',
    access: ['buyer'],
    reply: credit,
  },
});
