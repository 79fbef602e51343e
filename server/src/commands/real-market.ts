import { databaseClock } from '../clock';
import { createLogger } from '../config/logger';
import { readRealSettings } from '../config/real-config';
import type { Context } from '../context';
import { openServerDatabase } from './open-database';

/** Validates the settings and opens the real market's database, migrating it if need be. */
export async function openRealMarket() {
  const settings = readRealSettings(process.env);
  const log = createLogger(settings.LOG_LEVEL);
  const database = await openServerDatabase(settings.DATABASE_URL, 'real', log);
  const clock = await databaseClock(database.db);
  const ctx: Context = { db: database.db, clock, config: settings.config, log };
  return { ctx, database, settings };
}
