import { DAY_MS, minimumBidPaise } from '@fruit-auction/contract';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { signInAs } from '../../test/sign-in-as';
import { openMarket } from '../../test/market';
import { audit } from '../audit/audit';
import { queryRows } from '../db/database';
import { readOutstandingPaise } from '../ledger/balance';
import { RESTS_AFTER_MS, demoActivity } from './activity';
import { RIVAL_PAYS_AT_PAISE } from './back-office';
import { HOME_MANDI, RIVALS } from './cast';
import { MOST_INCREMENTS } from './rivals';
import { seedDemo } from './seed';
import { FRUITS } from './stock';
import { lanAddress } from './terminal';

// The tests share one seeded market, whose clock moves on from each to the next.
const market = await openMarket({ config: { lotSeconds: 40, extensionSeconds: 5 } });
afterAll(market.close);
let jobs;
beforeAll(async () => {
  await seedDemo(market.ctx, () => {});
  jobs = await demoActivity(market.ctx, market.bidQueue, market.app.server);
}, 600_000);

const rows = (query) => queryRows(market.ctx.db, query);
const signIn = (name) => signInAs(market.url, `${name}@example.com`);
const liveLots = () =>
  rows(sql`select id, mandi_id from lots where status = 'live' order by ends_at desc`);

async function simulate(seconds, { isVisited = true } = {}) {
  if (isVisited) await fetch(`${market.url}/api/v1/info`);
  for (let passed = 0; passed < seconds; passed += 2) {
    await market.advance(2000);
    for (const job of jobs) await job.run(market.ctx);
  }
}

test('the history spans the mandis, fruits, grades and sizes', async () => {
  const [sold] = await rows(sql`
    select count(distinct mandi_id) as mandis, count(distinct fruit) as fruits,
      count(distinct grade) as grades, count(distinct size) as sizes,
      extract(day from max(closed_at) - min(closed_at)) > 57 as "isTwoMonths"
    from lots where status = 'sold'`);
  expect(sold).toEqual({ mandis: 7, fruits: 7, grades: 3, sizes: 4, isTwoMonths: true });
});

test("a demo buyer's ledger is their purchases less their payments, with room to bid", async () => {
  for (const name of ['buyer1', 'buyer2']) {
    const buyer = await signIn(name);
    const [{ bought, paid }] = await rows(sql`select
      (select sum(total_paise) from purchases where buyer_id = ${buyer.id}) as bought,
      (select sum(amount_paise) from payments where buyer_id = ${buyer.id}) as paid`);
    const { outstandingPaise, creditLimitPaise } = await buyer.get('/ledger');
    expect(paid).toBeGreaterThan(0);
    expect(outstandingPaise).toBe(bought - paid);
    expect(outstandingPaise).toBeGreaterThan(0);
    expect(creditLimitPaise - outstandingPaise).toBeGreaterThan(5_00_000_00);
  }
});

test.each(FRUITS)('%s has a price for every grade over 7, 30 and 90 days', async (fruit) => {
  const buyer = await signIn('buyer1');
  for (const days of [7, 30, 90]) {
    const { grades } = await buyer.get(`/explore/prices?fruit=${fruit}&days=${days}`);
    const [a, b, c] = grades.map(({ price }) => price.paisePerKg);
    expect(a > b && b > c && c > 15_00 && a < 200_00).toBe(true);
  }
});

test('every kind of lot has a price standing, and every grade sold on most days', async () => {
  const recent = sql`from lots where status = 'sold'
    and closed_at > ${market.ctx.clock.now().toISOString()}::timestamptz - interval '29 days'`;
  const kinds = await rows(sql`select count(*) as n ${recent} group by fruit, grade, size`);
  const days = await rows(
    sql`select count(distinct closed_at) as n ${recent} group by fruit, grade`,
  );
  expect(kinds.filter(({ n }) => n >= 3)).toHaveLength(7 * 3 * 4);
  expect(days.filter(({ n }) => n >= 25)).toHaveLength(7 * 3);
});

test('lots are live at once, with photos, and soon in every mandi', async () => {
  await simulate(2);
  const [{ id }] = await liveLots();
  const { images, grade } = await (await signIn('buyer1')).get(`/lots/${id}`);
  expect(grade).toBe('A');
  const replies = await Promise.all(images.map((image) => fetch(market.url + image.thumbnailUrl)));
  expect(replies.map((reply) => reply.status)).toEqual([200, 200, 200]);

  await simulate(24);
  expect(new Set((await liveLots()).map((lot) => lot.mandi_id)).size).toBe(7);
});

test('the operator is left sales to dispatch', async () => {
  const waiting = await rows(sql`
    select id from purchases where dispatch = 'awaiting' and mandi_id = ${HOME_MANDI.id}`);
  expect(waiting.length).toBeGreaterThan(5);
});

test('rivals answer a low bid, and give up at a price that a person can pay', async () => {
  const buyer = await signIn('buyer1');
  const [{ id }] = await liveLots();
  let lot = await buyer.get(`/lots/${id}`);
  while (lot.status === 'live') {
    if (lot.myBidderNo === null || lot.highBidderNo !== lot.myBidderNo) {
      await buyer.post(`/lots/${id}/bids`, { pricePerCratePaise: minimumBidPaise(lot) });
    }
    await simulate(2);
    lot = await buyer.get(`/lots/${id}`);
  }
  expect(lot.bidCount).toBeGreaterThan(2);
  expect((await buyer.get('/purchases')).items[0].lotId).toBe(id);
  const increments = (lot.pricePerCratePaise - lot.startPricePaise) / lot.minIncrementPaise;
  expect(increments).toBeLessThanOrEqual(MOST_INCREMENTS + 1);
});

test("a person's lots are neither started nor bid on, even in a simulated session", async () => {
  const [{ id: sessionId }] = await rows(
    sql`select id from sessions where status = 'live' and mandi_id = ${HOME_MANDI.id}`,
  );
  const draft = await market.lot({ sessionId });
  const started = await market.liveLot({ sessionId });
  await simulate(42);
  market.jump(3 * DAY_MS);
  await simulate(6);

  const operator = await signIn('operator');
  expect((await operator.get(`/lots/${draft.id}`)).status).toBe('draft');
  expect((await operator.get(`/lots/${started.id}`)).status).toBe('unsold');
});

test('after weeks switched off, fresh sessions go live', async () => {
  market.jump(20 * DAY_MS);
  await simulate(2);
  const ages = await rows(sql`
    select extract(epoch from ${market.ctx.clock.now().toISOString()}::timestamptz - starts_at) as seconds
    from lots join sessions on sessions.id = session_id where lots.status = 'live'`);
  expect(ages).toEqual([{ seconds: 0 }, { seconds: 0 }]);
});

test('rivals pay their debts as they go', async () => {
  const rival = await signInAs(market.url, RIVALS[0].email);
  await market.sell(rival, RIVAL_PAYS_AT_PAISE / 50);
  await simulate(2);
  expect(await readOutstandingPaise(market.ctx, rival.id)).toBeLessThan(RIVAL_PAYS_AT_PAISE);
});

test('with no visitors the market rests, and the next one wakes it', async () => {
  market.jump(RESTS_AFTER_MS);
  await simulate(70, { isVisited: false });
  expect(await liveLots()).toEqual([]);
  await simulate(2);
  expect(await liveLots()).toHaveLength(2);
});

test('all of it passes the audit', async () => {
  expect(await audit(market.ctx)).toEqual([]);
});

test("a phone is given the Wi-Fi's address rather than a bridge's", () => {
  const at = (address, internal = false) => [{ address, internal, family: 'IPv4' }];
  const loopback = { lo: at('127.0.0.1', true) };
  expect(lanAddress({ ...loopback, docker0: at('172.17.0.1'), wlan0: at('192.168.1.7') })).toBe(
    '192.168.1.7',
  );
  expect(() => lanAddress(loopback)).toThrow('no network');
});
