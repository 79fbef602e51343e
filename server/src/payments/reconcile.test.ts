import { DAY_MS } from '@fruit-auction/contract';
import { afterAll, describe, expect, test } from 'vitest';
import { changesOf, openPayingMarket, outstandingOf } from '../../test/paying-market';
import { reconcilePayments, WEBHOOK_OVERDUE_MS } from './reconcile';

const market = await openPayingMarket();
afterAll(market.close);
const { provider, faults } = market.sandbox;
const { deliver, reviewsOf } = market;
const admin = await market.admin();

async function after(ms) {
  market.jump(ms);
  await reconcilePayments.run(market.ctx);
}

async function started() {
  const buyer = await market.debtor();
  const { id, providerRef } = await buyer.post('/payments', { amountPaise: 5_000_00 });
  return {
    buyer,
    providerRef,
    attempt: (differing?) => provider.attempt(providerRef, differing),
    current: () => buyer.get(`/payments/${id}`),
    closeSheet: () => buyer.post(`/payments/${id}/sheet-closed`),
  };
}

const record = (review, amountPaise) =>
  admin.send('POST', `/payment-reviews/${review.id}/record`, { amountPaise });

describe('an overdue webhook', () => {
  test('puts the capture on the list; once recorded, the webhook adds nothing', async () => {
    const { buyer, attempt, current } = await started();
    const captured = attempt();
    const withheld = provider.capture(captured);
    await after(WEBHOOK_OVERDUE_MS - 1);
    expect(await reviewsOf(buyer)).toEqual([]);
    await after(1);
    await after(DAY_MS);
    const reviews = await reviewsOf(buyer);
    expect(reviews).toMatchObject([{ reason: 'webhook_missing', providerPaymentId: captured.id }]);
    expect(await current()).toMatchObject({ status: 'initiated', underReview: true });
    expect(await changesOf(buyer)).toEqual([20_705_00]);

    expect((await record(reviews[0], 4_000_00)).body.field).toBe('amountPaise');
    expect((await record(reviews[0], 5_000_00)).status).toBe(201);
    await deliver(withheld);
    expect((await record(reviews[0], 5_000_00)).body.code).toBe('already_resolved');
    expect(await changesOf(buyer)).toEqual([20_705_00, -5_000_00]);
    expect(await current()).toMatchObject({ status: 'succeeded', underReview: false });
    expect((await admin.get(`/staff-actions?subjectId=${buyer.id}`)).items).toMatchObject([
      { action: 'payment_recorded', details: { reference: captured.id } },
    ]);
  });

  test('clears the list itself when it comes after all', async () => {
    const { buyer, attempt } = await started();
    const withheld = provider.capture(attempt());
    await after(WEBHOOK_OVERDUE_MS);
    expect(await reviewsOf(buyer)).toHaveLength(1);
    await deliver(withheld);
    expect(await reviewsOf(buyer)).toEqual([]);
    expect(await outstandingOf(buyer)).toBe(15_705_00);
  });

  test('is noticed for a payment that failed days ago, even after a provider outage', async () => {
    const { buyer, attempt } = await started();
    const declined = attempt();
    await deliver(provider.decline(declined));
    await after(2 * DAY_MS);
    provider.capture(declined);
    faults.unavailable = 100;
    await after(3 * DAY_MS);
    expect(await reviewsOf(buyer)).toEqual([]);
    faults.unavailable = 0;
    await after(WEBHOOK_OVERDUE_MS);
    expect(await reviewsOf(buyer)).toHaveLength(1);
  });

  test('recorded by its id on the Record payment form, takes its waiting refund', async () => {
    const { buyer, attempt } = await started();
    const captured = attempt();
    const withheld = provider.capture(captured);
    await deliver(provider.refund(captured.id, 1_000_00).events);
    const body = { amountPaise: 5_000_00, method: 'bank', reference: captured.id };
    const enter = () => admin.send('POST', `/buyers/${buyer.id}/payments`, body);
    expect((await enter()).body.code).toBe('online_reference');
    await after(WEBHOOK_OVERDUE_MS);
    expect((await enter()).body.method).toBe('online');
    await deliver(withheld);
    expect(await changesOf(buyer)).toEqual([20_705_00, -5_000_00, 1_000_00]);
  });
});

test.each([
  ['with a capital', (id) => id.replace('p', 'P')],
  ['in capitals', (id) => id.toUpperCase()],
  ['among words', (id) => `Razorpay ID: ${id}.`],
])("a provider's id typed %s on the Record payment form credits once", async (_how, typed) => {
  const { buyer, attempt } = await started();
  const captured = attempt();
  const withheld = provider.capture(captured);
  await after(WEBHOOK_OVERDUE_MS);
  const body = { amountPaise: 5_000_00, method: 'bank', reference: typed(captured.id) };
  await admin.post(`/buyers/${buyer.id}/payments`, body);
  await deliver(withheld);
  expect(await changesOf(buyer)).toEqual([20_705_00, -5_000_00]);
});

describe('a capture that does not match', () => {
  test('in currency is refunded at the rate at which it was recorded', async () => {
    const { buyer, attempt, current } = await started();
    const captured = attempt({ currency: 'USD', amount: 60_00 });
    await deliver(provider.capture(captured));
    await deliver(provider.refund(captured.id, 20_00).events);
    await record((await reviewsOf(buyer))[0], 5_000_00);
    await deliver(provider.refund(captured.id).events);
    expect(await changesOf(buyer)).toEqual([20_705_00, -5_000_00, 1_666_67, 3_333_33]);
    expect(await current()).toMatchObject({
      status: 'refunded',
      refundedPaise: 5_000_00,
      refunds: expect.arrayContaining([expect.objectContaining({ amountPaise: 1_666_67 })]),
    });
  });

  test('in amount credits nothing until an admin records what was taken', async () => {
    const { buyer, attempt, current } = await started();
    const events = provider.capture(attempt({ amount: 2_500_00 }));
    await deliver(events);
    const reviews = await reviewsOf(buyer);
    expect(reviews).toMatchObject([
      { reason: 'amount_mismatch', capturedAmount: 2_500_00, expectedPaise: 5_000_00 },
    ]);
    expect(await changesOf(buyer)).toEqual([20_705_00]);
    await record(reviews[0], 2_500_00);
    await deliver(events);
    expect(await changesOf(buyer)).toEqual([20_705_00, -2_500_00]);
    expect((await current()).amountPaise).toBe(2_500_00);
    expect(await reviewsOf(buyer)).toEqual([]);
  });

  test('in currency can be dismissed with a reason, and stays off the list', async () => {
    const { buyer, attempt, current } = await started();
    const captured = attempt({ currency: 'USD' });
    const events = provider.capture(captured);
    await deliver(events);
    const [review] = await reviewsOf(buyer);
    expect(review.reason).toBe('currency_mismatch');
    const dismiss = (who, reason) =>
      who.send('POST', `/payment-reviews/${review.id}/dismiss`, { reason });
    expect((await dismiss(buyer, 'Mine')).status).toBe(403);
    expect((await dismiss(admin, ' ')).body.field).toBe('reason');
    await dismiss(admin, 'Refunded in dollars');
    await deliver([...events, ...provider.refund(captured.id).events]);
    await after(DAY_MS);
    expect(await reviewsOf(buyer)).toEqual([]);
    expect(await current()).toMatchObject({ status: 'failed', failure: 'not_accepted' });
    expect(await changesOf(buyer)).toEqual([20_705_00]);
  });
});

test('an untried payment expires with its sheet; an authorised one waits for days', async () => {
  const [untried, forgotten, authorised] = [await started(), await started(), await started()];
  provider.orders.delete(forgotten.providerRef);
  provider.authorise(authorised.attempt());
  await after(10 * 60_000);
  expect((await untried.current()).status).toBe('initiated');
  await after(6 * 60_000);
  expect((await untried.current()).failure).toBe('expired');
  expect((await forgotten.current()).failure).toBe('expired');
  expect((await authorised.current()).status).toBe('initiated');
  await after(4 * DAY_MS);
  expect((await authorised.current()).failure).toBe('expired');
});

test.each([
  ['nothing was tried', () => {}, { status: 'failed', failure: 'cancelled' }],
  ['it was declined', (attempt) => provider.decline(attempt()), { failure: 'declined' }],
  ['a UPI app is still open', (attempt) => attempt(), { status: 'initiated' }],
  ['it was captured', (attempt) => provider.capture(attempt()), { status: 'initiated' }],
  ['the provider is down', () => (faults.unavailable = 1), { status: 'initiated' }],
])('closing the sheet when %s credits nothing', async (_case, happen, expected) => {
  const { buyer, attempt, closeSheet } = await started();
  happen(attempt);
  expect(await closeSheet()).toMatchObject({ ...expected, underReview: false });
  expect(await changesOf(buyer)).toEqual([20_705_00]);
});
