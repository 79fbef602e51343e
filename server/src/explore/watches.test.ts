import { MAX_WATCHED_LOTS } from '@fruit-auction/contract';
import { afterAll, expect, test } from 'vitest';
import { openMarket } from '../../test/market';

const market = await openMarket();
afterAll(market.close);
const watch = (person, lot) => person.send('PUT', `/lots/${lot.id}/watch`, {});
const noticesOf = async (person) => (await person.get('/notices')).items;

test('a watched lot is on My bids, and its start alerts only those still watching', async () => {
  const [watcher, other] = [await market.buyer({ status: 'pending' }), await market.buyer()];
  const lot = await market.lot();
  await Promise.all([watch(watcher, lot), watch(watcher, lot), watch(other, lot)]);
  await other.delete(`/lots/${lot.id}/watch`);

  expect((await watcher.get('/me/bids')).upcoming).toMatchObject([{ id: lot.id, watched: true }]);
  expect((await other.get('/explore/lots')).items).toMatchObject([{ id: lot.id, watched: false }]);

  await market.control(lot, 'start');
  expect(await noticesOf(watcher)).toMatchObject([{ kind: 'starting', lotId: lot.id }]);
  expect(await noticesOf(other)).toEqual([]);
  expect((await watcher.get('/me/bids')).live).toMatchObject([{ id: lot.id }]);
});

test('hidden and ended lots cannot be watched, and staff do not watch', async () => {
  const buyer = await market.buyer();
  const ended = await market.control(await market.lot(), 'withdraw');
  expect((await watch(buyer, ended)).body.code).toBe('lot_ended');
  expect((await watch(buyer, await market.lot({ photos: 0 }))).status).toBe(404);
  expect((await watch(buyer, await market.lot({ grade: 'rejected' }))).status).toBe(404);
  expect((await watch(await market.operator(), await market.lot())).status).toBe(403);
});

test('the limit on watched lots counts only those that have not ended', async () => {
  const buyer = await market.buyer();
  const { id: sessionId } = await market.session();
  const watched = [];
  while (watched.length < MAX_WATCHED_LOTS) {
    watched.push(await market.lot({ sessionId }));
    await watch(buyer, watched.at(-1));
  }
  const oneMore = await market.lot({ sessionId });
  expect((await watch(buyer, oneMore)).body.code).toBe('too_many_watched');
  expect((await watch(buyer, watched[0])).status).toBe(200);

  await market.control(watched[0], 'withdraw');
  expect((await watch(buyer, oneMore)).status).toBe(200);
});
