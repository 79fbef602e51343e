import { bidRefusalTexts } from '@fruit-auction/contract';
import { eq } from 'drizzle-orm';
import { recordStaffAction } from '../admin/staff-actions';
import { lockOwnLot } from '../catalogue/locks';
import type { LotRow } from '../catalogue/lot-view';
import { markSessionLive } from '../catalogue/session-status';
import { inTransaction, type Actor, type Context } from '../context';
import { only } from '../db/database';
import { lots } from '../db/schema/catalogue';
import { lotImages } from '../db/schema/photos';
import { conflict } from '../http/errors';
import { catalogueChanged, refreshUser } from '../live/events';
import { lotSubject, notify } from '../notices/notify';
import { closeLots, hasRunOut, readFollowers, withdrawLots } from './closing';
import { statusEvent } from './lot-frame';
import { decideAfterOutages, readDecisionTime } from './outage';

function notLive(lot: LotRow) {
  const reason = lot.status === 'draft' ? 'not_started' : 'closed';
  return conflict('lot_not_live', bidRefusalTexts[reason], { reason });
}

function recordControl(tx: Context, actor: Actor, action: string, lot: LotRow) {
  const { lotTitle, lotNo } = lotSubject(lot);
  const details = { lotTitle, lotNo, pricePerCratePaise: lot.pricePerCratePaise };
  return recordStaffAction(tx, actor, { action, subjectId: lot.id, details });
}

export function startLot(ctx: Context, actor: Actor, lotId: string): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    const draft = await lockOwnLot(tx, actor, lotId);
    if (draft.status !== 'draft')
      throw conflict('lot_not_draft', `this lot is already ${draft.status}`);
    if (draft.grade === 'rejected')
      throw conflict('lot_rejected', 'a rejected lot is never auctioned');
    if ((await tx.db.$count(lotImages, eq(lotImages.lotId, lotId))) === 0) {
      throw conflict('photo_required', 'add a photo before starting this lot');
    }
    const startedAt = tx.clock.now();
    const endsAt = new Date(startedAt.getTime() + tx.config.lotSeconds * 1000);
    const changes = { status: 'live', startedAt, endsAt, seq: draft.seq + 1 } as const;
    const lot = only(await tx.db.update(lots).set(changes).where(eq(lots.id, lotId)).returning());
    await markSessionLive(tx, lot.sessionId);
    await recordControl(tx, actor, 'lot_started', lot);
    const watchers = await readFollowers(tx, [lotId]);
    await notify(
      tx,
      watchers.map(({ userId }) => ({ userId, kind: 'starting', ...lotSubject(lot) })),
      [
        statusEvent(lot),
        ...catalogueChanged,
        ...watchers.flatMap(({ userId }) => refreshUser(userId, 'myBids')),
      ],
    );
  });
}

export function closeLotNow(ctx: Context, actor: Actor, lotId: string): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    const lot = await lockOwnLot(tx, actor, lotId);
    if (lot.status !== 'live') throw notLive(lot);
    await recordControl(tx, actor, 'lot_closed', lot);
    await closeLots(tx, [lot]);
  });
}

export function withdrawLot(ctx: Context, actor: Actor, lotId: string): Promise<void> {
  return decideAfterOutages(ctx, async (tx) => {
    const lot = await lockOwnLot(tx, actor, lotId);
    // Once the timer has run out the lot is won, even if its purchase is not yet written.
    if (lot.closedAt || hasRunOut(lot, await readDecisionTime(tx))) throw notLive(lot);
    await recordControl(tx, actor, 'lot_withdrawn', lot);
    await withdrawLots(tx, [lot]);
  });
}
