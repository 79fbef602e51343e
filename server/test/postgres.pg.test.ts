import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { startPostgres } from './postgres';

async function query(url, text) {
  const client = new pg.Client(url);
  await client.connect();
  return (await client.query(text).finally(() => client.end())).rows;
}

test('a durable cluster keeps a commit across a crash', async () => {
  const postgres = await startPostgres({ durable: true });
  onTestFinished(() => postgres.stop());
  const url = await postgres.createDatabase();
  await query(url, 'CREATE TABLE crates AS SELECT 50 AS count');

  await postgres.restart({ crash: true });

  expect(await query(url, `SELECT count, current_setting('fsync') AS fsync FROM crates`)).toEqual([
    { count: 50, fsync: 'on' },
  ]);
});
