import { existsSync } from 'node:fs';
import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { z } from 'zod';
import { audit } from '../audit/audit';
import {
  databaseAddress,
  folder,
  photoDirOf,
  readEnvironment,
  sharedSettings,
} from '../config/environment';
import { StartupError } from '../config/startup-error';
import type { Database } from '../db/database';
import { lots } from '../db/schema/catalogue';
import { deployment } from '../db/schema/deployment';
import { ledgerEntries } from '../db/schema/ledger';
import { lockFolder } from './folder-lock';
import { embeddedFolder, openEmbeddedDatabase, refuseDatabase } from './open-database';

const auditEnv = z.object({
  DATA_DIR: sharedSettings.DATA_DIR,
  PHOTO_DIR: folder.optional(),
  DATABASE_URL: databaseAddress.optional(),
});

type Subject = Pick<Database, 'db' | 'close'>;

/** Runs no migration, so a standby can be audited and a wrong address is left as it was. */
async function openAsItIs(url: string): Promise<Subject> {
  const client = new pg.Client(url);
  await client.connect().catch(refuseDatabase);
  const db = drizzle(client, { casing: 'snake_case' });
  await db.$count(deployment).catch(refuseDatabase);
  return { db, close: () => client.end() };
}

async function openDemoFolder(dataDir: string): Promise<Subject> {
  if (!existsSync(embeddedFolder(dataDir))) {
    throw new StartupError(`No demo data is in ${dataDir}. Set DATABASE_URL or DATA_DIR.`);
  }
  const unlock = await lockFolder(dataDir);
  const { db, close } = await openEmbeddedDatabase(dataDir);
  return { db, close: () => close().then(unlock) };
}

export async function runAudit() {
  const [settings] = readEnvironment(process.env, [auditEnv]);
  const { db, close } = await (settings.DATABASE_URL
    ? openAsItIs(settings.DATABASE_URL)
    : openDemoFolder(settings.DATA_DIR));
  const findings = await audit({ db, config: { photoDir: photoDirOf(settings) } });
  const scope = `${await db.$count(lots)} lots and ${await db.$count(ledgerEntries)} ledger entries`;
  await close();

  for (const { rule, ids } of findings) console.log([`Broken: ${rule}`, ...ids].join('\n  '));
  console.log(`The audit ${findings.length > 0 ? 'failed' : 'passed'}, over ${scope}.`);
  process.exitCode = findings.length > 0 ? 1 : 0;
}
