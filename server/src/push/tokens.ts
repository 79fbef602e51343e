import { eq, inArray } from 'drizzle-orm';
import type { SignedInActor } from '../accounts/access-tokens';
import { inTransaction, type Context } from '../context';
import { logins } from '../db/schema/accounts';
import { pushTokens } from '../db/schema/push';
import { unauthorised } from '../http/errors';
import type { Outcome } from './expo-push';

/** A sign-in has one token, and a token has one user: whoever signed in on that phone last. */
export function registerToken(ctx: Context, actor: SignedInActor, token: string): Promise<void> {
  const owner = { userId: actor.id, loginId: actor.loginId };
  return inTransaction(ctx, async ({ db }) => {
    // The login first, as signing out takes it before the login's tokens.
    const [login] = await db
      .select()
      .from(logins)
      .where(eq(logins.id, actor.loginId))
      .for('no key update');
    if (!login) throw unauthorised();
    await db.delete(pushTokens).where(eq(pushTokens.loginId, actor.loginId));
    await db
      .insert(pushTokens)
      .values({ token, ...owner })
      .onConflictDoUpdate({ target: pushTokens.token, set: owner });
  });
}

/** Drops the tokens of phones that no longer have the app, and logs any other failure. */
export async function actOnFailures(ctx: Context, results: { token: string; outcome?: Outcome }[]) {
  const dead: string[] = [];
  const reasons = new Set<string>();
  for (const { token, outcome } of results) {
    if (outcome?.details?.error === 'DeviceNotRegistered') dead.push(token);
    else if (outcome?.status === 'error') reasons.add(outcome.details?.error ?? 'unknown');
  }
  if (dead.length > 0) await ctx.db.delete(pushTokens).where(inArray(pushTokens.token, dead));
  if (reasons.size > 0) ctx.log.warn({ reasons: [...reasons] }, 'some pushes were not delivered');
}
