import type { SignedIn } from '@fruit-auction/contract';
import { inTransaction, type Context } from '../context';
import { Refusal } from '../http/errors';
import { recordUsage } from '../usage/record';
import { redeemCode } from './codes';
import type { Identifier } from './identifier';
import { openLogin } from './logins';
import { findOrAddUser } from './users';

export async function signIn(
  ctx: Context,
  identifier: Identifier,
  code: string,
  address: string,
): Promise<SignedIn> {
  await redeemCode(ctx, identifier, code, address);
  return inTransaction(ctx, async (tx) => {
    const user = await findOrAddUser(tx, identifier);
    if (user.deactivatedAt)
      throw new Refusal(403, 'deactivated', 'this account has been deactivated; ask the admin');
    await recordUsage(tx, { userId: user.id, name: 'sign_in' });
    return openLogin(tx, user.id);
  });
}
