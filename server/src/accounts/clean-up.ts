import { lte } from 'drizzle-orm';
import { logins, rateCounters, signInCodes } from '../db/schema/accounts';
import type { Job } from '../jobs';

export const forgetExpiredSignIns: Job = {
  name: 'forget expired codes, counters and logins',
  everyMs: 600_000,
  async run({ db, clock }) {
    const now = clock.now();
    await db.delete(signInCodes).where(lte(signInCodes.expiresAt, now));
    await db.delete(rateCounters).where(lte(rateCounters.resetsAt, now));
    await db.delete(logins).where(lte(logins.expiresAt, now));
  },
};
