import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { only } from '../db/database';
import { users } from '../db/schema/accounts';
import type { Identifier } from './identifier';

/** The identifier's user, locked until the transaction ends. A new one is a buyer. */
export async function findOrAddUser(tx: Context, { kind, value }: Identifier) {
  await tx.db
    .insert(users)
    .values({ role: 'buyer', [kind]: value, createdAt: tx.clock.now() })
    .onConflictDoNothing();
  return only(await tx.db.select().from(users).where(eq(users[kind], value)).for('no key update'));
}
