import { limits, type Lot } from '@fruit-auction/contract';
import { sql } from 'drizzle-orm';
import { selectLots } from '../catalogue/lot-view';
import type { Actor, Context } from '../context';
import { lots, sessions } from '../db/schema/catalogue';

const LATEST_RESULTS = 20;

/** One statement for all three lists, so that a lot ending meanwhile is in exactly one. */
export async function readMyBids(ctx: Context, buyer: Actor) {
  const followed = sql`
    select id from lots where status = 'live'
      and (select true from lot_bidders where lot_id = lots.id and buyer_id = ${buyer.id})
    union all (
      select lot_id from watches where user_id = ${buyer.id}
        and (select closed_at is null from lots where id = lot_id))
    union all (
      select lot_id from lot_bidders where buyer_id = ${buyer.id}
        and (select closed_at is not null from lots where id = lot_id)
      order by joined_at desc limit ${LATEST_RESULTS})`;
  const all = await selectLots(ctx, buyer, {
    where: sql`${lots.id} = any(array(${followed}))`,
    orderBy: [sql`${lots.endsAt}`, sql`${sessions.startsAt}`, sql`${lots.lotNo}`],
    limit: limits.subscriptionsPerSocket,
  });
  const inStatus = (status: Lot['status']) => all.filter((lot) => lot.status === status);
  return {
    live: inStatus('live'),
    upcoming: inStatus('draft'),
    ended: all.filter((lot) => lot.closedAt !== null).reverse(),
  };
}
