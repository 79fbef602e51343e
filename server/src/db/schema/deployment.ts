import type { ServerInfo } from '@fruit-auction/contract';
import { sql } from 'drizzle-orm';
import { boolean, check, pgTable, text } from 'drizzle-orm/pg-core';

/** One row, written by the first command that opens the database. */
export const deployment = pgTable(
  'deployment',
  {
    id: boolean().primaryKey().default(true),
    mode: text().$type<ServerInfo['mode']>().notNull(),
  },
  () => [check('deployment_single_row', sql`id`)],
);
