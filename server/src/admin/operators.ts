import type { OperatorAccount, OperatorChange, OperatorInput } from '@fruit-auction/contract';
import { and, eq, sql } from 'drizzle-orm';
import { endLogins } from '../accounts/logins';
import { appointStaff } from '../accounts/staff';
import type { Actor, Context } from '../context';
import { users } from '../db/schema/accounts';
import { found } from '../http/errors';
import { publish, refreshAudience, refreshUser } from '../live/events';
import { requireMandis } from '../market/mandis';
import { recordStaffAction } from './staff-actions';

function selectOperators({ db }: Context, id?: string) {
  return db
    .select({
      id: users.id,
      phone: users.phone,
      email: users.email,
      name: sql<string>`coalesce(name, '')`,
      mandiId: sql<string>`mandi_id`,
      active: sql<boolean>`deactivated_at is null`,
    })
    .from(users)
    .where(and(eq(users.role, 'operator'), id ? eq(users.id, id) : undefined));
}

export function listOperators(ctx: Context): Promise<OperatorAccount[]> {
  return selectOperators(ctx).orderBy(sql`deactivated_at is not null, lower(name)`, users.id);
}

async function lockOperator(tx: Context, id: string): Promise<OperatorAccount> {
  const [operator] = await selectOperators(tx, id).for('no key update');
  return found(operator, 'operator');
}

async function announce(tx: Context, actor: Actor, action: string, id: string) {
  await recordStaffAction(tx, actor, { action, subjectId: id });
  await publish(tx, [...refreshUser(id, 'account'), ...refreshAudience('admin', 'admin')]);
  return lockOperator(tx, id);
}

export async function addOperator(tx: Context, actor: Actor, input: OperatorInput) {
  await requireMandis(tx, 'mandiId', [input.mandiId]);
  const id = await appointStaff(tx, { role: 'operator', ...input });
  return announce(tx, actor, 'operator_added', id);
}

export async function changeOperator(
  tx: Context,
  actor: Actor,
  id: string,
  change: OperatorChange,
): Promise<OperatorAccount> {
  const before = await lockOperator(tx, id);
  const { name = before.name, mandiId = before.mandiId, active = before.active } = change;
  if (name === before.name && mandiId === before.mandiId && active === before.active) return before;
  await requireMandis(tx, 'mandiId', [mandiId]);
  const deactivatedAt = active ? null : tx.clock.now();
  await tx.db.update(users).set({ name, mandiId, deactivatedAt }).where(eq(users.id, id));
  // An open socket and the phone's cache both belong to the old mandi.
  if (!active || mandiId !== before.mandiId) await endLogins(tx, id);
  const switched = active ? 'operator_reactivated' : 'operator_deactivated';
  return announce(tx, actor, active === before.active ? 'operator_changed' : switched, id);
}
