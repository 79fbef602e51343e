import { randomUUID } from 'node:crypto';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { API_BASE } from '@fruit-auction/contract';
import { eq } from 'drizzle-orm';
import { buyerProfiles } from '../../src/db/schema/accounts';
import { openPayingMarket } from '../../test/paying-market';

/** A market, and every route that its server really registered, as `METHOD /path`. */
export async function openWorld() {
  const routes = new Set();
  const record = ({ fastify }) =>
    fastify.addHook('onRoute', ({ method, url }) => {
      const ours = url.startsWith(API_BASE) && method !== 'HEAD';
      if (ours) routes.add(`${method} ${url.slice(API_BASE.length)}`);
    });
  subscribe('fastify.initialization', record);
  const market = await openPayingMarket();
  unsubscribe('fastify.initialization', record);
  const admin = await market.admin();
  const farMandi = await market.mandi({ name: 'Far Mandi' });

  /** Someone in each part. Only `otherBuyer` has no claim on the buyer's things in the request. */
  const cast = {
    anonymous: async () => market.anonymous,
    pending: (owner) => owner,
    approved: (owner) => owner,
    suspended: (owner) => owner,
    otherBuyer: () => market.buyer(),
    operator: () => market.operator(),
    otherOperator: () => market.operator({ mandiId: farMandi.id }),
    deactivated: async () => {
      const operator = await market.operator();
      await admin.patch(`/operators/${operator.id}`, { active: false });
      return operator;
    },
    admin: () => market.admin(),
  };

  /** Builds a request about a buyer who is in good standing, then gives that buyer `part`'s status. */
  async function stage(part, build) {
    const owner = await market.buyer();
    const request = await build({ market, admin, owner, fresh: `${randomUUID()}@example.com` });
    if (part === 'pending' || part === 'suspended') {
      await market.ctx.db
        .update(buyerProfiles)
        .set({ status: part })
        .where(eq(buyerProfiles.userId, owner.id));
    }
    return { caller: await cast[part](owner), request };
  }
  return { market, routes, parts: Object.keys(cast), stage };
}

export function send(caller, route, { params = {}, query = {}, body, headers }) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_slot, name) =>
    new URLSearchParams({ v: params[name] }).toString().slice(2),
  );
  const needsBody = body === undefined && ['POST', 'PUT', 'PATCH'].includes(method);
  return caller.send(
    method,
    `${path}?${new URLSearchParams(query)}`,
    needsBody ? {} : body,
    headers,
  );
}
