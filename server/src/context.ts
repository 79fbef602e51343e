import type { Role } from '@fruit-auction/contract';
import type { Logger } from 'pino';
import type { Clock } from './clock';
import type { Config } from './config/config';
import type { Db } from './db/database';

/** What every service takes first. */
export interface Context {
  db: Db;
  clock: Clock;
  config: Config;
  log: Logger;
}

/** The signed-in user, as the database has them now. */
export interface Actor {
  id: string;
  role: Role;
  mandiId: string | null;
}

/** Runs `work` with a context whose `db` is a transaction. Name that context `tx`. */
export function inTransaction<Result>(ctx: Context, work: (tx: Context) => Promise<Result>) {
  return ctx.db.transaction((db) => work({ ...ctx, db }));
}
