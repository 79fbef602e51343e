import { expect, onTestFinished, test } from 'vitest';
import { beat } from '../../src/auction/outage';
import { audit } from '../../src/audit/audit';
import { lots } from '../../src/db/schema/catalogue';
import { createRandom } from '../../src/demo/random';
import { openPayingMarket } from '../../test/paying-market';
import { Model } from './model';
import { operations } from './operations';

const OPERATIONS_PER_SEED = 5_000;
const BUYERS = 6;
const firstSeed = Number(process.env.SEED ?? 1);
const seedCount = Math.ceil(Number(process.env.OPERATIONS ?? 1) / OPERATIONS_PER_SEED);
const seeds = Array.from({ length: seedCount }, (_, index) => firstSeed + index);

async function expectAgreement(market, model, people) {
  for (const buyer of model.buyers.values()) {
    expect(await people.get(buyer.id).get('/me/credit')).toMatchObject({
      creditLimitPaise: buyer.limit,
      outstandingPaise: buyer.outstanding,
      heldPaise: model.held(buyer),
    });
  }
  const stored = await market.ctx.db.select().from(lots);
  const liveEnd = (status, endsAtMs) => status === 'live' && endsAtMs;
  expect(
    new Map(
      stored.map((lot) => [
        lot.id,
        [lot.status, lot.pricePerCratePaise, lot.leaderId, liveEnd(lot.status, +lot.endsAt)],
      ]),
    ),
  ).toEqual(
    new Map(
      [...model.lots.values()].map((lot) => [
        lot.id,
        [lot.status, lot.price, lot.leader?.id ?? null, liveEnd(lot.status, lot.endsAtMs)],
      ]),
    ),
  );
}

test.for(seeds)('the market agrees with the model, SEED=%i', { timeout: 600_000 }, async (seed) => {
  const market = await openPayingMarket();
  onTestFinished(market.close);
  const model = new Model(market.ctx.clock.now().getTime());
  const people = new Map();
  for (let count = 0; count < BUYERS; count++) {
    const buyer = await market.buyer({ creditLimitPaise: 60_000_00 });
    people.set(buyer.id, buyer);
    model.addBuyer(buyer.id, 60_000_00);
  }
  await beat(market.ctx);

  const [random, seen] = [createRandom(seed), new Set()];
  const choices = operations({ market, model, random, people, admin: await market.admin(), seen });
  for (let done = 0, step = 1; done < OPERATIONS_PER_SEED; step++) {
    done += await random.pick(choices)();
    if (step % 50 === 0) await expectAgreement(market, model, people);
  }
  await expectAgreement(market, model, people);
  expect(await audit(market.ctx)).toEqual([]);
  // A run that never met these would have proved little.
  const essentials = [
    'accepted',
    'outbid',
    'credit_limit',
    'lot_not_live',
    'idempotency_mismatch',
    'payment.captured',
  ];
  expect([...seen]).toEqual(expect.arrayContaining(essentials));
});
