import type { accountRoutes, Received, User } from '@fruit-auction/contract';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../context';
import { buyerProfiles, users } from '../db/schema/accounts';
import { forbidden } from '../http/errors';
import { publish, refreshAudience, refreshUser } from '../live/events';
import { requireMandis } from '../market/mandis';
import { readUser } from './user-view';

type ProfileInput = Received<typeof accountRoutes.saveProfile, 'body'>;
type SettingsChange = Received<typeof accountRoutes.saveSettings, 'body'>;

/** A new profile is pending. Editing one leaves its status and limit alone. */
export async function saveProfile(tx: Context, userId: string, input: ProfileInput): Promise<User> {
  // An admin may be making this very user an operator.
  const [buyer] = await tx.db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, userId), eq(users.role, 'buyer')))
    .for('share');
  if (!buyer) throw forbidden();
  const homeMandiIds = [...new Set(input.homeMandiIds)];
  await requireMandis(tx, 'homeMandiIds', homeMandiIds);
  const fields = { ...input, gstNo: input.gstNo ?? null, homeMandiIds };
  await tx.db
    .insert(buyerProfiles)
    .values({ userId, ...fields })
    .onConflictDoUpdate({ target: buyerProfiles.userId, set: fields });
  await publish(tx, [...refreshUser(userId, 'account'), ...refreshAudience('admin', 'admin')]);
  return readUser(tx, userId);
}

export async function saveSettings(ctx: Context, userId: string, change: SettingsChange) {
  const mutedAlerts = change.mutedAlerts && [...new Set(change.mutedAlerts)];
  await ctx.db
    .update(users)
    .set({
      language: change.language ?? users.language,
      mutedAlerts: mutedAlerts ?? users.mutedAlerts,
    })
    .where(eq(users.id, userId));
  await publish(ctx, refreshUser(userId, 'account'));
  return readUser(ctx, userId);
}
