import { randomUUID } from 'node:crypto';
import * as contract from '@fruit-auction/contract';
import { z } from 'zod';
import { fakeApi } from './fakeApi';
import { anImage, inSeconds, MANDI } from './fixtures';

/** Fields whose form or meaning the schemas leave open. */
function knownFields() {
  const day = contract.istDay(Date.now());
  return {
    day,
    to: day,
    from: contract.addDays(day, -30),
    month: day.slice(0, 7),
    fruit: 'Apple',
    mandi: MANDI,
    mandiId: MANDI.id,
    nextCursor: null,
    cover: anImage(),
    images: [anImage()],
    endsAt: inSeconds(120),
  };
}

function sampleOf(schema, name = '') {
  const known = knownFields();
  if (name in known) return known[name];
  if (schema.anyOf) return sampleOf(schema.anyOf[0], name);
  if (Array.isArray(schema.type)) return sampleOf({ ...schema, type: schema.type[0] }, name);
  if (schema.enum) return schema.enum.includes('live') ? 'live' : schema.enum[0];
  if (schema.type === 'array') return [sampleOf(schema.items)];
  if (schema.type === 'boolean') return false;
  if (schema.type === 'number' || schema.type === 'integer') return /Paise/.test(name) ? 400_00 : 3;
  if (schema.type === 'object') {
    const { properties = {}, required = [], additionalProperties } = schema;
    const names = new Set([...Object.keys(properties), ...required]);
    return Object.fromEntries(
      [...names].map((key) => [key, sampleOf(properties[key] ?? additionalProperties, key)]),
    );
  }
  if (name.endsWith('At')) return inSeconds(-60);
  return /^id$|Id$/.test(name) ? randomUUID() : 'Sample';
}

/** Answers every read of the contract from its reply's schema, with one item in each list. */
export function answerEveryRead() {
  const { accountRoutes, systemRoutes } = contract;
  const reads = Object.entries(contract)
    .filter(([name]) => name.endsWith('Routes'))
    .flatMap(([, routes]) => Object.values(routes))
    .filter((route) => route.method === 'GET' && route.reply)
    .filter((route) => route !== accountRoutes.me && route !== systemRoutes.health)
    // The last handler wins, and `/purchases/totals` is not the purchase with that id.
    .sort((a, b) => Number(b.path.includes(':')) - Number(a.path.includes(':')));
  for (const route of reads) {
    const sample = sampleOf(z.toJSONSchema(route.reply, { unrepresentable: 'any' }));
    fakeApi.on(route, ({ params }) => ({ ...sample, ...params }));
  }
}
