import type { User } from '@fruit-auction/contract';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { buyerProfiles, users } from '../db/schema/accounts';
import { found } from '../http/errors';

/** What is shown beside the things that a member of staff did. */
export const staffNameSql = sql<string>`coalesce(${users.name}, ${users.email}, ${users.phone})`;

export async function readUser({ db }: Context, userId: string): Promise<User> {
  const [row] = await db
    .select({ user: users, profile: buyerProfiles })
    .from(users)
    .leftJoin(buyerProfiles, eq(buyerProfiles.userId, users.id))
    .where(eq(users.id, userId));
  const { user, profile } = found(row, 'user');
  return { ...user, buyerStatus: profile?.status ?? null, profile };
}
