import { and, eq, gt, isNull, sql } from 'drizzle-orm';
import { jwtVerify, SignJWT } from 'jose';
import { fromNow } from '../clock';
import type { Actor, Context } from '../context';
import { logins, refreshTokens, users } from '../db/schema/accounts';
import { unauthorised } from '../http/errors';

export const ACCESS_TOKEN_MS = 15 * 60_000;

export interface SignedInActor extends Actor {
  loginId: string;
}

type Claims = {
  loginId: string;
  /** The hash of the refresh token that was exchanged for this token. */
  replaces?: string;
};

const signingKey = (ctx: Context) => Buffer.from(ctx.config.accounts.secret);

export function signAccessToken(ctx: Context, loginId: string, replaces?: string): Promise<string> {
  return new SignJWT({ loginId, replaces } satisfies Claims)
    .setProtectedHeader({ alg: 'HS256' })
    .setExpirationTime(fromNow(ctx.clock, ACCESS_TOKEN_MS))
    .sign(signingKey(ctx));
}

/** The token names only a login, so sign-out and deactivation take effect on the next request. */
export async function authenticate(ctx: Context, accessToken = ''): Promise<SignedInActor> {
  const now = ctx.clock.now();
  const { payload } = await jwtVerify<Claims>(accessToken, signingKey(ctx), {
    algorithms: ['HS256'],
    currentDate: now,
  }).catch(() => {
    throw unauthorised();
  });
  const unspent = and(
    eq(refreshTokens.tokenHash, payload.replaces ?? ''),
    isNull(refreshTokens.usedAt),
  );
  const [login] = await ctx.db
    .select({
      actor: { id: users.id, role: users.role, mandiId: users.mandiId, loginId: logins.id },
      isFirstUse: sql<boolean>`exists (select from ${refreshTokens} where ${unspent})`,
    })
    .from(logins)
    .innerJoin(users, eq(users.id, logins.userId))
    .where(
      and(eq(logins.id, payload.loginId), gt(logins.expiresAt, now), isNull(users.deactivatedAt)),
    );
  if (!login) throw unauthorised();
  // Only now is it known that the refresh's reply arrived, so the old token's grace starts here.
  if (login.isFirstUse) await ctx.db.update(refreshTokens).set({ usedAt: now }).where(unspent);
  return login.actor;
}
