import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { changesOf, openPayingMarket, outstandingOf } from '../../test/paying-market';
import { audit } from '../audit/audit';
import { webhookEvent } from '../demo/sandbox/webhooks';

const market = await openPayingMarket();
afterAll(market.close);
const { provider, webhooks } = market.sandbox;
const { deliver } = market;

/** A buyer who owes ₹20,705 is in the provider's sheet with ₹5,000. */
async function paying() {
  const buyer = await market.debtor();
  const { payment, attempt } = await market.attempt(buyer, 5_000_00);
  return { buyer, payment, attempt, current: () => buyer.get(`/payments/${payment.id}`) };
}

const noticesOf = async (buyer) =>
  (await buyer.get('/notices')).items
    .filter(({ paymentId }) => paymentId)
    .map(({ kind }) => kind)
    .sort();

test('a capture credits once however often it is sent, and frees credit at once', async () => {
  const { buyer, attempt, current } = await paying();
  const { availablePaise } = await buyer.get('/me/credit');
  const events = provider.capture(attempt);
  await deliver([...events, ...events]);
  expect(await changesOf(buyer)).toEqual([20_705_00, -5_000_00]);
  expect(await outstandingOf(buyer)).toBe(15_705_00);
  expect((await buyer.get('/me/credit')).availablePaise).toBe(availablePaise + 5_000_00);
  expect(await current()).toMatchObject({
    status: 'succeeded',
    reference: attempt.id,
    instrument: 'upi',
    settled: [{ purchaseId: buyer.purchaseId, amountPaise: 5_000_00 }],
  });
  expect(await noticesOf(buyer)).toEqual(['payment_succeeded']);
});

test('an authorisation credits nothing', async () => {
  const { buyer, attempt, current } = await paying();
  await deliver(provider.authorise(attempt));
  expect((await current()).status).toBe('initiated');
  expect(await changesOf(buyer)).toEqual([20_705_00]);
});

test('a decline leaves the ledger alone, and a later capture still credits', async () => {
  const { buyer, attempt, current } = await paying();
  await deliver(provider.decline(attempt));
  expect(await current()).toMatchObject({
    status: 'failed',
    failure: 'declined',
    failureDetail: 'The bank declined the payment.',
  });
  expect(await changesOf(buyer)).toEqual([20_705_00]);
  await deliver(provider.capture(attempt));
  expect(await current()).toMatchObject({ status: 'succeeded', failure: null });
  expect(await outstandingOf(buyer)).toBe(15_705_00);
  expect(await noticesOf(buyer)).toEqual(['payment_failed', 'payment_succeeded']);
});

test('cancelled may become succeeded, and succeeded never failed', async () => {
  const { buyer, payment, attempt, current } = await paying();
  const cancel = () => buyer.post(`/payments/${payment.id}/cancel`);
  const declined = provider.decline(attempt);
  expect(await cancel()).toMatchObject({ status: 'failed', failure: 'cancelled' });
  await deliver([...provider.capture(attempt), ...declined]);
  await cancel();
  expect((await current()).status).toBe('succeeded');
  expect(await outstandingOf(buyer)).toBe(15_705_00);
});

test('a payment that lands after the balance has fallen is credited past zero', async () => {
  const { buyer, attempt } = await paying();
  await market.pay(buyer, 20_705_00);
  await deliver(provider.capture(attempt));
  expect(await outstandingOf(buyer)).toBe(-5_000_00);
});

test('a second capture on one order is credited as a payment of its own', async () => {
  const { buyer, payment, attempt } = await paying();
  const second = provider.attempt(payment.providerRef);
  await deliver([...provider.capture(attempt), ...provider.capture(second)]);
  await deliver(provider.refund(second.id, 1_000_00).events);
  expect(await changesOf(buyer)).toEqual([20_705_00, -5_000_00, -5_000_00, 1_000_00]);
  expect((await buyer.get(`/payments/${payment.id}`)).refundedPaise).toBe(0);
});

test('a wrong or missing signature is refused and changes nothing', async () => {
  const { buyer, attempt } = await paying();
  const [, captured] = provider.capture(attempt);
  expect(await webhooks.send(captured, 'another secret')).toBe(400);
  for (const headers of [{}, { 'x-razorpay-signature': 'é'.repeat(64) }]) {
    const body = JSON.parse(captured.body);
    const reply = await market.anonymous.send('POST', '/webhooks/razorpay', body, headers);
    expect(reply.body.code).toBe('bad_signature');
  }
  expect(await changesOf(buyer)).toEqual([20_705_00]);
});

test('the signature covers the bytes as sent, whatever their spacing', async () => {
  const { buyer, attempt } = await paying();
  const [, captured] = provider.capture(attempt);
  await deliver([{ ...captured, body: JSON.stringify(JSON.parse(captured.body), null, 2) }]);
  expect(await outstandingOf(buyer)).toBe(15_705_00);
});

test('signed events that are not ours get a 2xx, and unreadable ones a 400', async () => {
  const order = provider.createOrder({ amount: 500_00, currency: 'INR', receipt: 'another shop' });
  const stranger = provider.attempt(order.id);
  await deliver([
    ...provider.decline(stranger),
    ...provider.capture(stranger),
    ...provider.refund(stranger.id).events,
    webhookEvent('payment.captured', { payment: { ...stranger, order_id: null } }),
    webhookEvent('settlement.processed', { settlement: {} }),
  ]);
  expect(await webhooks.send(webhookEvent('payment.captured', {}))).toBe(400);
  expect(await webhooks.send({ id: 'x', name: 'x', body: '{' })).toBe(400);
});

test('only a processed refund debits: in part, then in full', async () => {
  const { buyer, attempt, current } = await paying();
  await deliver(provider.capture(attempt));
  await deliver(provider.refund(attempt.id, 3_000_00, 'failed').events);
  const { refund, events } = provider.refund(attempt.id, 2_000_00);
  await deliver(events.slice(0, 1));
  expect(await outstandingOf(buyer)).toBe(15_705_00);

  await deliver([...events, ...events]);
  expect(await current()).toMatchObject({
    status: 'succeeded',
    refundedPaise: 2_000_00,
    refunds: [{ reference: refund.id, amountPaise: 2_000_00 }],
  });
  await deliver(provider.refund(attempt.id).events);
  expect(await current()).toMatchObject({ status: 'refunded', settled: [] });
  expect(await changesOf(buyer)).toEqual([20_705_00, -5_000_00, 2_000_00, 3_000_00]);
  expect((await buyer.get('/ledger')).items[0].kind).toBe('adjustment');
});

test('any order and repetition of events ends with the same ledger', async () => {
  const indexes = [0, 1, 2, 3, 4, 5, 6, 7];
  const twiceShuffled = fc.shuffledSubarray([...indexes, ...indexes], { minLength: 16 });
  await fc.assert(
    fc.asyncProperty(twiceShuffled, async (order) => {
      const { buyer, attempt, current } = await paying();
      const events = [
        ...provider.decline(attempt),
        ...provider.capture(attempt),
        ...provider.refund(attempt.id, 1_000_00).events,
        ...provider.refund(attempt.id, 1_500_00).events,
      ];
      await deliver(order.map((index) => events[index]));
      expect(await changesOf(buyer)).toHaveLength(4);
      expect(await outstandingOf(buyer)).toBe(18_205_00);
      expect(await current()).toMatchObject({ status: 'succeeded', refundedPaise: 2_500_00 });
    }),
    { seed: 7, numRuns: 10, examples: [[indexes.toReversed()]] },
  );
  expect(await audit(market.ctx)).toEqual([]);
});
