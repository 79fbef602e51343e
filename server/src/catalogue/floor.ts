import { limits, type Floor, type Lot } from '@fruit-auction/contract';
import { and, asc, desc, sql } from 'drizzle-orm';
import type { Actor, Context } from '../context';
import { queryRows, uuidArray } from '../db/database';
import { lots } from '../db/schema/catalogue';
import { selectLots, shownToBuyers } from './lot-view';

const MOST_SESSIONS = 10;
const MOST_RESULTS = 10;

async function readNextLots(ctx: Context, actor: Actor): Promise<Floor['nextLots']> {
  const heads = await queryRows<{ id: string; sessionOpen: boolean }>(
    ctx.db,
    sql`select head.id, sessions.status = 'live' as "sessionOpen"
      from sessions, lateral (select id from lots
        where session_id = sessions.id and status = 'draft' and ${shownToBuyers}
        order by lot_no limit 1) as head
      where sessions.mandi_id = ${actor.mandiId} and sessions.status in ('live', 'scheduled')
      order by sessions.status <> 'live', starts_at, sessions.id limit ${MOST_SESSIONS}`,
  );
  const where = sql`${lots.id} = any(${uuidArray(heads.map(({ id }) => id))})`;
  const details = await selectLots(ctx, actor, { where, limit: MOST_SESSIONS });
  return heads.flatMap(({ id, sessionOpen }) =>
    details.filter((lot) => lot.id === id).map((lot) => ({ ...lot, sessionOpen })),
  );
}

export async function readFloor(ctx: Context, actor: Actor): Promise<Floor> {
  const here = sql`${lots.mandiId} = ${actor.mandiId}`;
  // In the order of a lot's life, so one that moves on meanwhile is never missed.
  const nextLots = await readNextLots(ctx, actor);
  const liveLots = await selectLots(ctx, actor, {
    where: and(here, sql`${lots.status} = 'live'`),
    orderBy: [asc(lots.startedAt), asc(lots.lotNo)],
    limit: limits.pageSize,
  });
  const results = await selectLots(ctx, actor, {
    where: and(here, sql`${lots.closedAt} is not null and ${lots.startedAt} is not null`),
    orderBy: [desc(lots.closedAt)],
    limit: MOST_RESULTS,
  });
  const notIn = (later: Lot[]) => (lot: Lot) => !later.some(({ id }) => id === lot.id);
  return {
    nextLots: nextLots.filter(notIn([...liveLots, ...results])),
    liveLots: liveLots.filter(notIn(results)),
    results,
  };
}
