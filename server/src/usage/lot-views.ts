import { eq } from 'drizzle-orm';
import { spend } from '../accounts/rate-limits';
import type { Context } from '../context';
import { lots } from '../db/schema/catalogue';
import { recordUsage } from './record';

const viewLimit = { name: 'lot views', most: 120, windowMs: 60_000 };

/** Answers alike for a lot that does not exist, so it reveals nothing about hidden lots. */
export async function recordLotView(ctx: Context, userId: string, lotId: string): Promise<void> {
  await spend(ctx, viewLimit, userId);
  if ((await ctx.db.$count(lots, eq(lots.id, lotId))) > 0)
    await recordUsage(ctx, { userId, name: 'lot_viewed', subjectId: lotId });
}
