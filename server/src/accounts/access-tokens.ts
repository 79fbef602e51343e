import { and, eq, gt, isNull } from 'drizzle-orm';
import { jwtVerify, SignJWT } from 'jose';
import type { Actor, Context } from '../context';
import { logins, users } from '../db/schema/accounts';
import { unauthorised } from '../http/errors';

export const ACCESS_TOKEN_MS = 15 * 60_000;

export interface SignedInActor extends Actor {
  loginId: string;
}

const signingKey = (ctx: Context) => Buffer.from(ctx.config.accounts.secret);

export function signAccessToken(ctx: Context, loginId: string): Promise<string> {
  return new SignJWT({ loginId })
    .setProtectedHeader({ alg: 'HS256' })
    .setExpirationTime(new Date(ctx.clock.now().getTime() + ACCESS_TOKEN_MS))
    .sign(signingKey(ctx));
}

/** The token names only a login, so sign-out and deactivation take effect on the next request. */
export async function authenticate(ctx: Context, accessToken = ''): Promise<SignedInActor> {
  const now = ctx.clock.now();
  const { payload } = await jwtVerify<{ loginId: string }>(accessToken, signingKey(ctx), {
    algorithms: ['HS256'],
    currentDate: now,
  }).catch(() => {
    throw unauthorised();
  });
  const [actor] = await ctx.db
    .select({ id: users.id, role: users.role, mandiId: users.mandiId, loginId: logins.id })
    .from(logins)
    .innerJoin(users, eq(users.id, logins.userId))
    .where(
      and(eq(logins.id, payload.loginId), gt(logins.expiresAt, now), isNull(users.deactivatedAt)),
    );
  if (!actor) throw unauthorised();
  return actor;
}
