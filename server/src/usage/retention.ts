import { DAY_MS, USAGE_KEPT_DAYS } from '@fruit-auction/contract';
import { lt } from 'drizzle-orm';
import { usageEvents } from '../db/schema/usage';
import type { Job } from '../jobs';

export const forgetOldUsage: Job = {
  name: 'forget old usage events',
  everyMs: 3_600_000,
  async run({ db, clock }) {
    const cutOff = new Date(clock.now().getTime() - USAGE_KEPT_DAYS * DAY_MS);
    await db.delete(usageEvents).where(lt(usageEvents.createdAt, cutOff));
  },
};
