import type { AdjustmentInput, LedgerEntry } from '@fruit-auction/contract';
import { eq } from 'drizzle-orm';
import { recordStaffAction } from '../admin/staff-actions';
import type { Actor, Context } from '../context';
import { only } from '../db/database';
import { ledgerEntries } from '../db/schema/ledger';
import { refreshAudience } from '../live/events';
import { notify } from '../notices/notify';
import { requireBuyer } from './balance';
import { readEntries } from './entry-view';
import { postEntries } from './post-entries';

export async function postAdjustment(
  tx: Context,
  admin: Actor,
  buyerId: string,
  { side, amountPaise, reason }: AdjustmentInput,
): Promise<LedgerEntry> {
  await requireBuyer(tx, buyerId);
  const changePaise = side === 'debit' ? amountPaise : -amountPaise;
  const entry = only(
    await postEntries(tx, [
      { buyerId, kind: 'adjustment', changePaise, reason, authorId: admin.id },
    ]),
  );
  await recordStaffAction(tx, admin, {
    action: 'adjustment_posted',
    subjectId: buyerId,
    details: { side, amountPaise, reason },
  });
  await notify(
    tx,
    [{ userId: buyerId, kind: 'adjusted', amountPaise: changePaise }],
    refreshAudience('admin', 'admin', 'ledger'),
  );
  const where = eq(ledgerEntries.id, entry.id);
  return only(await readEntries(tx, { where, orderBy: [], limit: 1 }));
}
