import { randomUUID } from 'node:crypto';
import { decideBid, endsAtAfterBidMs, minimumBidPaise } from '@fruit-auction/contract';
import { notFound } from '../http/errors';
import { keyReused } from '../http/idempotency';
import { pairKey, type BatchFacts, type LockedLot } from './batch-reads';
import { bidView, type BidOutcome, type BidRequest, type BidRow } from './bid-request';

const NO_CREDIT = { creditLimitPaise: 0, outstandingPaise: 0, heldPaise: 0 };
const NO_SUCH_LOT = notFound('lot').body;
const KEY_REUSED = keyReused().body;

/** Decides a batch in memory, bid by bid, so that each bid sees the effect of those before it. */
export class BatchBook {
  readonly accepted: BidRow[] = [];
  /** Each buyer's first bid on a lot. */
  readonly firstBids: BidRow[] = [];
  /** The lots that changed, each with the buyers who lost its lead and have not taken it back. */
  readonly displaced = new Map<LockedLot, Set<string>>();

  constructor(
    private readonly lots: ReadonlyMap<string, LockedLot>,
    private readonly facts: BatchFacts,
    private readonly now: Date,
    private readonly extensionMs: number,
  ) {}

  decide(request: BidRequest): BidOutcome {
    const { lotId, bidder, pricePerCratePaise, requestId, validUntil } = request;
    const earlier = requestId && this.facts.earlierBids.get(pairKey(bidder.id, requestId));
    if (earlier) {
      const same = earlier.lotId === lotId && earlier.pricePerCratePaise === pricePerCratePaise;
      return same ? { bid: bidView(earlier, bidder.id) } : { rejection: KEY_REUSED };
    }
    const lot = this.lots.get(lotId);
    if (!lot) return { rejection: NO_SUCH_LOT };

    const { creditLimitPaise, outstandingPaise, heldPaise } =
      this.facts.credit.get(bidder.id) ?? NO_CREDIT;
    const standing = {
      role: bidder.role,
      buyerStatus: this.facts.statuses.get(bidder.id) ?? null,
      leadsThisLot: lot.leaderId === bidder.id,
      creditLimitPaise,
      outstandingPaise,
      heldPaise,
    };
    const decision = decideBid(lot, standing, pricePerCratePaise, this.now.getTime());
    if (!decision.accepted) return { rejection: decision.refusal };
    if (validUntil && this.now.getTime() > Date.parse(validUntil)) {
      const message = 'the bid arrived too late and was not placed';
      return { rejection: { code: 'expired', message, minimumPaise: minimumBidPaise(lot) } };
    }
    return { bid: bidView(this.accept(request, lot), bidder.id) };
  }

  private accept({ bidder, pricePerCratePaise, requestId }: BidRequest, lot: LockedLot): BidRow {
    const knownNo = this.facts.bidderNos.get(pairKey(bidder.id, lot.id));
    const bid: BidRow = {
      id: randomUUID(),
      lotId: lot.id,
      buyerId: bidder.id,
      seq: lot.seq + 1,
      bidderNo: knownNo ?? ++lot.bidderCount,
      pricePerCratePaise,
      placedAt: this.now,
      endsAt: new Date(endsAtAfterBidMs(lot.endsAtMs!, this.now.getTime(), this.extensionMs)),
      requestId: requestId ?? null,
    };
    this.accepted.push(bid);
    if (knownNo === undefined) this.firstBids.push(bid);
    this.facts.bidderNos.set(pairKey(bidder.id, lot.id), bid.bidderNo);
    if (requestId) this.facts.earlierBids.set(pairKey(bidder.id, requestId), bid);
    this.handOverLead(lot, bid);
    return bid;
  }

  private handOverLead(lot: LockedLot, bid: BidRow) {
    const displaced = this.displaced.get(lot) ?? new Set();
    this.displaced.set(lot, displaced);
    if (lot.leaderId) {
      this.hold(lot.leaderId, -lot.pricePerCratePaise! * lot.crates);
      displaced.add(lot.leaderId);
    }
    this.hold(bid.buyerId, bid.pricePerCratePaise * lot.crates);
    displaced.delete(bid.buyerId);

    lot.seq = bid.seq;
    lot.highBidId = bid.id;
    lot.leaderId = bid.buyerId;
    lot.highBidderNo = bid.bidderNo;
    lot.pricePerCratePaise = bid.pricePerCratePaise;
    lot.endsAtMs = bid.endsAt.getTime();
    lot.bidCount += 1;
  }

  private hold(buyerId: string, changePaise: number) {
    const credit = this.facts.credit.get(buyerId);
    if (credit) credit.heldPaise += changePaise;
  }
}
