import type { BuyerAccount, BuyerChange } from '@fruit-auction/contract';
import { eq } from 'drizzle-orm';
import { lockBuyers } from '../accounts/buyer-lock';
import type { Actor, Context } from '../context';
import { buyerProfiles } from '../db/schema/accounts';
import { invalidInput } from '../http/errors';
import { refreshAudience, refreshUser } from '../live/events';
import { notify, type NewNotice } from '../notices/notify';
import { readBuyerAccount } from './buyer-list';
import { recordStaffAction } from './staff-actions';

function noticesFor(before: BuyerAccount, after: BuyerAccount): NewNotice[] {
  const notice = { userId: after.id, amountPaise: after.creditLimitPaise };
  if (after.status !== before.status && after.status !== 'pending')
    return [{ ...notice, kind: after.status }];
  const limitMoved = after.creditLimitPaise !== before.creditLimitPaise;
  return limitMoved && after.status === 'approved' ? [{ ...notice, kind: 'limit_changed' }] : [];
}

/** Bids already placed stand, whatever the new status or limit. */
export async function changeBuyer(tx: Context, actor: Actor, id: string, change: BuyerChange) {
  await lockBuyers(tx, [id]);
  const before = await readBuyerAccount(tx, id);
  const { status = before.status, creditLimitPaise = before.creditLimitPaise } = change;
  const isFirstApproval = before.status === 'pending' && status === 'approved';
  if (isFirstApproval && change.creditLimitPaise === undefined && creditLimitPaise === 0)
    throw invalidInput('creditLimitPaise', 'is required to approve a buyer');
  if (status === before.status && creditLimitPaise === before.creditLimitPaise) return before;

  await tx.db
    .update(buyerProfiles)
    .set({ status, creditLimitPaise })
    .where(eq(buyerProfiles.userId, id));
  await recordStaffAction(tx, actor, {
    action: status === before.status ? 'limit_changed' : `buyer_${status}`,
    subjectId: id,
    details: { creditLimitPaise, formerLimitPaise: before.creditLimitPaise },
  });
  const after = { ...before, status, creditLimitPaise };
  await notify(tx, noticesFor(before, after), [
    ...refreshUser(id, 'account', 'credit', 'ledger'),
    ...refreshAudience('admin', 'admin'),
  ]);
  return after;
}
