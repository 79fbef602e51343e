import { minimumBidPaise } from '@fruit-auction/contract';
import { expect, test } from 'vitest';
import { startCommand, tempFolder } from '../server/test/command';
import { signInAs } from '../server/test/sign-in-as';

test('the demo outlives kills, keeps its data, and guards its folder and port', async () => {
  const env = { DATA_DIR: tempFolder(), PORT: '0', LOT_SECONDS: '600' };

  const cutShort = startCommand(['demo'], env);
  await cutShort.printed(/30%/);
  await cutShort.stop('SIGKILL');

  const first = startCommand(['demo'], env);
  const url = await first.url();
  const buyer = await signInAs(url, 'buyer1@example.com');
  const liveSessions = async () => (await buyer.get('/sessions?status=live')).items;
  await expect.poll(liveSessions).not.toEqual([]);
  const { items } = await buyer.get(`/sessions/${(await liveSessions())[0].id}/lots`);
  const lot = items.find(({ status }) => status === 'live');
  const pricePerCratePaise = 2 * minimumBidPaise(lot);

  expect(await startCommand(['demo'], env).finished).toEqual({
    exitCode: 1,
    output: expect.stringContaining(`Another process is using ${env.DATA_DIR}`),
  });
  const samePort = { DATA_DIR: tempFolder(), PORT: new URL(url).port };
  expect(await startCommand(['demo'], samePort).finished).toEqual({
    exitCode: 1,
    output: expect.stringContaining(`Port ${samePort.PORT} on 127.0.0.1 is in use`),
  });

  const ledger = await buyer.get('/ledger');
  await buyer.post(`/lots/${lot.id}/bids`, { pricePerCratePaise });
  await first.stop('SIGKILL');

  const second = startCommand(['demo'], { ...env, PORT: samePort.PORT, DEMO_ACTIVITY: 'off' });
  await second.url();
  expect(second.output()).not.toContain('first start only');
  expect(await buyer.get(`/lots/${lot.id}`)).toMatchObject({ status: 'live', pricePerCratePaise });
  expect(await buyer.get('/ledger')).toEqual(ledger);
  expect((await second.stop('SIGINT')).exitCode).toBe(0);
  expect(await startCommand(['audit'], env).finished).toEqual({
    exitCode: 0,
    output: expect.stringContaining('The audit passed'),
  });
}, 600_000);
