import { nameText } from '@fruit-auction/contract';
import { eq } from 'drizzle-orm';
import { inTransaction, type Context } from '../context';
import { buyerProfiles, users } from '../db/schema/accounts';
import { conflict, invalidInput } from '../http/errors';
import { readIdentifier } from './identifier';
import { endLogins } from './logins';
import { readUser } from './user-view';
import { findOrAddUser } from './users';

interface NewStaff {
  role: 'operator' | 'admin';
  identifier: string;
  name: string;
  mandiId?: string;
}

/**
 * Staff often try the app before they are added, which signs them up as a buyer. Without a
 * profile such an account has done nothing, so it is taken over.
 */
export async function appointStaff(tx: Context, { identifier, ...post }: NewStaff) {
  const user = await findOrAddUser(tx, readIdentifier(identifier));
  const hasProfile = (await tx.db.$count(buyerProfiles, eq(buyerProfiles.userId, user.id))) > 0;
  if (user.role !== 'buyer' || hasProfile)
    throw conflict('identifier_taken', `${identifier} already has an account, as ${user.role}`, {
      field: 'identifier',
    });
  await tx.db.update(users).set(post).where(eq(users.id, user.id));
  await endLogins(tx, user.id);
  return user.id;
}

/** For the command line: no route makes an admin. */
export async function createAdmin(ctx: Context, admin: { identifier: string; name?: string }) {
  const name = nameText.safeParse(admin.name ?? 'Admin');
  if (!name.success) throw invalidInput('name', name.error.issues[0]?.message ?? 'is not valid');
  const post = { role: 'admin', identifier: admin.identifier, name: name.data } as const;
  return readUser(ctx, await inTransaction(ctx, (tx) => appointStaff(tx, post)));
}
