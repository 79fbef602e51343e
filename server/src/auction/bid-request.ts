import type { Bid, Rejection, Role } from '@fruit-auction/contract';
import type { bids } from '../db/schema/auction';

/** A validated bid. Validating before queueing keeps one bad bid from failing its batch. */
export interface BidRequest {
  lotId: string;
  bidder: { id: string; role: Role };
  pricePerCratePaise: number;
  /** A lower-case UUID: the idempotency key. */
  requestId?: string;
  validUntil?: string;
}

/** A plain value, not an exception: on a hot lot nearly every bid is refused. */
export type BidOutcome = { bid: Bid } | { rejection: Rejection };

export type BidRow = typeof bids.$inferSelect;

export function bidView(row: BidRow, viewerId: string, bidderName: string | null = null): Bid {
  const { id, lotId, seq, bidderNo, pricePerCratePaise } = row;
  return {
    id,
    lotId,
    seq,
    bidderNo,
    pricePerCratePaise,
    placedAt: row.placedAt.toISOString(),
    endsAt: row.endsAt.toISOString(),
    mine: row.buyerId === viewerId,
    bidderName,
  };
}
