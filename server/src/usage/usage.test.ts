import { randomUUID } from 'node:crypto';
import { DAY_MS, USAGE_KEPT_DAYS } from '@fruit-auction/contract';
import { eq } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { openMarket } from '../../test/market';
import { usageEvents } from '../db/schema/usage';
import { forgetOldUsage } from './retention';

const market = await openMarket();
afterAll(market.close);

async function eventsOf(user) {
  const rows = await market.ctx.db
    .select()
    .from(usageEvents)
    .where(eq(usageEvents.userId, user.id));
  return rows.map(({ name }) => name).sort();
}

test('a sign-in, a lot view and a bid are linked to the user', async () => {
  const buyer = await market.buyer();
  const lot = await market.liveLot();
  await market.anonymous.post('/auth/verify', { identifier: buyer.email, code: '000000' });
  await buyer.post('/usage/lot-viewed', { lotId: lot.id });
  await buyer.post('/usage/lot-viewed', { lotId: randomUUID() });
  await buyer.bid(lot, 400_00);
  expect(await eventsOf(buyer)).toEqual(['bid', 'lot_viewed', 'sign_in']);
});

test('events are deleted after the retention period and not before', async () => {
  const buyer = await market.buyer();
  await buyer.post('/usage/lot-viewed', { lotId: (await market.lot()).id });
  await market.jump(USAGE_KEPT_DAYS * DAY_MS);
  await forgetOldUsage.run(market.ctx);
  expect(await eventsOf(buyer)).toEqual(['lot_viewed']);
  await market.jump(1);
  await forgetOldUsage.run(market.ctx);
  expect(await eventsOf(buyer)).toEqual([]);
});
