import type { LotInput } from '@fruit-auction/contract';
import { eq, sql } from 'drizzle-orm';
import type { Actor, Context } from '../context';
import { only } from '../db/database';
import { lots } from '../db/schema/catalogue';
import { lotImages } from '../db/schema/photos';
import { conflict } from '../http/errors';
import { catalogueChanged, publish } from '../live/events';
import { lockOwnLot, lockOwnSession } from './locks';
import { readLot } from './lot-view';
import { closeFinishedSessions, requireNotClosed } from './session-status';
import { spellVariety } from './spellings';

/** Locks a lot that its operator may still change. */
export async function lockEditableLot(tx: Context, actor: Actor, lotId: string) {
  const lot = await lockOwnLot(tx, actor, lotId);
  if (lot.status !== 'draft') throw conflict('lot_not_draft', 'only a draft lot can be changed');
  // A rejected lot is still a draft when its session closes.
  requireNotClosed(await lockOwnSession(tx, actor, lot.sessionId));
  return lot;
}

export async function createLot(tx: Context, actor: Actor, sessionId: string, input: LotInput) {
  const session = await lockOwnSession(tx, actor, sessionId);
  requireNotClosed(session);
  const inserted = await tx.db
    .insert(lots)
    .values({
      ...input,
      ...(await spellVariety(tx, session.fruit, input.variety)),
      sessionId,
      mandiId: session.mandiId,
      fruit: session.fruit,
      lotNo: sql`(select coalesce(max(lot_no), 0) + 1 from lots where session_id = ${sessionId})`,
    })
    .returning({ id: lots.id });
  await publish(tx, catalogueChanged);
  return readLot(tx, actor, only(inserted).id);
}

export async function editLot(tx: Context, actor: Actor, id: string, changes: Partial<LotInput>) {
  const lot = await lockEditableLot(tx, actor, id);
  const spelling = await spellVariety(tx, lot.fruit, changes.variety ?? lot.variety, id);
  await tx.db
    .update(lots)
    .set({ ...changes, ...spelling })
    .where(eq(lots.id, id));
  await closeFinishedSessions(tx, [lot.sessionId]);
  await publish(tx, catalogueChanged);
  return readLot(tx, actor, id);
}

export async function deleteLot(tx: Context, actor: Actor, id: string) {
  const lot = await lockEditableLot(tx, actor, id);
  await tx.db.delete(lotImages).where(eq(lotImages.lotId, id));
  await tx.db.delete(lots).where(eq(lots.id, id));
  await closeFinishedSessions(tx, [lot.sessionId]);
  await publish(tx, catalogueChanged);
  return {};
}
