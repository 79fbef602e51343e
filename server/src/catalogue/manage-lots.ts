import { lotInput, type LotInput } from '@fruit-auction/contract';
import { eq } from 'drizzle-orm';
import { requireOperatorOf } from '../accounts/authority';
import { inTransaction, type Actor, type Context } from '../context';
import { only } from '../db/database';
import { lots } from '../db/schema/catalogue';
import { conflict, found } from '../http/errors';
import { catalogueChanged, publish } from '../live/events';
import { copyLotPhotos, deleteLotPhotos } from '../photos/lot-photos';
import { releasePhotoFiles } from '../photos/storage';
import { lockOwnLot, lockOwnSession } from './locks';
import { readLot } from './lot-view';
import { closeFinishedSessions, requireNotClosed } from './session-status';
import { nextLotNo } from './session-view';
import { spellVariety } from './spellings';

/** Locks a lot that its operator may still change. */
async function lockEditableLot(tx: Context, actor: Actor, lotId: string) {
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
      lotNo: nextLotNo(sessionId),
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

export async function deleteLot(ctx: Context, actor: Actor, id: string) {
  const photoPaths = await inTransaction(ctx, async (tx) => {
    const lot = await lockEditableLot(tx, actor, id);
    const paths = await deleteLotPhotos(tx, id);
    await tx.db.delete(lots).where(eq(lots.id, id));
    await closeFinishedSessions(tx, [lot.sessionId]);
    await publish(tx, catalogueChanged);
    return paths;
  });
  await releasePhotoFiles(ctx, photoPaths);
  return {};
}

export async function relistLot(tx: Context, actor: Actor, id: string, sessionId: string) {
  const session = await lockOwnSession(tx, actor, sessionId);
  // Without its own session: a final lot cannot affect that, and two sessions could deadlock.
  const rows = await tx.db.select().from(lots).where(eq(lots.id, id)).for('no key update');
  const source = found(rows[0], 'lot');
  requireOperatorOf(actor, source.mandiId);
  if (source.status !== 'unsold' && source.status !== 'withdrawn') {
    throw conflict('not_relistable', 'only an unsold or withdrawn lot can be relisted');
  }
  // The same crates must not be sold twice.
  if (source.relistedAsId) throw conflict('already_relisted', 'this lot has been relisted already');
  if (source.fruit !== session.fruit) {
    throw conflict('other_fruit', `choose a session for ${source.fruit}`, { fruit: source.fruit });
  }
  const copy = await createLot(tx, actor, sessionId, lotInput.parse(source));
  await copyLotPhotos(tx, id, copy.id);
  await tx.db.update(lots).set({ relistedAsId: copy.id }).where(eq(lots.id, id));
  return readLot(tx, actor, copy.id);
}
