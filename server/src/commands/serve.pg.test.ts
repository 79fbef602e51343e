import { once } from 'node:events';
import { request } from 'node:http';
import { expect, test } from 'vitest';
import { apiClient } from '../../test/client';
import { startCommand, tempFolder } from '../../test/command';
import { createDatabase } from '../../test/postgres';
import { REAL_SETTINGS } from '../../test/real-settings';
import { createLogger } from '../config/logger';
import { openServerDatabase } from './open-database';

async function emptyMarket() {
  const DATABASE_URL = await createDatabase(process.env.TEST_DATABASE_URL);
  return { ...REAL_SETTINGS, DATABASE_URL, DATA_DIR: tempFolder(), PORT: '0' };
}

test('an unreachable database is named, without its password', async () => {
  const { exitCode, output } = await startCommand(['serve'], REAL_SETTINGS).finished;
  expect(exitCode).toBe(1);
  expect(output).toContain('The database at DATABASE_URL cannot be used: connect ECONNREFUSED');
  expect(output).not.toContain('database-password');
});

test('the demo refuses a real database', async () => {
  const env = await emptyMarket();
  expect(await startCommand(['create-admin', '098765-43210'], env).finished).toEqual({
    exitCode: 0,
    output: expect.stringContaining('+919876543210 is now an admin'),
  });
  expect(await startCommand(['demo'], env).finished).toEqual({
    exitCode: 1,
    output: expect.stringContaining('This database holds a real market'),
  });
});

test('real mode refuses a demo database', async () => {
  const env = await emptyMarket();
  await (await openServerDatabase(env.DATABASE_URL, 'demo', createLogger('silent'))).close();
  expect(await startCommand(['serve'], env).finished).toEqual({
    exitCode: 1,
    output: expect.stringContaining('This database holds demo data'),
  });
});

test('two servers start together on an empty database', async () => {
  const env = await emptyMarket();
  const urls = await Promise.all([1, 2].map(() => startCommand(['serve'], env).url()));
  for (const url of urls) {
    expect(await apiClient(url).get('/info')).toMatchObject({ mode: 'real', demoAccounts: [] });
  }
});

test('on SIGTERM a request under way is answered, and the log is JSON to the end', async () => {
  const server = startCommand(['serve'], await emptyMarket());
  const slow = request(`${await server.url()}/api/v1/auth/refresh`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
  });
  slow.write('{"refreshToken":');
  await server.printed(/auth\/refresh/);

  const stopped = server.stop();
  await server.printed(/stopping/);
  const [reply] = await once(slow.end('"unknown"}'), 'response');

  expect(reply.resume().statusCode).toBe(401);
  const { exitCode, output } = await stopped;
  expect(exitCode).toBe(0);
  const lines = output.trim().split('\n');
  expect(lines.map((line) => JSON.parse(line).msg).at(-1)).toBe('stopped');
});
