import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { uuidArray } from '../db/database';
import { sessions } from '../db/schema/catalogue';
import { conflict } from '../http/errors';

export function requireNotClosed(session: typeof sessions.$inferSelect): void {
  if (session.status === 'closed') throw conflict('session_closed', 'this session has closed');
}

export async function markSessionLive(tx: Context, sessionId: string): Promise<void> {
  await tx.db
    .update(sessions)
    .set({ status: 'live' })
    .where(and(eq(sessions.id, sessionId), eq(sessions.status, 'scheduled')));
}

/** Closes each locked session that has lots, all of them final. Rejected lots do not count. */
export async function closeFinishedSessions(
  tx: Context,
  sessionIds: Iterable<string>,
): Promise<void> {
  await tx.db.execute(sql`
    update sessions set status = 'closed'
    where id = any(${uuidArray(new Set(sessionIds))}) and (
      select bool_and(lots.status not in ('draft', 'live'))
      from lots where lots.session_id = sessions.id and grade <> 'rejected')`);
}
