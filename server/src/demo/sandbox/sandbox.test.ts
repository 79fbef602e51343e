import Fastify from 'fastify';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { changesOf, openPayingMarket } from '../../../test/paying-market';
import { testConfig } from '../../../test/test-config';
import { openOrder } from '../../payments/razorpay';
import { mountSandbox } from './sandbox';

const market = await openPayingMarket();
afterAll(market.close);

const eventually = (read) => expect.poll(read, { timeout: 20_000 });

async function control(path, body = {}) {
  const reply = await fetch(market.sandbox.url + path, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  return reply.json();
}

async function play(scenario) {
  const buyer = await market.debtor();
  const { id, providerRef } = await buyer.post('/payments', { amountPaise: 5_000_00 });
  await control(`/orders/${providerRef}/attempts`, { scenario });
  return { buyer, providerRef, current: () => buyer.get(`/payments/${id}`) };
}

test.each([
  ['pay', { status: 'succeeded' }, [-5_000_00]],
  ['decline', { status: 'failed' }, []],
  ['repeated', { status: 'succeeded' }, [-5_000_00]],
  ['failed_then_captured', { status: 'failed' }, []],
  ['wrong_amount', { underReview: true }, []],
  ['wrong_currency', { underReview: true }, []],
  ['part_refund', { refundedPaise: 2_500_00 }, [-5_000_00, 2_500_00]],
  ['reversed_refund', { status: 'refunded' }, [-5_000_00, 5_000_00]],
])("the sheet's %s case reaches the ledger by webhook", async (scenario, payment, changes) => {
  const { buyer, current } = await play(scenario);
  await eventually(current).toMatchObject(payment);
  expect(await changesOf(buyer)).toEqual([20_705_00, ...changes]);
});

test.each(['lost', 'late', 'bad_signature'])('a %s webhook can be sent again', async (scenario) => {
  const { buyer, providerRef, current } = await play(scenario);
  expect((await current()).status).toBe('initiated');
  const again = await control(`/orders/${providerRef}/attempts`, { scenario: 'pay' });
  expect(again.error.description).toBe('This order is already paid.');
  await control(`/orders/${providerRef}/resend`);
  await eventually(() => changesOf(buyer)).toEqual([20_705_00, -5_000_00]);
});

test("mounted on a server, it is found at that server's port and checks the keys", async () => {
  const app = Fastify();
  onTestFinished(() => app.close());
  const settings = { ...testConfig.payments, timeoutMs: 30_000 };
  const { provider } = await mountSandbox(app, settings);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  expect(provider.orders.has(await openOrder(settings, 'receipt', 100_00))).toBe(true);
  expect((await fetch(url + settings.checkoutScriptUrl)).status).toBe(200);
  await expect(openOrder({ ...settings, keySecret: 'wrong' }, 'other', 100_00)).rejects.toThrow(
    'Authentication failed',
  );
});
