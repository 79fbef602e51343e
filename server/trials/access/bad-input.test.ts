import { randomUUID } from 'node:crypto';
import { clientFrame } from '@fruit-auction/contract';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { z } from 'zod';
import { audit } from '../../src/audit/audit';
import { openSocket } from '../../test/socket';
import { plain } from './requests';
import { table } from './table';
import { openWorld, send } from './world';

const { market, stage } = await openWorld();
afterAll(market.close);
const { paths } = await market.anonymous.get('/openapi.json');
const sampling = { seed: Number(process.env.SEED ?? 1), numRuns: Number(process.env.TRIES ?? 30) };

const cursorOf = (values) => Buffer.from(JSON.stringify(values)).toString('base64url');
const awkward = fc.oneof(
  fc.constantFrom(
    ...[
      '',
      ' ',
      '\0',
      'a\0b',
      '\ud800',
      '\u202e',
      '🍎',
      'ि',
      "'; drop table lots; --",
      '%_\\',
      '{{code}}',
      '__proto__',
      '../..',
    ],
    ...[
      'x'.repeat(120),
      'İ'.repeat(120),
      '𝔸'.repeat(60),
      'x'.repeat(5_000),
      '1e309',
      'NaN',
      '-0',
      '0x10',
    ],
    ...[
      '0000-01-01',
      '2099-12-31',
      '2027-02-30',
      '2000-01-01T00:00:00+23:59',
      '9999-12-31T23:59:59Z',
      randomUUID(),
    ],
    ...[
      0,
      -1,
      0.5,
      1e-9,
      2 ** 31,
      2 ** 53,
      2 ** 63,
      1e308,
      null,
      true,
      [],
      {},
      [[[]]],
      [null],
      { toString: 1 },
    ],
  ),
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2 }),
);
const keyValue = fc.oneof(
  awkward,
  fc.constantFrom(2 ** 40, '2027-01-06T04:30:00.000Z', randomUUID()),
);

/** Values at and around what a field's schema allows. */
function valuesFor(schema, name) {
  if (name === 'cursor')
    return fc.oneof(awkward, fc.array(keyValue, { maxLength: 4 }).map(cursorOf));
  if (schema.anyOf) return fc.oneof(...schema.anyOf.map((option) => valuesFor(option)));
  if (schema.items) return fc.oneof(awkward, fc.array(valuesFor(schema.items), { maxLength: 3 }));
  const bounds = [schema.minimum, schema.maximum].filter((bound) => bound !== undefined);
  const longest = schema.maxLength ? ['क'.repeat(schema.maxLength)] : [];
  const edges = [
    ...(schema.enum ?? []),
    ...bounds.flatMap((bound) => [bound - 1, bound, bound + 1]),
    ...longest,
  ];
  return edges.length > 0 ? fc.oneof(awkward, fc.constantFrom(...edges)) : awkward;
}

/** Each input that the route's OpenAPI entry declares, as `[part of the request, name, schema]`. */
function inputsOf(route) {
  const [method, path] = route.split(' ');
  const operation = paths[`/api/v1${path.replace(/:(\w+)/g, '{$1}')}`]?.[method.toLowerCase()];
  const partOf = { path: 'params', query: 'query' };
  const body = operation?.requestBody?.content['application/json']?.schema.properties ?? {};
  return [
    ...(operation?.parameters ?? [])
      .filter((each) => partOf[each.in])
      .map((each) => [partOf[each.in], each.name, each.schema]),
    ...Object.entries(body).map(([name, schema]) => ['body', name, schema]),
    ...(method === 'GET' ? [] : [['body', undefined, {}]]),
    ['query', 'unknown', {}],
  ];
}

function spoil(request, [part, name, value]) {
  if (name === undefined) return { ...request, [part]: value };
  const text = part === 'body' || typeof value === 'string' ? value : JSON.stringify(value);
  return { ...request, [part]: { ...request[part], [name]: text } };
}

const rows = Object.entries(table).filter(([, [allowed]]) => allowed.length > 0);

test.each(rows)('%s survives random input', async (route, [allowed, build = plain()]) => {
  const { caller, request } = await stage(
    allowed.includes('approved') ? 'approved' : allowed[0],
    build,
  );
  const change = fc.oneof(
    ...inputsOf(route).map(([part, name, schema]) =>
      fc.tuple(fc.constant(part), fc.constant(name), valuesFor(schema, name)),
    ),
  );
  for (const changes of fc.sample(fc.array(change, { minLength: 1, maxLength: 2 }), sampling)) {
    const { status, body } = await send(caller, route, changes.reduce(spoil, request));
    const sent = JSON.stringify(changes).slice(0, 300);
    expect(status, sent).toBeLessThan(500);
    if (status >= 400)
      expect(body, sent).toMatchObject({ code: expect.any(String), message: expect.any(String) });
  }
});

test.each(clientFrame.options.map((option) => [option.shape.type.value, option]))(
  'the %s frame survives random input',
  async (type, schema) => {
    const socket = await openSocket(market.url, await market.buyer());
    const valid = {
      type,
      accessToken: '',
      lotId: (await market.liveLot()).id,
      pricePerCratePaise: 400_00,
    };
    const fields = Object.entries(z.toJSONSchema(schema, { io: 'input' }).properties);
    const spoiled = fields.map(([name, field]) =>
      valuesFor(field).map((value) => ({ ...valid, [name]: value })),
    );
    const frames = fc.sample(fc.oneof(awkward, ...spoiled), { ...sampling, numRuns: 200 });
    for (const frame of frames)
      if (Buffer.byteLength(JSON.stringify(frame)) < 4_000) socket.send(frame);
    socket.socket.send(Buffer.from([0, 255, 254]));

    const requestId = randomUUID();
    socket.send({
      type: 'bid',
      lotId: (await market.liveLot()).id,
      pricePerCratePaise: 400_00,
      requestId,
    });
    await socket.next({ type: 'ack', requestId });
    expect(socket.frames.map((frame) => frame.code)).not.toContain('unconfirmed');
  },
);

test('the books are in order afterwards', async () => {
  expect(await audit(market.ctx)).toEqual([]);
});
