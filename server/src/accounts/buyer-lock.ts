import { sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { hiddenUuidArray } from '../db/prepared';

export function buyerLockQuery(buyerIds: Iterable<string>): SQL {
  return sql`
    select from buyer_profiles where user_id = any(${hiddenUuidArray(buyerIds)})
    order by user_id for no key update`;
}

/**
 * Holds these buyers' credit and ledgers still until the transaction ends. Read them in a later
 * statement: the locking statement sees the data as it was before it waited.
 *
 * Locks are taken in one order everywhere: sessions, lots, buyers, the bill counter; each by id.
 */
export async function lockBuyers(tx: Context, buyerIds: Iterable<string>): Promise<void> {
  await tx.db.execute(buyerLockQuery(buyerIds));
}
