import { createHash } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { inTransaction, type Context } from '../context';
import { only } from '../db/database';
import { forgetAfterDays } from '../db/retention';
import { idempotencyKeys } from '../db/schema/idempotency';
import { conflict } from './errors';

const KEPT_DAYS = 30;

interface KeyedRequest {
  userId: string;
  key: string | undefined;
  /** Whatever makes two requests the same, as JSON. */
  content: unknown;
}

export const keyReused = () =>
  conflict('idempotency_mismatch', 'this idempotency key was used for a different request');

/**
 * Runs `work` in a transaction, once for each key: a repeat gets the first result, which must be
 * plain JSON. A refusal rolls the key back with everything else, so it can be tried again.
 */
export function runOnce<Result>(
  ctx: Context,
  { userId, key, content }: KeyedRequest,
  work: (tx: Context) => Promise<Result>,
): Promise<Result> {
  return inTransaction(ctx, async (tx) => {
    if (key === undefined) return work(tx);
    const requestHash = createHash('sha256').update(JSON.stringify(content)).digest('base64');
    const thisKey = and(eq(idempotencyKeys.userId, userId), eq(idempotencyKeys.key, key));
    // A twin still under way makes this insert wait for its outcome.
    const claimed = await tx.db
      .insert(idempotencyKeys)
      .values({ userId, key, requestHash, createdAt: tx.clock.now() })
      .onConflictDoNothing()
      .returning({ key: idempotencyKeys.key });
    if (claimed.length === 0) {
      const first = only(await tx.db.select().from(idempotencyKeys).where(thisKey));
      if (first.requestHash !== requestHash) throw keyReused();
      return first.stored?.result as Result;
    }
    const result = await work(tx);
    await tx.db.update(idempotencyKeys).set({ stored: { result } }).where(thisKey);
    return result;
  });
}

export const forgetOldKeys = forgetAfterDays(KEPT_DAYS, 'idempotency keys', idempotencyKeys);
