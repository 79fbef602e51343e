import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { startCommand, tempFolder } from '../../test/command';
import { openMarket } from '../../test/market';
import { createDatabase } from '../../test/postgres';

const auditWith = (env) => startCommand(['audit'], env).finished;

test('a sound market passes, and a damaged one fails with the row at fault', async () => {
  const market = await openMarket();
  onTestFinished(market.close);
  const env = { DATABASE_URL: market.databaseUrl, PHOTO_DIR: market.ctx.config.photoDir };
  await market.sell(await market.buyer(), 410_00);
  expect(await auditWith(env)).toEqual({
    exitCode: 0,
    output: 'The audit passed, over 1 lots and 1 ledger entries.\n',
  });

  const { rows } = await market.ctx.db.execute(sql`select id from lot_images`);
  expect(await auditWith({ ...env, PHOTO_DIR: tempFolder() })).toEqual({
    exitCode: 1,
    output: expect.stringContaining(`Broken: a photo's files exist\n  ${rows[0].id}\n`),
  });
});

test('an empty database or folder is no pass', async () => {
  const DATABASE_URL = await createDatabase(process.env.TEST_DATABASE_URL);
  expect(await auditWith({ DATABASE_URL })).toEqual({
    exitCode: 1,
    output: expect.stringContaining('The database at DATABASE_URL cannot be used'),
  });
  expect(await auditWith({ DATA_DIR: tempFolder() })).toEqual({
    exitCode: 1,
    output: expect.stringContaining('No demo data is in'),
  });
});
