import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { openMarket } from '../../test/market';

const market = await openMarket();
afterAll(market.close);
const buyer = await market.buyer();

async function newMandi() {
  const { id: mandiId } = await market.mandi({ name: `Mandi ${randomUUID()}` });
  const operator = await market.operator({ mandiId });
  const schedule = (fruit = 'Apple', startsAt = '2027-01-07T06:00:00+05:30') =>
    operator.post('/sessions', { mandiId, fruit, startsAt });
  return { mandiId, operator, schedule };
}

const ids = ({ items }) => items.map(({ id }) => id);

test('an operator schedules a session and opens it', async () => {
  const { mandiId, operator, schedule } = await newMandi();
  const session = await schedule();
  expect(session).toMatchObject({
    mandiId,
    operatorId: operator.id,
    status: 'scheduled',
    startsAt: '2027-01-07T00:30:00.000Z',
    lotCount: 0,
    cover: null,
  });
  await operator.post(`/sessions/${session.id}/open`);
  expect(await operator.post(`/sessions/${session.id}/open`)).toMatchObject({ status: 'live' });
  expect(await buyer.get(`/sessions/${session.id}`)).toMatchObject({ status: 'live' });
});

test('a repeated request schedules one session', async () => {
  const { mandiId, operator } = await newMandi();
  const body = { mandiId, fruit: 'Apple', startsAt: '2027-01-07T00:30:00Z' };
  const key = { 'idempotency-key': randomUUID() };
  const first = await operator.post('/sessions', body, key);
  expect(await operator.post('/sessions', body, key)).toEqual(first);
  expect(ids(await buyer.get(`/sessions?mandiId=${mandiId}`))).toEqual([first.id]);
});

test('a start time without a zone is refused rather than guessed', async () => {
  const { mandiId, operator } = await newMandi();
  const body = { mandiId, fruit: 'Apple', startsAt: '2027-01-07T06:00:00' };
  expect(await operator.send('POST', '/sessions', body)).toMatchObject({
    status: 400,
    body: { field: 'startsAt' },
  });
});

test("buyers, admins and another mandi's operators cannot manage a session", async () => {
  const { mandiId, schedule } = await newMandi();
  const { id } = await schedule();
  for (const person of [buyer, await market.admin(), await market.operator()]) {
    for (const [method, path, body] of [
      ['POST', '/sessions', { mandiId, fruit: 'Apple', startsAt: '2027-01-07T00:30:00Z' }],
      ['PATCH', `/sessions/${id}`, { fruit: 'Pear' }],
      ['POST', `/sessions/${id}/open`, {}],
      ['POST', `/sessions/${id}/end`, {}],
      ['DELETE', `/sessions/${id}`],
    ]) {
      expect((await person.send(method, path, body)).status, `${method} ${path}`).toBe(403);
    }
  }
});

test('sessions are filtered by status, mandis and fruit, and paged soonest first', async () => {
  const [here, there, elsewhere] = [await newMandi(), await newMandi(), await newMandi()];
  const late = await here.schedule('Apple', '2027-01-09T01:00:00Z');
  const early = await there.schedule('Apple', '2027-01-07T01:00:00Z');
  const mango = await here.schedule('Mango', '2027-01-08T01:00:00Z');
  const opened = await here.operator.post(`/sessions/${(await here.schedule()).id}/open`);
  await elsewhere.schedule();

  const both = `mandiId=${here.mandiId},${there.mandiId}`;
  const first = await buyer.get(`/sessions?${both}&status=scheduled&limit=2`);
  const second = await buyer.get(`/sessions?${both}&status=scheduled&cursor=${first.nextCursor}`);
  expect([ids(first), ids(second), second.nextCursor]).toEqual([
    [early.id, mango.id],
    [late.id],
    null,
  ]);
  expect(ids(await buyer.get(`/sessions?${both}&status=live`))).toEqual([opened.id]);
  expect(ids(await buyer.get(`/sessions?${both}&fruit=%20MANGO`))).toEqual([mango.id]);
  expect(await buyer.get(`/catalogue?${both}&fruit=apple`)).toMatchObject({
    liveSessionCount: 1,
    scheduledSessionCount: 2,
  });
});

test('closed sessions come latest first', async () => {
  const { mandiId } = await newMandi();
  const closedOn = (day) => market.session({ mandiId, status: 'closed', startsAt: new Date(day) });
  const [older, newer] = [await closedOn('2027-01-01'), await closedOn('2027-01-02')];
  const closed = await buyer.get(`/sessions?mandiId=${mandiId}&status=closed`);
  expect(ids(closed)).toEqual([newer.id, older.id]);
});

test("a session's figures and cover count only the lots that the viewer can open", async () => {
  const { operator, schedule } = await newMandi();
  const { id: sessionId } = await schedule();
  await market.lot({ sessionId, grade: 'rejected', crates: 7 });
  await market.lot({ sessionId, photos: 0, crates: 20 });
  const shown = await market.lot({ sessionId, crates: 50 });

  const { images } = await buyer.get(`/lots/${shown.id}`);
  expect(await buyer.get(`/sessions/${sessionId}`)).toMatchObject({
    lotCount: 1,
    lotCounts: { draft: 1, rejected: 0 },
    crates: 50,
    cover: images[0],
  });
  expect(await operator.get(`/sessions/${sessionId}`)).toMatchObject({
    lotCount: 3,
    lotCounts: { draft: 2, rejected: 1 },
    crates: 70,
  });
});

test("changing a session's fruit and time carries over to its lots", async () => {
  const { operator, schedule } = await newMandi();
  const { id: sessionId } = await schedule('Aple');
  const lot = await market.lot({ sessionId });
  const startsAt = '2027-01-08T02:00:00.000Z';
  await operator.patch(`/sessions/${sessionId}`, { fruit: 'apple' });
  await operator.patch(`/sessions/${sessionId}`, { startsAt });
  expect(await buyer.get(`/lots/${lot.id}`)).toMatchObject({ fruit: 'Apple', startsAt });
});

test('only an empty session can be deleted', async () => {
  const { operator, schedule } = await newMandi();
  const { id: sessionId } = await schedule();
  const lot = await market.lot({ sessionId });
  expect((await operator.send('DELETE', `/sessions/${sessionId}`)).body.code).toBe(
    'session_has_lots',
  );
  await operator.delete(`/lots/${lot.id}`);
  await operator.delete(`/sessions/${sessionId}`);
  expect((await buyer.send('GET', `/sessions/${sessionId}`)).status).toBe(404);
  expect((await buyer.send('GET', `/sessions/${sessionId}/lots`)).status).toBe(404);
});
