import { afterAll, expect, test } from 'vitest';
import { openMarket } from '../../test/market';

const market = await openMarket();
afterAll(market.close);
const [buyer, admin] = [await market.buyer(), await market.admin()];
const edit = (fruit, language, wording) =>
  admin.put('/explore/guide', { fruit, language, wording });
const wordingOf = async (fruit) => (await buyer.get(`/explore/guide?fruit=${fruit}`)).wording;

test('an admin rewords one fruit in one language, and a blank restores the default', async () => {
  expect(await wordingOf('Apple')).toEqual({});
  await edit(' APPLE ', 'en', { A: ' <b>Full red</b> ', XL: 'Over 85 mm' });
  await edit('apple', 'hi', { A: 'पूरा लाल' });
  expect(await wordingOf('Apple')).toEqual({
    en: { A: '<b>Full red</b>', XL: 'Over 85 mm' },
    hi: { A: 'पूरा लाल' },
  });
  expect(await wordingOf('Mango')).toEqual({});

  await edit('Apple', 'en', { A: '  ', XL: 'Over 90 mm' });
  expect((await wordingOf('Apple')).en).toEqual({ XL: 'Over 90 mm' });
});

test('only an admin edits the guide, and only its own entries', async () => {
  const body = { fruit: 'Pear', language: 'en', wording: { A: 'Anything' } };
  for (const person of [buyer, await market.operator()]) {
    expect((await person.send('PUT', '/explore/guide', body)).status).toBe(403);
  }
  for (const wording of [{ D: 'No such grade' }, { A: 'x'.repeat(1001) }, { A: 'a\0' }]) {
    expect((await admin.send('PUT', '/explore/guide', { ...body, wording })).status).toBe(400);
  }
  expect(await wordingOf('Pear')).toEqual({});
});

test('samples are lots on offer, then the latest sold, and never a rejected lot', async () => {
  const sold = [];
  for (let count = 0; count < 3; count++) {
    sold.push(await market.sell(buyer, 410_00, { fruit: 'Orange' }));
    await market.advance(1000);
  }
  const upcoming = await market.lot({ fruit: 'Orange' });
  const gradeC = await market.lot({ fruit: 'Orange', grade: 'C' });
  await market.lot({ fruit: 'Orange', grade: 'B', photos: 0 });
  await market.lot({ fruit: 'Orange', grade: 'rejected' });

  const { samples } = await admin.get('/explore/guide?fruit=orange');
  expect(samples.map((lot) => lot.id)).toEqual([upcoming, sold[2], gradeC].map((lot) => lot.id));
});
