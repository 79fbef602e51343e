import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';
import { MIGRATIONS_DIR } from '../paths';
import { BIGINT_OID, NUMERIC_OID, parseSafeNumber, type Database, type Db } from './database';
import { keepListening } from './postgres-listener';

const POOL_SIZE = 16;
const MIGRATION_LOCK = 4_000;

pg.types.setTypeParser(BIGINT_OID, parseSafeNumber);
pg.types.setTypeParser(NUMERIC_OID, parseSafeNumber);

/** Servers that start together take turns; the lock ends with the connection. */
async function migrateAlone(connectionString: string) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIR });
  } finally {
    await client.end();
  }
}

/** Drizzle never returns a connection whose `begin` failed, so each outage would shrink the pool. */
function poolHandle(pool: pg.Pool): Db {
  const handleOn = (client: pg.Pool | pg.PoolClient): Db =>
    drizzle(client, { casing: 'snake_case' });
  const handles = new WeakMap<pg.PoolClient, Db>();
  const db = handleOn(pool);
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    const handle = handles.get(client) ?? handleOn(client);
    handles.set(client, handle);
    return handle.transaction(work, config).finally(() => client.release());
  };
  return db;
}

export async function openPostgres(connectionString: string, log: Logger): Promise<Database> {
  await migrateAlone(connectionString);
  const pool = new pg.Pool({
    connectionString,
    max: POOL_SIZE,
    keepAlive: true,
    connectionTimeoutMillis: 10_000,
    // A frozen server must not hold a lot's lock for ever.
    idle_in_transaction_session_timeout: 30_000,
    // Compiling costs more than any of these short statements. The default page cost, meant for
    // spinning disks, sends a big buyer's totals through the whole table instead of their index.
    options: '-c jit=off -c random_page_cost=1.1',
  });
  // Without listeners, a dropped connection would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => {
    client.on('error', (error) => log.warn({ reason: error.message }, 'database connection lost'));
  });
  const listeners: { stop(): Promise<void> }[] = [];
  return {
    db: poolHandle(pool),
    async listen(channel, listener) {
      listeners.push(await keepListening(connectionString, channel, listener, log));
    },
    async close() {
      await Promise.all([...listeners.map((listener) => listener.stop()), pool.end()]);
    },
  };
}
