import type { Actor, Context } from '../context';
import { staffActions } from '../db/schema/admin';

type StaffAction = Pick<typeof staffActions.$inferInsert, 'action' | 'subjectId'> &
  Partial<Pick<typeof staffActions.$inferInsert, 'details'>>;

/** Call inside the transaction that does the deed. The subject is the buyer or lot affected. */
export async function recordStaffAction(tx: Context, actor: Actor, deed: StaffAction) {
  await tx.db
    .insert(staffActions)
    .values({ details: {}, ...deed, actorId: actor.id, createdAt: tx.clock.now() });
}
