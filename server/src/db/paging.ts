import type { Page, PageQuery } from '@fruit-auction/contract';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import { invalidInput } from '../http/errors';

const keyTypes = {
  uuid: z.uuid(),
  timestamptz: z.iso.datetime().startsWith('2'),
  bigint: z.int(),
  text: z.string().refine((text) => !/\0|\p{Cs}/u.test(text)),
};

type KeyValue = string | number | Date;

/** One sort column: its SQL, its type, and how to read it from a fetched row. */
export type SortKey<Row> = [SQLWrapper, keyof typeof keyTypes, (row: Row) => KeyValue];

function readCursor<Row>(cursor: string, keys: SortKey<Row>[]): SQL[] {
  try {
    const values = JSON.parse(Buffer.from(cursor, 'base64url').toString()) as unknown[];
    return keys.map(
      ([, type], index) => sql`${keyTypes[type].parse(values[index])}::${sql.raw(type)}`,
    );
  } catch {
    throw invalidInput('cursor', 'is not one that this list gave out');
  }
}

/**
 * Pages by key, so a row that arrives between two pages causes no skip or repeat. The keys together
 * must be unique. Put `where`, `orderBy` and `limit` in the query, and pass its rows to `page`.
 */
export function keyset<Row>(query: PageQuery, direction: 'asc' | 'desc', keys: SortKey<Row>[]) {
  const columns = keys.map(([column]) => column);
  const after = query.cursor ? readCursor(query.cursor, keys) : undefined;
  const comparison = sql.raw(direction === 'asc' ? '>' : '<');
  return {
    where:
      after && sql`(${sql.join(columns, sql`, `)}) ${comparison} (${sql.join(after, sql`, `)})`,
    orderBy: columns.map((column) => sql`${column} ${sql.raw(direction)}`),
    limit: query.limit + 1,
    page<Fetched extends Row>(rows: Fetched[]): Page<Fetched> {
      const last = rows.length > query.limit ? rows[query.limit - 1] : undefined;
      const values = last && keys.map(([, , read]) => read(last));
      return {
        items: rows.slice(0, query.limit),
        nextCursor: values ? Buffer.from(JSON.stringify(values)).toString('base64url') : null,
      };
    },
  };
}

type Created = { id: string; createdAt: Date | string };

/** `keyset` in the order in which a table's rows were created. */
export function keysetByCreation(
  query: PageQuery,
  direction: 'asc' | 'desc',
  table: Record<keyof Created, SQLWrapper>,
) {
  return keyset<Created>(query, direction, [
    [table.createdAt, 'timestamptz', (row) => row.createdAt],
    [table.id, 'uuid', (row) => row.id],
  ]);
}
