import {
  decideBid,
  type BidRefusal,
  type Credit,
  type Lot,
  type User,
} from '@fruit-auction/contract';
import type { BidPhase } from '@/api/live/placeBid';
import type { LinkStatus } from '@/api/live/socket';
import { standingOf } from './standing';

export interface BidContext {
  lot: Lot;
  user: Pick<User, 'role' | 'buyerStatus'>;
  /** Undefined until it has loaded. The server checks it in any case. */
  credit: Credit | undefined;
  timeIsUp: boolean;
  link: LinkStatus;
  online: boolean;
  underWay: BidPhase | undefined;
}

export type BidState =
  | { kind: 'ready'; creditLeftPaise: number | null }
  | { kind: 'waiting'; on: BidPhase | 'connecting' | 'reconnecting' | 'offline' }
  | { kind: 'refused'; refusal: BidRefusal };

/** Refusals that a different price, or a payment, could cure. */
export function isAboutPrice({ code }: BidRefusal): boolean {
  return code === 'below_start' || code === 'outbid' || code === 'credit_limit';
}

function decide({ lot, user, credit, timeIsUp }: BidContext, pricePerCratePaise: number) {
  const leadsThisLot = standingOf(lot) === 'leading';
  // The fetched hold on this lot trails the live price, so it is taken from the lot itself.
  const fetchedHold = credit?.holds.find(({ lotId }) => lotId === lot.id)?.heldPaise ?? 0;
  const liveHold = leadsThisLot ? (lot.pricePerCratePaise ?? 0) * lot.crates : 0;
  const bidder = {
    ...user,
    leadsThisLot,
    creditLimitPaise: credit?.creditLimitPaise ?? Infinity,
    outstandingPaise: credit?.outstandingPaise ?? 0,
    heldPaise: (credit?.heldPaise ?? 0) - fetchedHold + liveHold,
  };
  const terms = { ...lot, endsAtMs: timeIsUp ? 0 : Infinity };
  return decideBid(terms, bidder, pricePerCratePaise, 0);
}

/** What a bid button for this price may do, by the same rules as the server's. */
export function bidStateOf(context: BidContext, pricePerCratePaise: number): BidState {
  const { lot, link, online, underWay, credit } = context;
  if (underWay) return { kind: 'waiting', on: underWay };
  const decision = decide(context, pricePerCratePaise);
  // Without a link, a live lot's price and clock may both have moved, so neither is a reason.
  if (lot.status === 'live' && context.user.buyerStatus === 'approved') {
    if (link !== 'live') return { kind: 'waiting', on: link };
    if (!online) return { kind: 'waiting', on: 'offline' };
  }
  if (!decision.accepted) return { kind: 'refused', refusal: decision.refusal };
  return { kind: 'ready', creditLeftPaise: credit ? decision.creditLeftPaise : null };
}
