import { startPostgres } from './postgres';

/** Vitest's global set-up: one cluster for the run, in which each test market makes a database. */
export default async function setup() {
  const postgres = await startPostgres();
  process.env.TEST_DATABASE_URL = postgres.url;
  return () => postgres.stop();
}
