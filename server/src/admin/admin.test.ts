import { randomUUID } from 'node:crypto';
import { adminRoutes, closeCodes, marketRoutes, routePath } from '@fruit-auction/contract';
import { eq } from 'drizzle-orm';
import { afterAll, describe, expect, test } from 'vitest';
import { openMarket } from '../../test/market';
import { openSocket } from '../../test/socket';
import { users } from '../db/schema/accounts';

const market = await openMarket();
afterAll(market.close);
const admin = await market.admin();
const { id: mandiId } = await market.homeMandi();

const change = (buyer, body) => admin.send('PATCH', `/buyers/${buyer.id}`, body);
const historyOf = async ({ id }) => (await admin.get(`/staff-actions?subjectId=${id}`)).items;
const signIn = (identifier) =>
  market.anonymous.send('POST', '/auth/verify', { identifier, code: '000000' });

test('only an admin reaches these routes', async () => {
  const { saveDetails, addMandi, changeMandi } = marketRoutes;
  const [buyer, operator] = [await market.buyer(), await market.operator()];
  for (const route of [...Object.values(adminRoutes), saveDetails, addMandi, changeMandi]) {
    const body = route.method === 'GET' ? undefined : {};
    const statusFor = async (person) =>
      (await person.send(route.method, routePath(route, buyer), body)).status;
    const statuses = await Promise.all([market.anonymous, buyer, operator].map(statusFor));
    expect(statuses, route.path).toEqual([401, 403, 403]);
  }
});

describe('approval', () => {
  test('asks for a limit, reaches an open app, and lets the same sign-in bid', async () => {
    const buyer = await market.buyer({ status: 'pending', creditLimitPaise: 0 });
    const socket = await openSocket(market.url, buyer);
    expect((await change(buyer, { status: 'approved' })).body.field).toBe('creditLimitPaise');
    await change(buyer, { status: 'approved', creditLimitPaise: 100_00_00_000_00 });
    await socket.next({ type: 'refresh', topic: 'account' });
    const { notice } = await socket.next({ type: 'notice' });
    expect(notice).toMatchObject({ kind: 'approved', amountPaise: 100_00_00_000_00 });
    expect((await buyer.bid(await market.liveLot(), 400_00)).status).toBe(201);
  });

  test.each([
    [{ status: 'suspended' }, 'suspended'],
    [{ creditLimitPaise: 0 }, 'credit_limit'],
  ])('%o stops new bids and leaves a placed one standing', async (body, code) => {
    const [buyer, lot] = [await market.buyer(), await market.liveLot()];
    await buyer.bid(lot, 400_00);
    await change(buyer, body);
    expect((await buyer.bid(lot, 410_00)).body.code).toBe(code);
    await market.control(lot, 'close');
    expect((await admin.get(`/buyers/${buyer.id}`)).outstandingPaise).toBe(20_200_00);
  });

  test('each change records who and when, and a repeat records nothing', async () => {
    const buyer = await market.buyer({ businessName: 'Audit Fruits', creditLimitPaise: 5_000_00 });
    await change(buyer, { creditLimitPaise: 9_000_00 });
    await change(buyer, { creditLimitPaise: 9_000_00 });
    await market.jump(1000);
    await change(buyer, { status: 'suspended' });
    const by = { actorName: 'Market admin', subjectName: 'Audit Fruits' };
    const details = { formerLimitPaise: 5_000_00, creditLimitPaise: 9_000_00 };
    expect(await historyOf(buyer)).toMatchObject([
      { action: 'buyer_suspended', ...by, createdAt: market.ctx.clock.now().toISOString() },
      { action: 'limit_changed', ...by, details },
    ]);
    expect((await buyer.get('/notices')).items).toHaveLength(2);
  });

  test('a bad limit or an unknown buyer is refused', async () => {
    const buyer = await market.buyer();
    for (const creditLimitPaise of [-1, 0.5, '500', 1e18])
      expect((await change(buyer, { creditLimitPaise })).status).toBe(400);
    for (const other of [{ id: randomUUID() }, admin, await market.newcomer()])
      expect((await change(other, { status: 'suspended' })).status).toBe(404);
  });
});

describe('the buyer list', () => {
  const found = async (q) =>
    (await admin.get(`/buyers?q=${encodeURIComponent(q)}`)).items.map(({ id }) => id);

  test('finds a buyer by any detail, as people type it', async () => {
    const { id } = await market.buyer({
      businessName: 'Gupta 100% Fresh',
      contactName: 'सुनीता गुप्ता',
      gstNo: '07ZZZFZ1234A1ZY',
    });
    await market.ctx.db.update(users).set({ phone: '+919811122233' }).where(eq(users.id, id));
    for (const q of ['fresh  GUPTA', 'सुनीता', '07zzzfz', '098111 22233', '९८१११-२२२३३', '%'])
      expect(await found(q), q).toEqual([id]);
    for (const q of ['gupta stale', 'gupt_', "' or ''='"]) expect(await found(q), q).toEqual([]);
  });

  test('pages through long and equal names without a skip or a repeat', async () => {
    const names = ['फल'.repeat(60), 'फल'.repeat(60), 'zeta', 'Alpha', 'alpha'];
    for (const businessName of names)
      await market.buyer({ businessName, contactName: 'Paged', status: 'pending' });
    const seen = [];
    let page = { nextCursor: '' };
    while (page.nextCursor !== null) {
      page = await admin.get(`/buyers?q=paged&status=pending&limit=1&cursor=${page.nextCursor}`);
      seen.push(...page.items);
    }
    expect(new Set(seen.map(({ id }) => id)).size).toBe(5);
    expect(seen[0].businessName.toLowerCase()).toBe('alpha');
    expect(page.pendingCount).toBe(5);
  });
});

describe('operators', () => {
  const add = (identifier, fields = {}) =>
    admin.send('POST', '/operators', { name: 'Floor operator', identifier, mandiId, ...fields });

  test('an operator signs in to the one mandi that the admin chose', async () => {
    const { body: added } = await add('098222 33344');
    const { user } = (await signIn('+919822233344')).body;
    expect(user).toMatchObject({ id: added.id, role: 'operator', mandiId });
    expect(await historyOf(added)).toMatchObject([{ subjectName: 'Floor operator' }]);
  });

  test('someone who only tried the app can be added, and must sign in afresh', async () => {
    const newcomer = await market.newcomer();
    expect((await add(newcomer.email)).body.id).toBe(newcomer.id);
    expect((await newcomer.send('GET', '/me')).status).toBe(401);
  });

  test('a buyer, other staff or an unknown mandi is refused', async () => {
    for (const { email } of [await market.buyer(), await market.operator(), admin])
      expect((await add(email)).body.code).toBe('identifier_taken');
    expect((await add('new@example.com', { mandiId: randomUUID() })).body.field).toBe('mandiId');
    expect((await admin.send('PATCH', `/operators/${admin.id}`, { active: false })).status).toBe(
      404,
    );
  });

  test('deactivation ends sockets, tokens and sign-in until it is undone', async () => {
    const operator = await market.operator();
    const socket = await openSocket(market.url, operator);
    await admin.patch(`/operators/${operator.id}`, { active: false });
    expect(await socket.closed).toBe(closeCodes.unauthorised);
    expect((await operator.send('GET', '/me')).status).toBe(401);
    expect((await signIn(operator.email)).body.code).toBe('deactivated');
    await admin.patch(`/operators/${operator.id}`, { active: true });
    expect((await signIn(operator.email)).status).toBe(200);
    expect((await operator.send('GET', '/me')).status).toBe(401);
  });

  test('a move to another mandi signs the operator out, and a new name does not', async () => {
    const operator = await market.operator();
    await admin.patch(`/operators/${operator.id}`, { name: 'Renamed' });
    expect((await operator.get('/me')).name).toBe('Renamed');
    await admin.patch(`/operators/${operator.id}`, { mandiId: (await market.mandi()).id });
    expect((await operator.send('GET', '/me')).status).toBe(401);
  });
});

test('signing out closes that sign-in’s socket', async () => {
  const buyer = await market.buyer();
  const socket = await openSocket(market.url, buyer);
  await buyer.post('/auth/sign-out');
  expect(await socket.closed).toBe(closeCodes.unauthorised);
});

test("a lot's controls are listed under its name", async () => {
  const lot = await market.liveLot();
  expect(await historyOf(lot)).toMatchObject([
    { action: 'lot_started', subjectName: 'Royal Delicious Apple #1, Azadpur Mandi' },
  ]);
});
