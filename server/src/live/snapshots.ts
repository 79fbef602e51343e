import { closeCodes } from '@fruit-auction/contract';
import { sql } from 'drizzle-orm';
import { overseesMandi } from '../accounts/authority';
import { lotFrame } from '../auction/lot-frame';
import { shownToBuyers } from '../catalogue/lot-view';
import type { Actor, Context } from '../context';
import { uuidArray } from '../db/database';
import { lots } from '../db/schema/catalogue';
import { notFound } from '../http/errors';
import type { LotFeeds } from './lot-feeds';
import type { Peer } from './peer';

interface Subscription {
  lotId: string;
  peer: Peer;
  actor: Actor;
}

/** Answers each `sub` with the lot's state. A crowd that reconnects at once shares its queries. */
export class Snapshots {
  private waiting: Subscription[] = [];
  private reading = false;

  constructor(
    private readonly ctx: Context,
    private readonly feeds: LotFeeds,
  ) {}

  /** Watching starts before the read, so that no change can fall between the two. */
  subscribe(subscription: Subscription): void {
    this.feeds.watch(subscription.lotId, subscription.peer);
    this.waiting.push(subscription);
    if (!this.reading) void this.drain();
  }

  private async drain() {
    this.reading = true;
    while (this.waiting.length > 0) {
      const batch = this.waiting.splice(0);
      await this.answer(batch).catch((err: unknown) => {
        this.ctx.log.error({ err }, 'reading subscribed lots failed');
        for (const { peer } of batch) peer.close(closeCodes.resync, 'reconnect and refetch');
      });
    }
    this.reading = false;
  }

  private async answer(batch: Subscription[]) {
    const rows = await this.ctx.db
      .select({ lot: lots, shown: sql<boolean>`${shownToBuyers}` })
      .from(lots)
      .where(sql`${lots.id} = any(${uuidArray(new Set(batch.map(({ lotId }) => lotId)))})`);
    const rowsById = new Map(rows.map((row) => [row.lot.id, row]));
    for (const { lotId, peer, actor } of batch) {
      const row = rowsById.get(lotId);
      if (row && (row.shown || overseesMandi(actor, row.lot.mandiId))) {
        peer.send(lotFrame('subscribed', row.lot));
      } else {
        this.feeds.unwatch(lotId, peer);
        peer.send({ type: 'rejected', lotId, ...notFound('lot').body });
      }
    }
  }
}
