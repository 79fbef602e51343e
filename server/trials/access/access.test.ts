import { clientFrame, closeCodes } from '@fruit-auction/contract';
import { afterAll, expect, test } from 'vitest';
import { openSocket } from '../../test/socket';
import { plain } from './requests';
import { frameTable, table } from './table';
import { openWorld, send } from './world';

const { market, routes, parts, stage } = await openWorld();
afterAll(market.close);

const STRANGERS = ['anonymous', 'deactivated'];
const firstWords = (names, count) =>
  new Set(names.map((name) => name.split(' ').slice(0, count).join(' ')));
const verdicts = (allowed) =>
  Object.fromEntries(
    parts.map((part) => [
      part,
      allowed.includes(part) ? 'allowed' : STRANGERS.includes(part) ? 'sign in' : 'refused',
    ]),
  );

function verdictOn({ status, body }) {
  if (status < 300) return 'allowed';
  if (status === 401) return 'sign in';
  const refusesTheCaller = [
    'forbidden',
    'not_found',
    'not_a_buyer',
    'awaiting_approval',
    'suspended',
  ];
  return refusesTheCaller.includes(body.code) ? 'refused' : `${status} ${body.message}`;
}

test('every route and frame has a row', () => {
  expect(firstWords([...Object.keys(table), 'GET /live'], 2)).toEqual(routes);
  expect(firstWords(Object.keys(frameTable), 1)).toEqual(
    new Set(clientFrame.options.map((option) => option.shape.type.value)),
  );
});

test.each(Object.entries(table))('%s', async (route, [allowed, build = plain()]) => {
  const seen = {};
  for (const part of parts) {
    const { caller, request } = await stage(part, build);
    seen[part] = verdictOn(await send(caller, route, request));
  }
  expect(seen).toEqual(verdicts(allowed));
});

test.each(Object.entries(frameTable))(
  'the %s frame',
  async (name, [allowed, answer, build = plain()]) => {
    const [type] = name.split(' ');
    const seen = {};
    for (const part of parts) {
      const { caller, request } = await stage(part, build);
      const socket = await openSocket(market.url);
      if (caller.accessToken || type === 'auth')
        socket.send({ type: 'auth', accessToken: (await caller.accessToken?.()) ?? '' });
      if (type !== 'auth') socket.send({ type, lotId: request.params?.id, ...request.body });
      if (type === 'unsub') socket.send({ type: 'ping' });
      seen[part] = await Promise.any([
        socket.next({ type: answer }).then(() => 'allowed'),
        socket.next({ type: 'rejected' }).then((body) => verdictOn({ status: 409, body })),
        socket.closed.then((code) => (code === closeCodes.unauthorised ? 'sign in' : code)),
      ]);
      socket.socket.close();
    }
    expect(seen).toEqual(verdicts(allowed));
  },
);

test("no list shows a buyer another buyer's business, or an operator another mandi's", async () => {
  const debtor = await market.debtor({ businessName: 'Secret Traders' });
  const payment = await market.pay(debtor, 500_00);
  const secrets = new RegExp(
    [debtor.id, debtor.email, debtor.purchaseId, payment.id, 'Secret Traders'].join('|'),
  );
  const lists = Object.entries(table).filter(
    ([route]) => route.startsWith('GET') && !route.includes(':'),
  );
  for (const part of ['otherBuyer', 'otherOperator']) {
    for (const [route, [, build = plain()]] of lists) {
      const { caller, request } = await stage(part, build);
      const reply = await send(caller, route, { query: { ...request.query, limit: 200 } });
      expect(String(reply.bytes), `${route} as ${part}`).not.toMatch(secrets);
    }
  }
});

test('signing out ends that sign-in’s sockets, and deactivation ends all of them', async () => {
  const [buyer, operator] = [await market.buyer(), await market.operator()];
  const { accessToken } = await market.anonymous.post('/auth/verify', {
    identifier: buyer.email,
    code: '000000',
  });
  const otherPhone = await openSocket(market.url, { accessToken: async () => accessToken });
  const sockets = [await openSocket(market.url, buyer), await openSocket(market.url, operator)];
  await buyer.post('/auth/sign-out');
  await (await market.admin()).patch(`/operators/${operator.id}`, { active: false });
  expect(await Promise.all(sockets.map(({ closed }) => closed))).toEqual([
    closeCodes.unauthorised,
    closeCodes.unauthorised,
  ]);
  otherPhone.send({ type: 'ping' });
  await otherPhone.next({ type: 'pong' });
});
