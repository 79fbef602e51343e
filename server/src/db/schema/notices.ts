import type { NoticeKind, NoticeSubject } from '@fruit-auction/contract';
import { sql } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { moment, primaryId } from '../columns';
import { users } from './accounts';

export const notices = pgTable(
  'notices',
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    kind: text().$type<NoticeKind>().notNull(),
    /** Set where a newer notice of the same kind replaces this one. */
    lotId: uuid(),
    subject: jsonb().$type<NoticeSubject>().notNull(),
    read: boolean().notNull(),
    /** Push is sent later from this flag, so that it can never delay or fail a bid. */
    pushDue: boolean().notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [
    unique().on(table.userId, table.lotId, table.kind),
    index().on(table.userId, table.createdAt, table.id),
    index('notices_push_due')
      .on(table.createdAt)
      .where(sql`push_due`),
  ],
);
