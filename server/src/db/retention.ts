import { DAY_MS } from '@fruit-auction/contract';
import { lt } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { fromNow } from '../clock';
import type { Job } from '../jobs';

/** The job that deletes a table's rows once they are `days` old. */
export function forgetAfterDays(
  days: number,
  what: string,
  table: PgTable & { createdAt: PgColumn },
): Job {
  return {
    name: `forget old ${what}`,
    everyMs: 3_600_000,
    async run({ db, clock }) {
      await db.delete(table).where(lt(table.createdAt, fromNow(clock, -days * DAY_MS)));
    },
  };
}
