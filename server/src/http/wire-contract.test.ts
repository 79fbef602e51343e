import { once } from 'node:events';
import { afterAll, expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { photoForm, plainPicture } from '../../test/lot-photo';
import { openPayingMarket } from '../../test/paying-market';
import { createAdmin } from '../accounts/staff';

// Another party's client: it spells out every path and field, and uses only the core ones.
const market = await openPayingMarket();
afterAll(market.close);

/** Like many generic clients, it names the JSON type even when it sends no body. */
async function call(token, method, path, body?) {
  const isForm = body instanceof FormData;
  const response = await fetch(`${market.url}/api/v1${path}`, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(!isForm && { 'content-type': 'application/json' }),
    },
    body: isForm ? body : JSON.stringify(body),
  });
  const text = await response.text();
  expect(response.ok, `${method} ${path}: ${text}`).toBe(true);
  return path.endsWith('.csv') ? text : JSON.parse(text);
}

async function signIn(identifier) {
  await call(null, 'POST', '/auth/otp', { identifier });
  const { refreshToken } = await call(null, 'POST', '/auth/verify', { identifier, code: '000000' });
  const { accessToken, user } = await call(null, 'POST', '/auth/refresh', { refreshToken });
  const request = (method, path, body?) => call(accessToken, method, path, body);
  return Object.assign(request, { user, accessToken });
}

await createAdmin(market.ctx, { identifier: 'admin@example.com' });
await market.operator({ email: 'operator@example.com' });
const admin = await signIn('admin@example.com');
const operator = await signIn('operator@example.com');
const { mandiId } = operator.user;

async function approvedBuyer(identifier) {
  const buyer = await signIn(identifier);
  const homeMandiIds = (await buyer('GET', '/mandis')).items.map(({ id }) => id);
  await buyer('PUT', '/me/profile', { businessName: identifier, contactName: 'A', homeMandiIds });
  expect(await buyer('GET', '/me')).toMatchObject({ buyerStatus: 'pending', mandiId: null });
  await admin('PATCH', `/buyers/${buyer.user.id}`, { creditLimitPaise: 1_00_000_00 });
  await admin('PATCH', `/buyers/${buyer.user.id}`, { status: 'approved' });
  return buyer;
}

async function draftLot() {
  const startsAt = '2027-01-06T10:00:00+05:30';
  const session = await operator('POST', '/sessions', { mandiId, fruit: 'apple', startsAt });
  await operator('POST', `/sessions/${session.id}/open`, {});
  const lot = await operator('POST', `/sessions/${session.id}/lots`, {
    variety: 'Fuji',
    grade: 'A',
    size: 'L',
    crates: 50,
    netWeightKg: 1000.5,
    startPricePaise: 400_00,
    minIncrementPaise: 10_00,
  });
  const photo = photoForm(await plainPicture().jpeg().toBuffer());
  const image = await operator('POST', `/lots/${lot.id}/images`, photo);
  expect((await fetch(new URL(image.thumbnailUrl, market.url))).status).toBe(200);
  expect((await operator('GET', `/sessions/${session.id}/lots`)).items).toMatchObject([
    { status: 'draft', endsAt: null, pricePerCratePaise: null, images: [{ url: image.url }] },
  ]);
  return lot;
}

async function connect({ accessToken }) {
  const socket = new WebSocket(`${market.url.replace('http', 'ws')}/api/v1/live`);
  const frames = [];
  socket.on('message', (data) => frames.push(JSON.parse(String(data))));
  await once(socket, 'open');
  const send = (frame) => socket.send(JSON.stringify(frame));
  send({ type: 'auth', accessToken });
  const hears = (frame) => expect.poll(() => frames).toContainEqual(expect.objectContaining(frame));
  return { send, hears, frames };
}

test('a lot goes from listing to payment', async () => {
  const [first, second] = [await approvedBuyer('9876543210'), await approvedBuyer('b@example.com')];
  const { id: lotId } = await draftLot();
  await operator('PATCH', `/lots/${lotId}`, { notes: 'Firm' });
  await operator('POST', `/lots/${lotId}/start`, {});

  const live = await connect(first);
  const requestId = crypto.randomUUID();
  live.send({ type: 'sub', lotId });
  live.send({ type: 'bid', lotId, pricePerCratePaise: 390_00 });
  live.send({ type: 'bid', lotId, pricePerCratePaise: 400_00, requestId });
  live.send({ type: 'ping' });
  await live.hears({ type: 'ready' });
  await live.hears({ type: 'pong', serverTime: expect.any(String) });
  await live.hears({ type: 'rejected', message: 'minimum ₹400.00', minimumPaise: 400_00 });
  await live.hears({ type: 'ack', requestId });
  const bid = await second('POST', `/lots/${lotId}/bids`, { pricePerCratePaise: 410_00 });
  await live.hears({ type: 'bid', lotId, highBidId: bid.id, pricePerCratePaise: 410_00 });
  await live.hears({ type: 'outbid', lotId, minimumPaise: 420_00 });
  await operator('POST', `/lots/${lotId}/close`, {});
  await live.hears({ type: 'lot_status', lotId, status: 'sold' });

  const paths = [`/lots/${lotId}`, `/lots/${lotId}/bids`, '/sessions', '/me/bids', '/notices'];
  const seen = [live.frames, ...(await Promise.all(paths.map((path) => first('GET', path))))];
  expect(JSON.stringify(seen)).not.toMatch(new RegExp(`${second.user.id}|b@example.com`));

  expect((await second('GET', '/purchases')).items).toMatchObject([
    { lotId, amountPaise: 20_500_00, feePaise: 205_00, totalPaise: 20_705_00 },
  ]);
  expect(await second('GET', '/purchases/export.csv')).toContain('20705.00');

  const payment = await second('POST', '/payments', { amountPaise: 5_000_00 });
  expect((await fetch(payment.checkoutUrl)).status).toBe(200);
  expect((await second('POST', `/payments/${payment.id}/cancel`, {})).status).toBe('failed');
  const { provider } = market.sandbox;
  await market.deliver(provider.capture(provider.attempt(payment.providerRef)));
  expect((await second('GET', `/payments/${payment.id}`)).status).toBe('succeeded');
  await admin('POST', `/buyers/${second.user.id}/payments`, {
    amountPaise: 705_00,
    method: 'cash',
  });
  expect(await second('GET', '/ledger')).toMatchObject({
    outstandingPaise: 15_000_00,
    creditLimitPaise: 1_00_000_00,
    nextCursor: null,
  });
});

test('a request that names the JSON type and has no body is served', async () => {
  const [deleted, withdrawn] = [await draftLot(), await draftLot()];
  await operator('DELETE', `/lots/${deleted.id}`);
  expect((await operator('POST', `/lots/${withdrawn.id}/withdraw`)).status).toBe('withdrawn');
});

test('a blank query parameter is no filter', async () => {
  const { id } = await draftLot();
  const { items } = await admin('GET', '/explore/lots?fruit&grade=A&size=&mandiId=&cursor=&limit=');
  expect(items.map((lot) => lot.id)).toContain(id);
});
