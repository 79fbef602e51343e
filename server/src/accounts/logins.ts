import { createHash, randomBytes } from 'node:crypto';
import { DAY_MS, type SignedIn } from '@fruit-auction/contract';
import type { Context } from '../context';
import { only } from '../db/database';
import { logins, refreshTokens } from '../db/schema/accounts';
import { signAccessToken } from './access-tokens';
import { readUser } from './user-view';

const LOGIN_DAYS = 30;

const hashToken = (token: string) => createHash('sha256').update(token).digest('base64url');

async function issueTokens(ctx: Context, login: { id: string; userId: string }): Promise<SignedIn> {
  const refreshToken = randomBytes(32).toString('base64url');
  await ctx.db
    .insert(refreshTokens)
    .values({ tokenHash: hashToken(refreshToken), loginId: login.id });
  return {
    accessToken: await signAccessToken(ctx, login.id),
    refreshToken,
    user: await readUser(ctx, login.userId),
  };
}

export async function openLogin(ctx: Context, userId: string): Promise<SignedIn> {
  const createdAt = ctx.clock.now();
  const expiresAt = new Date(createdAt.getTime() + LOGIN_DAYS * DAY_MS);
  const login = only(
    await ctx.db.insert(logins).values({ userId, createdAt, expiresAt }).returning(),
  );
  return issueTokens(ctx, login);
}
