import { and, eq, lte, sql, type SQL } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { lockLots } from '../catalogue/locks';
import type { LotRow } from '../catalogue/lot-view';
import { closeFinishedSessions } from '../catalogue/session-status';
import type { Context } from '../context';
import { queryRows, uuidArray } from '../db/database';
import { lots } from '../db/schema/catalogue';
import type { Job } from '../jobs';
import { catalogueChanged, refreshAudience, refreshUser } from '../live/events';
import { lotSubject, notify, type NewNotice } from '../notices/notify';
import { recordSales, type SoldLot } from '../purchases/record-sales';
import { statusEvent } from './lot-frame';
import { decideAfterOutages, readDecisionTime } from './outage';

const LOTS_PER_TRANSACTION = 500;

interface Follower {
  lotId: string;
  userId: string;
  hasBid: boolean;
}

/** Everyone who bid on or watches these lots. */
export function readFollowers(tx: Context, lotIds: readonly string[]) {
  const theseLots: SQL = sql`lot_id = any(${uuidArray(lotIds)})`;
  return queryRows<Follower>(
    tx.db,
    sql`
      select lot_id as "lotId", user_id as "userId", bool_or(has_bid) as "hasBid" from (
        select lot_id, buyer_id as user_id, true as has_bid from lot_bidders where ${theseLots}
        union all select lot_id, user_id, false from watches where ${theseLots}
      ) as follower group by lot_id, user_id`,
  );
}

/** Makes locked lots final, and closes the sessions that this finishes. */
async function finalise(
  tx: Context,
  locked: readonly LotRow[],
  changes: PgUpdateSetSource<typeof lots>,
) {
  const now = tx.clock.now();
  const lotIds = locked.map((lot) => lot.id);
  const ended = await tx.db
    .update(lots)
    .set({
      ...changes,
      seq: sql`seq + 1`,
      closedAt: now,
      endsAt: sql`case when ends_at is not null then least(ends_at, ${now.toISOString()}::timestamptz) end`,
    })
    .where(sql`id = any(${uuidArray(lotIds)})`)
    .returning();
  await closeFinishedSessions(
    tx,
    ended.map((lot) => lot.sessionId),
  );
  const followers = await readFollowers(tx, lotIds);
  const userIds = new Set(followers.map((follower) => follower.userId));
  const events = [
    ...ended.map(statusEvent),
    ...[...userIds].flatMap((userId) => refreshUser(userId, 'myBids')),
    ...catalogueChanged,
  ];
  return { ended: new Map(ended.map((lot) => [lot.id, lot])), followers, events };
}

/** Ends locked live lots: status, purchase and debit are written together. */
export async function closeLots(tx: Context, locked: readonly LotRow[]): Promise<void> {
  const { ended, followers, events } = await finalise(tx, locked, {
    status: sql`(case when high_bid_id is null then 'unsold' else 'sold' end)::lot_status`,
  });
  const sold = [...ended.values()].filter((lot): lot is SoldLot => lot.status === 'sold');
  const sales = new Map((await recordSales(tx, sold)).map((sale) => [sale.lotId, sale]));

  const notices = followers.flatMap(({ lotId, userId, hasBid }): NewNotice[] => {
    const sale = sales.get(lotId);
    if (!sale || !hasBid) return [];
    const about = { userId, ...lotSubject(ended.get(lotId)!) };
    return userId === sale.buyerId
      ? [{ ...about, kind: 'won', purchaseId: sale.id, amountPaise: sale.totalPaise }]
      : [{ ...about, kind: 'lost', amountPaise: sale.pricePerCratePaise }];
  });
  const mandiIds = [...new Set(sold.map((lot) => lot.mandiId))];
  const toDispatch = mandiIds.flatMap((id) => refreshAudience(`mandi:${id}`, 'dispatch'));
  await notify(tx, notices, [...events, ...toDispatch]);
}

/** Withdraws locked draft or live lots. Their bids stay on record but no longer show or hold credit. */
export async function withdrawLots(tx: Context, locked: readonly LotRow[]): Promise<void> {
  const { ended, followers, events } = await finalise(tx, locked, {
    status: 'withdrawn',
    highBidId: null,
    pricePerCratePaise: null,
    leaderId: null,
    highBidderNo: null,
    bidCount: 0,
  });
  const notices = followers.map(({ lotId, userId }): NewNotice => ({
    userId,
    kind: 'withdrawn',
    ...lotSubject(ended.get(lotId)!),
  }));
  const freed = locked.flatMap(({ leaderId }) => (leaderId ? refreshUser(leaderId, 'credit') : []));
  await notify(tx, notices, [...events, ...freed]);
}

export const hasRunOut = (lot: LotRow, now: Date) => lot.status === 'live' && lot.endsAt! <= now;

export async function closeDueLots(ctx: Context): Promise<void> {
  const due = await ctx.db
    .select({ id: lots.id })
    .from(lots)
    .where(and(eq(lots.status, 'live'), lte(lots.endsAt, ctx.clock.now())))
    .orderBy(lots.endsAt)
    .limit(LOTS_PER_TRANSACTION);
  if (due.length === 0) return;
  await decideAfterOutages(ctx, async (tx) => {
    const locked = await lockLots(
      tx,
      due.map((lot) => lot.id),
    );
    const now = await readDecisionTime(tx);
    // A bid, an operator or another server may have got there first.
    const stillDue = locked.filter((lot) => hasRunOut(lot, now));
    if (stillDue.length > 0) await closeLots(tx, stillDue);
  });
  if (due.length === LOTS_PER_TRANSACTION) await closeDueLots(ctx);
}

export const closingJob: Job = { name: 'close due lots', everyMs: 100, run: closeDueLots };
