import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { changesOf, openPayingMarket, outstandingOf } from '../../test/paying-market';
import { audit } from '../audit/audit';
import { reconcilePayments, WEBHOOK_OVERDUE_MS } from './reconcile';

const market = await openPayingMarket();
afterAll(market.close);
const { provider } = market.sandbox;
const admin = await market.admin();

const times = (count, act) => Promise.all(Array.from({ length: count }, (_, index) => act(index)));
const allAtOnce = (events, copies) =>
  times(copies, () => Promise.all(events.map((event) => market.deliver([event]))));

test('twenty copies of a capture at once credit once', async () => {
  const buyer = await market.debtor();
  const { attempt } = await market.attempt(buyer, 5_000_00);
  await allAtOnce(provider.capture(attempt).slice(1), 10);
  expect(await changesOf(buyer)).toEqual([20_705_00, -5_000_00]);
});

test('declines, captures, refunds and a sale racing for one buyer all land once', async () => {
  const buyer = await market.debtor();
  const events = await times(3, async () => {
    const { attempt } = await market.attempt(buyer, 5_000_00);
    return [
      ...provider.decline(attempt),
      ...provider.capture(attempt).slice(1),
      provider.refund(attempt.id, 1_000_00).events[1],
    ];
  });
  await Promise.all([allAtOnce(events.flat().reverse(), 2), market.sell(buyer)]);
  expect(await changesOf(buyer)).toHaveLength(8);
  expect(await outstandingOf(buyer)).toBe(2 * 20_705_00 - 3 * 4_000_00);
  expect(await audit(market.ctx)).toEqual([]);
});

test('one request sent ten times at once is one payment with one order', async () => {
  const buyer = await market.debtor();
  const key = { 'idempotency-key': randomUUID() };
  const replies = await times(10, () => buyer.post('/payments', { amountPaise: 500_00 }, key));
  const [order] = provider.ordersWith(replies[0].id);
  expect(new Set(replies.map(({ providerRef }) => providerRef))).toEqual(new Set([order.id]));
  expect((await buyer.get('/payments')).items).toMatchObject([{ status: 'initiated' }]);
});

test('admins recording a capture as its late webhook arrives credit once', async () => {
  const buyer = await market.debtor();
  const { attempt } = await market.attempt(buyer, 5_000_00);
  const withheld = provider.capture(attempt);
  market.jump(WEBHOOK_OVERDUE_MS);
  await times(3, () => reconcilePayments.run(market.ctx));
  const [review] = await market.reviewsOf(buyer);
  const record = () =>
    admin.send('POST', `/payment-reviews/${review.id}/record`, { amountPaise: 5_000_00 });
  const [replies] = await Promise.all([times(4, record), allAtOnce(withheld, 2)]);
  expect(replies.filter(({ status }) => status !== 409 && status !== 201)).toEqual([]);
  expect(await changesOf(buyer)).toEqual([20_705_00, -5_000_00]);
});

test('one slip entered for several buyers at once is recorded once', async () => {
  const buyers = await times(6, () => market.buyer());
  const slip = { amountPaise: 900_00, method: 'bank', reference: 'UTR 5521' };
  const replies = await times(6, (index) =>
    admin.send('POST', `/buyers/${buyers[index].id}/payments`, slip),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409, 409, 409]);
});
