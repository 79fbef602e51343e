import { eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../context';
import { only, queryRows } from '../db/database';
import { buyerProfiles } from '../db/schema/accounts';
import { found } from '../http/errors';

/** One index lookup, however long the buyer's history. */
export function outstandingPaiseOf(buyerId: SQLWrapper): SQL<number> {
  return sql`coalesce((select balance_paise from ledger_entries
    where ledger_entries.buyer_id = ${buyerId} order by entry_no desc limit 1), 0)`;
}

export async function readOutstandingPaise({ db }: Context, buyerId: string): Promise<number> {
  const query = sql`select ${outstandingPaiseOf(sql`${buyerId}`)} as paise`;
  return only(await queryRows<{ paise: number }>(db, query)).paise;
}

/** Only a buyer with a profile has a ledger. */
export async function requireBuyer({ db }: Context, buyerId: string): Promise<void> {
  const [profile] = await db.select().from(buyerProfiles).where(eq(buyerProfiles.userId, buyerId));
  found(profile, 'buyer');
}
