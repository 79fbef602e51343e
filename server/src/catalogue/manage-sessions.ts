import type { Session, sessionChanges, sessionInput } from '@fruit-auction/contract';
import { and, eq, isNotNull, ne } from 'drizzle-orm';
import type { z } from 'zod';
import { requireOperatorOf } from '../accounts/authority';
import { withdrawLots } from '../auction/closing';
import type { Actor, Context } from '../context';
import { only } from '../db/database';
import { lots, sessions } from '../db/schema/catalogue';
import { conflict } from '../http/errors';
import { catalogueChanged, publish } from '../live/events';
import { lockOwnSession } from './locks';
import { markSessionLive, requireNotClosed } from './session-status';
import { readSession } from './session-view';
import { spellVariety } from './spellings';

async function announce(tx: Context, actor: Actor, id: string): Promise<Session> {
  await publish(tx, catalogueChanged);
  return readSession(tx, actor, id);
}

export async function createSession(
  tx: Context,
  actor: Actor,
  input: z.output<typeof sessionInput>,
) {
  requireOperatorOf(actor, input.mandiId);
  const values = { ...input, startsAt: new Date(input.startsAt), operatorId: actor.id };
  const { id } = only(await tx.db.insert(sessions).values(values).returning());
  return announce(tx, actor, id);
}

async function changeFruitOfLots(tx: Context, sessionId: string, fruit: string) {
  const inSession = eq(lots.sessionId, sessionId);
  const typed = await tx.db.selectDistinct({ variety: lots.variety }).from(lots).where(inSession);
  for (const { variety } of typed) {
    await tx.db
      .update(lots)
      .set({ fruit, ...(await spellVariety(tx, fruit, variety)) })
      .where(and(inSession, eq(lots.variety, variety)));
  }
}

export async function editSession(
  tx: Context,
  actor: Actor,
  id: string,
  changes: z.output<typeof sessionChanges>,
) {
  const session = await lockOwnSession(tx, actor, id);
  requireNotClosed(session);
  if (await tx.db.$count(lots, and(eq(lots.sessionId, id), isNotNull(lots.startedAt)))) {
    throw conflict('session_under_way', 'a session cannot be changed once bidding has started');
  }
  const { fruit = session.fruit, startsAt = session.startsAt } = changes;
  await tx.db
    .update(sessions)
    .set({ fruit, startsAt: new Date(startsAt) })
    .where(eq(sessions.id, id));
  if (fruit !== session.fruit) await changeFruitOfLots(tx, id, fruit);
  return announce(tx, actor, id);
}

export async function openSession(tx: Context, actor: Actor, id: string) {
  requireNotClosed(await lockOwnSession(tx, actor, id));
  await markSessionLive(tx, id);
  return announce(tx, actor, id);
}

/** Live lots run to their end, so nobody loses a bid; the last of them closes the session. */
export async function endSession(tx: Context, actor: Actor, id: string) {
  await lockOwnSession(tx, actor, id);
  const inSession = eq(lots.sessionId, id);
  const drafts = await tx.db
    .select()
    .from(lots)
    .where(and(inSession, eq(lots.status, 'draft'), ne(lots.grade, 'rejected')))
    .orderBy(lots.id)
    .for('no key update');
  if (drafts.length > 0) await withdrawLots(tx, drafts);
  if ((await tx.db.$count(lots, and(inSession, eq(lots.status, 'live')))) === 0) {
    await tx.db.update(sessions).set({ status: 'closed' }).where(eq(sessions.id, id));
  }
  return announce(tx, actor, id);
}

export async function deleteSession(tx: Context, actor: Actor, id: string) {
  await lockOwnSession(tx, actor, id);
  if (await tx.db.$count(lots, eq(lots.sessionId, id))) {
    throw conflict('session_has_lots', 'a session that has lots cannot be deleted; end it instead');
  }
  await tx.db.delete(sessions).where(eq(sessions.id, id));
  await publish(tx, catalogueChanged);
  return {};
}
