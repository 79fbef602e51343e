import type { PageQuery } from '@fruit-auction/contract';
import { and, eq, inArray } from 'drizzle-orm';
import type { Context } from '../context';
import { keysetByCreation } from '../db/paging';
import { forgetAfterDays } from '../db/retention';
import { notices } from '../db/schema/notices';
import { publish, refreshUser } from '../live/events';

const KEPT_DAYS = 30;

const unreadOf = (userId: string) => and(eq(notices.userId, userId), eq(notices.read, false));

export async function listNotices({ db }: Context, userId: string, query: PageQuery) {
  const paging = keysetByCreation(query, 'desc', notices);
  const { items, nextCursor } = paging.page(
    await db
      .select()
      .from(notices)
      .where(and(eq(notices.userId, userId), paging.where))
      .orderBy(...paging.orderBy)
      .limit(paging.limit),
  );
  return {
    items: items.map(({ id, kind, read, subject, createdAt }) => ({
      ...subject,
      id,
      kind,
      read,
      createdAt: createdAt.toISOString(),
    })),
    nextCursor,
    unreadCount: await db.$count(notices, unreadOf(userId)),
  };
}

export async function markRead(ctx: Context, userId: string, ids?: string[]): Promise<void> {
  // A locked notice is being renewed by a batch of bids. Waiting for it could deadlock that batch.
  const unread = ctx.db
    .select({ id: notices.id })
    .from(notices)
    .where(and(unreadOf(userId), ids && inArray(notices.id, ids)))
    .for('update', { skipLocked: true });
  await ctx.db.update(notices).set({ read: true }).where(inArray(notices.id, unread));
  await publish(ctx, refreshUser(userId, 'notices'));
}

export const forgetOldNotices = forgetAfterDays(KEPT_DAYS, 'notices', notices);
