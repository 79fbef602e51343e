import { eq, inArray, sql } from 'drizzle-orm';
import { requireOperatorOf } from '../accounts/authority';
import type { Actor, Context } from '../context';
import { uuidArray } from '../db/database';
import { lots, sessions } from '../db/schema/catalogue';
import { found } from '../http/errors';
import type { LotRow } from './lot-view';

/**
 * Locks the lots' sessions, then the lots. Everything but bidding takes the session first, so that
 * two lots ending together cannot each miss that the other was the session's last.
 */
export async function lockLots(tx: Context, lotIds: readonly string[]): Promise<LotRow[]> {
  const theseLots = sql`${lots.id} = any(${uuidArray(lotIds)})`;
  await tx.db
    .select({ id: sessions.id })
    .from(sessions)
    .where(inArray(sessions.id, tx.db.select({ id: lots.sessionId }).from(lots).where(theseLots)))
    .orderBy(sessions.id)
    .for('no key update');
  return tx.db.select().from(lots).where(theseLots).orderBy(lots.id).for('no key update');
}

/** Locks a lot of the operator's own mandi. */
export async function lockOwnLot(tx: Context, actor: Actor, lotId: string): Promise<LotRow> {
  const lot = found((await lockLots(tx, [lotId]))[0], 'lot');
  requireOperatorOf(actor, lot.mandiId);
  return lot;
}

/** Locks a session of the operator's own mandi. */
export async function lockOwnSession(tx: Context, actor: Actor, sessionId: string) {
  const rows = await tx.db
    .select()
    .from(sessions)
    .where(eq(sessions.id, sessionId))
    .for('no key update');
  const session = found(rows[0], 'session');
  requireOperatorOf(actor, session.mandiId);
  return session;
}
