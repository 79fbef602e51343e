import { setImmediate as yieldToOthers } from 'node:timers/promises';
import type { LotFrame } from '@fruit-auction/contract';
import { encodeFrame, type Peer } from './peer';

const SENDS_BETWEEN_YIELDS = 100;

interface Feed {
  /** Each watcher, with the last price frame that it was sent. */
  watchers: Map<Peer, Buffer | undefined>;
  newestPrice?: Buffer;
}

/**
 * Sends lot frames to their watchers. Prices go out in rounds, and each watcher gets the newest at
 * its turn, so a crowd falls at most one round behind. A change of status is never skipped.
 */
export class LotFeeds {
  private readonly feeds = new Map<string, Feed>();
  private readonly behind = new Set<Feed>();
  private sending = false;

  watch(lotId: string, peer: Peer): void {
    const feed: Feed = this.feeds.get(lotId) ?? { watchers: new Map() };
    this.feeds.set(lotId, feed);
    if (!feed.watchers.has(peer)) feed.watchers.set(peer, feed.newestPrice);
    peer.lotIds.add(lotId);
  }

  unwatch(lotId: string, peer: Peer): void {
    const watchers = this.feeds.get(lotId)?.watchers;
    watchers?.delete(peer);
    if (watchers?.size === 0) this.feeds.delete(lotId);
    peer.lotIds.delete(lotId);
  }

  announce(frame: LotFrame): void {
    const feed = this.feeds.get(frame.lotId);
    if (!feed) return;
    const encoded = encodeFrame(frame);
    if (frame.type === 'bid') {
      feed.newestPrice = encoded;
      this.behind.add(feed);
      if (!this.sending) void this.sendRounds();
      return;
    }
    for (const peer of feed.watchers.keys()) {
      this.catchUp(feed, peer);
      peer.sendEncoded(encoded);
    }
  }

  private catchUp({ watchers, newestPrice }: Feed, peer: Peer) {
    if (!newestPrice || !watchers.has(peer) || watchers.get(peer) === newestPrice) return;
    watchers.set(peer, newestPrice);
    peer.sendEncoded(newestPrice);
  }

  private async sendRounds() {
    this.sending = true;
    let sends = 0;
    // A feed whose price moves during its round is added again, behind the others.
    for (const feed of this.behind) {
      this.behind.delete(feed);
      for (const peer of feed.watchers.keys()) {
        this.catchUp(feed, peer);
        if (++sends % SENDS_BETWEEN_YIELDS === 0) await yieldToOthers();
      }
    }
    this.sending = false;
  }
}
