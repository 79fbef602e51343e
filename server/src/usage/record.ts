import type { Context } from '../context';
import { usageEvents } from '../db/schema/usage';

type UsageEvent = Omit<typeof usageEvents.$inferInsert, 'createdAt'>;

export async function recordUsage({ db, clock }: Context, event: UsageEvent): Promise<void> {
  await db.insert(usageEvents).values({ ...event, createdAt: clock.now() });
}
