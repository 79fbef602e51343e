import { sql, type SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import { uuidArray, type Db } from './database';

const dialect = new PgDialect({ casing: 'snake_case' });
const namesByText = new Map<string, string>();

/**
 * Like `queryRows`, but each connection parses and plans the statement once. For the path of a
 * bid, and only for SQL whose text never varies.
 */
export async function queryPrepared<Row>(db: Db, statement: SQL): Promise<Row[]> {
  const query = dialect.sqlToQuery(statement);
  const name = namesByText.get(query.sql) ?? `prepared_${namesByText.size}`;
  namesByText.set(query.sql, name);
  const result = await db._.session.prepareQuery(query, undefined, name, false).execute();
  return (result as { rows: Row[] }).rows;
}

/** `uuidArray` for prepared statements. A planner that can see its length plans every call anew. */
export function hiddenUuidArray(ids: Iterable<string>): SQL {
  return sql`(select ${uuidArray(ids)})::uuid[]`;
}
