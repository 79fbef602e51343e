import type { Bid, Page, PageQuery } from '@fruit-auction/contract';
import { and, eq } from 'drizzle-orm';
import { overseesMandi } from '../accounts/authority';
import { visibleTo } from '../catalogue/lot-view';
import { CLOCK_TOLERANCE_MS } from '../clock';
import type { Actor, Context } from '../context';
import { keyset } from '../db/paging';
import { buyerProfiles } from '../db/schema/accounts';
import { bids } from '../db/schema/auction';
import { lots } from '../db/schema/catalogue';
import { found } from '../http/errors';
import { bidView, type BidRow } from './bid-request';

export async function listBids(
  ctx: Context,
  actor: Actor,
  lotId: string,
  query: PageQuery,
): Promise<Page<Bid>> {
  const [row] = await ctx.db
    .select({ mandiId: lots.mandiId, status: lots.status })
    .from(lots)
    .where(and(eq(lots.id, lotId), visibleTo(actor)));
  const lot = found(row, 'lot');
  const oversees = overseesMandi(actor, lot.mandiId);
  if (lot.status === 'withdrawn' && !oversees) return { items: [], nextCursor: null };

  const paging = keyset<{ bid: BidRow }>(query, 'desc', [
    [bids.seq, 'bigint', ({ bid }) => bid.seq],
  ]);
  const { items, nextCursor } = paging.page(
    await ctx.db
      .select({ bid: bids, name: buyerProfiles.businessName })
      .from(bids)
      .innerJoin(buyerProfiles, eq(buyerProfiles.userId, bids.buyerId))
      .where(and(eq(bids.lotId, lotId), paging.where))
      .orderBy(...paging.orderBy)
      .limit(paging.limit),
  );
  return {
    items: items.map(({ bid, name }) => bidView(bid, actor.id, oversees ? name : null)),
    nextCursor,
  };
}

interface SentBid {
  lotId: string;
  requestId: string;
  validUntil: string;
}

/** Says whether a bid whose reply was lost was placed, without ever placing it. */
export async function findBid({ db, clock }: Context, buyerId: string, sent: SentBid) {
  const expired = clock.now().getTime() > Date.parse(sent.validUntil) + CLOCK_TOLERANCE_MS;
  // A batch that accepted the bid in time holds the lot until it commits, so wait for it.
  if (expired)
    await db.select({ id: lots.id }).from(lots).where(eq(lots.id, sent.lotId)).for('share');
  const [row] = await db
    .select()
    .from(bids)
    .where(and(eq(bids.buyerId, buyerId), eq(bids.requestId, sent.requestId)));
  if (row) return { outcome: 'placed', bid: bidView(row, buyerId) } as const;
  return { outcome: expired ? 'not_placed' : 'undecided', bid: null } as const;
}
