import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';
import { openMarket } from '../../test/market';

const SCRIPT = 'entry-0123456789abcdef0123456789abcdef.js';
const webDir = mkdtempSync(join(tmpdir(), 'fruit-auction-web-'));
for (const [name, text] of [
  ['index.html', '<p>app</p>'],
  [SCRIPT, 'start()'],
]) {
  writeFileSync(join(webDir, name), text);
  writeFileSync(join(webDir, `${name}.br`), brotliCompressSync(text));
}
const market = await openMarket({ config: { webDir } });
afterAll(async () => {
  await market.close();
  rmSync(webDir, { recursive: true });
});

const get = (path, headers = {}) =>
  fetch(market.url + path, { headers: { 'accept-encoding': 'br', ...headers } });

test('a hashed file is sent compressed and cached for good', async () => {
  const reply = await get(`/${SCRIPT}`);
  expect(Object.fromEntries(reply.headers)).toMatchObject({
    'content-encoding': 'br',
    'content-type': expect.stringContaining('javascript'),
    'cache-control': 'public, max-age=31536000, immutable',
    vary: expect.stringContaining('accept-encoding'),
  });
  expect(await reply.text()).toBe('start()');
});

test('a client without Brotli gets the plain file', async () => {
  const reply = await get(`/${SCRIPT}`, { 'accept-encoding': 'identity' });
  expect(reply.headers.get('content-encoding')).toBeNull();
  expect(await reply.text()).toBe('start()');
});

test.each(['/', '/lot/42'])('%s is the app, checked afresh on every visit', async (path) => {
  const reply = await get(path, { accept: 'text/html' });
  expect([reply.status, reply.headers.get('cache-control')]).toEqual([200, 'public, no-cache']);
  expect(await reply.text()).toBe('<p>app</p>');
});

test('a missing script or API route is a 404, never the app', async () => {
  expect((await get('/entry-gone.js')).status).toBe(404);
  expect((await get('/api/v1/nothing', { accept: 'text/html' })).status).toBe(404);
});
