import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import { jsonRows, type Db } from './database';

/** Rows as a relation, sent as one JSON parameter. Its columns are the first row's fields. */
export function recordset<Table extends PgTable>(
  table: Table,
  fields: string[],
  rows: readonly object[],
): SQL {
  const columns = getTableColumns<PgTable>(table);
  const definitions = fields.map((field) => `"${field}" ${columns[field]?.getSQLType()}`);
  return sql`json_to_recordset(${jsonRows(rows)}) as given(${sql.raw(definitions.join(', '))})`;
}

/** An insert whose text does not grow with its rows. Every row must have the same fields. */
export function insertQuery<Table extends PgTable>(
  table: Table,
  rows: readonly Table['$inferInsert'][],
): SQL {
  const fields = Object.keys(rows[0] ?? {});
  const names = sql.raw(fields.map((field) => `"${toSnakeCase(field)}"`).join(', '));
  return sql`insert into ${table} (${names}) select * from ${recordset(table, fields, rows)}`;
}

/** Inserts any number of rows, none included, where the query builder would hit its limits. */
export async function insertRows<Table extends PgTable>(
  db: Db,
  table: Table,
  rows: readonly Table['$inferInsert'][],
) {
  if (rows.length > 0) await db.execute(insertQuery(table, rows));
}
