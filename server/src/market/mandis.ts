import { matchKey, type Mandi, type MandiInput } from '@fruit-auction/contract';
import { eq, inArray, sql, type SQLWrapper } from 'drizzle-orm';
import { recordStaffAction } from '../admin/staff-actions';
import type { Actor, Context } from '../context';
import { only } from '../db/database';
import { mandis, market } from '../db/schema/market';
import { conflict, found, invalidInput } from '../http/errors';
import { publish, refreshAudience } from '../live/events';

export function listMandis({ db }: Context): Promise<Mandi[]> {
  return db
    .select()
    .from(mandis)
    .orderBy(sql`lower(name)`, mandis.city, mandis.id);
}

export function mandiSummaryOf(mandiId: SQLWrapper) {
  return sql<
    Pick<Mandi, 'id' | 'name' | 'city'>
  >`(select json_build_object('id', id, 'name', name, 'city', city)
    from ${mandis} where id = ${mandiId})`;
}

export async function requireMandis({ db }: Context, field: string, distinctIds: string[]) {
  if ((await db.$count(mandis, inArray(mandis.id, distinctIds))) < distinctIds.length)
    throw invalidInput(field, 'names a mandi that does not exist');
}

/** Under the market row's lock, so that two admins cannot add the same mandi at once. */
async function lockMandiList(tx: Context): Promise<Mandi[]> {
  await tx.db.select().from(market).for('no key update');
  return listMandis(tx);
}

function refuseTwin(others: Mandi[], wanted: MandiInput): void {
  const keyOf = ({ name, city, state }: MandiInput) => [name, city, state].map(matchKey).join('\n');
  if (others.some((other) => keyOf(other) === keyOf(wanted)))
    throw conflict('mandi_exists', 'this city already has a mandi of that name', { field: 'name' });
}

async function announce(tx: Context, actor: Actor, action: string, mandi: Mandi): Promise<Mandi> {
  await recordStaffAction(tx, actor, { action, subjectId: mandi.id });
  await publish(tx, refreshAudience('everyone', 'market', 'catalogue'));
  return mandi;
}

export async function addMandi(tx: Context, actor: Actor, input: MandiInput): Promise<Mandi> {
  refuseTwin(await lockMandiList(tx), input);
  const added = only(await tx.db.insert(mandis).values(input).returning());
  return announce(tx, actor, 'mandi_added', added);
}

export async function changeMandi(
  tx: Context,
  actor: Actor,
  id: string,
  change: Partial<MandiInput>,
): Promise<Mandi> {
  const all = await lockMandiList(tx);
  const changed = {
    ...found(
      all.find((mandi) => mandi.id === id),
      'mandi',
    ),
    ...change,
  };
  refuseTwin(
    all.filter((mandi) => mandi.id !== id),
    changed,
  );
  const { name, city, state } = changed;
  await tx.db.update(mandis).set({ name, city, state }).where(eq(mandis.id, id));
  return announce(tx, actor, 'mandi_changed', changed);
}
