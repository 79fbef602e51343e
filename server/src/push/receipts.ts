import { DAY_MS } from '@fruit-auction/contract';
import { inArray, lt, lte } from 'drizzle-orm';
import { fromNow } from '../clock';
import type { Context } from '../context';
import { pushTickets } from '../db/schema/push';
import type { Job } from '../jobs';
import { fetchReceipts, RECEIPTS_PER_REQUEST, type Outcome } from './expo-push';
import { actOnFailures } from './tokens';

/** The service has a receipt ready by then, and forgets it after a day. */
export const RECEIPT_DELAY_MS = 15 * 60_000;

const nextCheck = (ctx: Context) => fromNow(ctx.clock, RECEIPT_DELAY_MS);

export async function keepTickets(ctx: Context, results: { token: string; outcome?: Outcome }[]) {
  const times = { createdAt: ctx.clock.now(), checkAt: nextCheck(ctx) };
  const tickets = results.flatMap(({ token, outcome }) =>
    outcome?.id ? [{ id: outcome.id, token, ...times }] : [],
  );
  if (tickets.length > 0) await ctx.db.insert(pushTickets).values(tickets).onConflictDoNothing();
}

export const readPushReceipts: Job = {
  name: 'read push receipts',
  everyMs: 10_000,
  async run(ctx) {
    const { db, clock, config } = ctx;
    if (!config.push) return;
    const forgottenBefore = fromNow(clock, -DAY_MS);
    await db.delete(pushTickets).where(lt(pushTickets.createdAt, forgottenBefore));
    const due = db
      .select({ id: pushTickets.id })
      .from(pushTickets)
      .where(lte(pushTickets.checkAt, clock.now()))
      .limit(RECEIPTS_PER_REQUEST)
      .for('update', { skipLocked: true });
    // Put off first, so that a missing receipt or a failed call is asked about later, not at once.
    const tickets = await db
      .update(pushTickets)
      .set({ checkAt: nextCheck(ctx) })
      .where(inArray(pushTickets.id, due))
      .returning();
    if (tickets.length === 0) return;
    const receipts = await fetchReceipts(
      config.push,
      tickets.map(({ id }) => id),
    );
    await actOnFailures(
      ctx,
      tickets.map(({ id, token }) => ({ token, outcome: receipts[id] })),
    );
    await db.delete(pushTickets).where(inArray(pushTickets.id, Object.keys(receipts)));
  },
};
