import { fruitSpelling, matchKey } from '@fruit-auction/contract';
import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import { queryRows } from '../db/database';

const MOST_SUGGESTIONS = 200;

/** `alphonso` and `ALPHONSO` get capitals. `McIntosh` and `NMK-1` are taken as meant. */
function firstSpelling(typed: string): string {
  const isShouted = typed === typed.toUpperCase() && /[A-Z]{4}/.test(typed);
  return isShouted || typed === typed.toLowerCase() ? fruitSpelling(typed) : typed;
}

/** A variety as the fruit's other lots spell it. `lotId` is a lot whose spelling may change. */
export async function spellVariety(ctx: Context, fruit: string, typed: string, lotId?: string) {
  const varietyKey = matchKey(typed);
  const same = sql`select variety from lots
    where fruit = ${fruit} and variety_key = ${varietyKey} and id is distinct from ${lotId ?? null}`;
  // Two branches, because live lots are in an index of their own.
  const [known] = await queryRows<{ variety: string }>(
    ctx.db,
    sql`${same} and status <> 'live' union all ${same} and status = 'live' limit 1`,
  );
  return { variety: known?.variety ?? firstSpelling(typed), varietyKey };
}

// Both lists hop along an index from one name to the next, so their cost does not grow with history.

export async function listFruits({ db }: Context): Promise<string[]> {
  const rows = await queryRows<{ fruit: string }>(
    db,
    sql`with recursive hops as (
      select min(fruit) as fruit from sessions
      union all
      select (select min(fruit) from sessions where fruit > hops.fruit) from hops where fruit is not null
    ) select fruit from hops where fruit is not null limit ${MOST_SUGGESTIONS}`,
  );
  return rows.map(({ fruit }) => fruit);
}

export async function listVarieties({ db }: Context, fruit: string): Promise<string[]> {
  const ofFruit = sql`select variety_key, variety from lots where fruit = ${fruit}`;
  const rows = await queryRows<{ variety: string }>(
    db,
    sql`with recursive hops as (
      (${ofFruit} and status <> 'live' order by variety_key limit 1)
      union all
      select following.* from hops, lateral (${ofFruit} and status <> 'live'
        and variety_key > hops.variety_key order by variety_key limit 1) as following
    ) select distinct on (variety_key) variety
      from (select * from hops union all ${ofFruit} and status = 'live') as names
      order by variety_key limit ${MOST_SUGGESTIONS}`,
  );
  return rows.map(({ variety }) => variety);
}
