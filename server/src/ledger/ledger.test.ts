import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { afterAll, describe, expect, test } from 'vitest';
import { changesOf, openPayingMarket, outstandingOf } from '../../test/paying-market';

const market = await openPayingMarket();
afterAll(market.close);
const admin = await market.admin();

const record = (buyer, body, headers?) =>
  admin.send('POST', `/buyers/${buyer.id}/payments`, { method: 'cash', ...body }, headers);
const adjust = (buyer, body, headers?) =>
  admin.send('POST', `/buyers/${buyer.id}/adjustments`, body, headers);
const shortWeight = { side: 'credit', amountPaise: 205_00, reason: 'Short weight' };

test('an empty ledger has a balance of zero, with or without a profile', async () => {
  const empty = { items: [], nextCursor: null, outstandingPaise: 0 };
  const buyer = await market.buyer({ creditLimitPaise: 20_000_00 });
  expect(await buyer.get('/ledger')).toEqual({ ...empty, creditLimitPaise: 20_000_00 });
  expect(await (await market.newcomer()).get('/ledger')).toEqual({ ...empty, creditLimitPaise: 0 });
});

test('entries come newest first with a running balance, links and a filter', async () => {
  const buyer = await market.debtor();
  const payment = await market.pay(buyer, 5_000_00);
  await market.refund(payment, 1_000_00);
  await adjust(buyer, shortWeight);
  expect((await buyer.get('/ledger')).items).toMatchObject([
    { kind: 'adjustment', balancePaise: 16_500_00, reason: 'Short weight', authorName: null },
    { kind: 'adjustment', balancePaise: 16_705_00, paymentId: payment.id },
    { kind: 'payment', balancePaise: 15_705_00, paymentId: payment.id, method: 'online' },
    { kind: 'purchase', purchaseId: buyer.purchaseId, lotTitle: 'Royal Delicious Apple' },
  ]);
  expect(await buyer.get('/ledger?kind=payment')).toMatchObject({
    items: [{ reference: payment.reference }],
    outstandingPaise: 16_500_00,
  });
  const first = await buyer.get('/ledger?limit=3');
  await market.pay(buyer, 100_00);
  const rest = await buyer.get(`/ledger?limit=3&cursor=${first.nextCursor}`);
  expect(rest).toMatchObject({ items: [{ kind: 'purchase' }], nextCursor: null });
});

test('the database refuses to change or delete an entry', async () => {
  await market.debtor();
  for (const statement of [
    sql`update ledger_entries set reason = 'edited'`,
    sql`delete from ledger_entries`,
  ]) {
    await expect(market.ctx.db.execute(statement)).rejects.toMatchObject({
      cause: { message: 'ledger_entries is append-only' },
    });
  }
});

test("only admins read or write a buyer's ledger, and only a buyer has one", async () => {
  const buyer = await market.debtor();
  for (const outsider of [buyer, await market.operator()]) {
    const replies = await Promise.all([
      outsider.send('GET', `/buyers/${buyer.id}/ledger`),
      outsider.send('POST', `/buyers/${buyer.id}/adjustments`, shortWeight),
      outsider.send('POST', `/buyers/${buyer.id}/payments`, { amountPaise: 1, method: 'cash' }),
      outsider.send('GET', '/payment-reviews'),
    ]);
    expect(replies.map(({ status }) => status)).toEqual([403, 403, 403, 403]);
  }
  expect((await admin.send('GET', `/buyers/${admin.id}/ledger`)).status).toBe(404);
  expect((await adjust(admin, shortWeight)).status).toBe(404);
  expect((await record({ id: randomUUID() }, { amountPaise: 100_00 })).status).toBe(404);
});

describe('an admin', () => {
  test('records a payment once for its key, with a notice and who did it', async () => {
    const buyer = await market.debtor();
    const key = { 'idempotency-key': randomUUID() };
    const body = { amountPaise: 25_000_00, method: 'bank', reference: ' N0061  27 ' };
    const { body: payment } = await record(buyer, body, key);
    expect((await record(buyer, body, key)).body).toEqual(payment);
    expect(payment).toMatchObject({ status: 'succeeded', method: 'bank', reference: 'N0061 27' });
    expect(await outstandingOf(buyer)).toBe(-4_295_00);
    expect((await admin.get(`/buyers/${buyer.id}/ledger`)).items[0].authorName).toBe(admin.name);
    expect((await admin.get(`/staff-actions?subjectId=${buyer.id}`)).items).toMatchObject([
      { action: 'payment_recorded', details: { amountPaise: 25_000_00 } },
    ]);
    expect((await buyer.get('/notices')).items).toContainEqual(
      expect.objectContaining({ kind: 'payment_succeeded', paymentId: payment.id }),
    );
  });

  test('is warned of a repeated reference however it is typed, and may go on', async () => {
    const [first, second] = [await market.buyer({ businessName: 'Asha' }), await market.buyer()];
    await record(first, { amountPaise: 700_00, reference: 'UTR 1234-56' });
    for (const reference of ['utr123456', 'UTR/१२३४५६']) {
      expect(await record(second, { amountPaise: 900_00, reference })).toMatchObject({
        status: 409,
        body: { code: 'repeated_reference', earlierPaise: 700_00, buyerName: 'Asha' },
      });
    }
    await record(second, { amountPaise: 900_00, reference: 'utr123456', allowRepeat: true });
    await record(second, { amountPaise: 1_00, reference: '' });
    await record(second, { amountPaise: 2_00, reference: ' ' });
    expect(await changesOf(second)).toEqual([-900_00, -1_00, -2_00]);
  });

  test('adjusts either way, once for each key, and never without a reason', async () => {
    const buyer = await market.debtor();
    const key = { 'idempotency-key': randomUUID() };
    await adjust(buyer, shortWeight, key);
    await adjust(buyer, shortWeight, key);
    await adjust(buyer, { side: 'debit', amountPaise: 50_00, reason: 'Mistaken payment' });
    expect((await adjust(buyer, { ...shortWeight, reason: '  ' })).body.field).toBe('reason');
    expect((await record(buyer, { amountPaise: 1, method: 'online' })).body.field).toBe('method');
    expect(await changesOf(buyer)).toEqual([20_705_00, -205_00, 50_00]);
    const { items } = await admin.get(`/staff-actions?subjectId=${buyer.id}`);
    expect(items.map(({ action }) => action)).toEqual(['adjustment_posted', 'adjustment_posted']);
  });
});
