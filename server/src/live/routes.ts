import fastifyWebsocket from '@fastify/websocket';
import { limits, LIVE_PATH } from '@fruit-auction/contract';
import type { BidTaker } from '../auction/bid-queue';
import { heartbeatJob } from '../auction/outage';
import type { Database } from '../db/database';
import type { Subject } from '../subject';
import { Conversation } from './conversation';
import { EVENTS_CHANNEL } from './events';
import { Hub } from './hub';
import { Snapshots } from './snapshots';

const INSPECT_EVERY_MS = 1_000;
/** A phone that has lost its signal never answers a close, and must not hold up a shutdown. */
const CLOSE_TIMEOUT_MS = 2_000;

export function liveSubject(bidTaker: BidTaker, database: Pick<Database, 'listen'>): Subject {
  const hub = new Hub();
  const routes: Subject['routes'] = async (app, ctx) => {
    await database.listen(EVENTS_CHANNEL, hub);
    const services = { ctx, hub, bidTaker, snapshots: new Snapshots(ctx, hub.feeds) };
    const conversations = new Set<Conversation>();
    const inspection = setInterval(
      () => conversations.forEach((each) => each.inspect()),
      INSPECT_EVERY_MS,
    );
    app.addHook('onClose', async () => clearInterval(inspection));

    const options = { maxPayload: limits.frameBytes, closeTimeout: CLOSE_TIMEOUT_MS };
    // The socket closes itself, with the code that says what was wrong.
    await app.register(fastifyWebsocket, { options, errorHandler: () => undefined });
    app.get(LIVE_PATH, { websocket: true, schema: { hide: true } }, (socket) => {
      const conversation = new Conversation(services, socket);
      conversations.add(conversation);
      socket.on('close', () => conversations.delete(conversation));
    });
  };
  return { routes, jobs: [heartbeatJob(() => hub.hearing)] };
}
