import { closeCodes, limits, type RefreshTopic } from '@fruit-auction/contract';
import type { SignedInActor } from '../accounts/access-tokens';
import type { Listener } from '../db/database';
import type { Audience, LiveEvent } from './events';
import { LotFeeds } from './lot-feeds';
import { encodeFrame, type Peer } from './peer';

const REFRESH_EVERY_MS = 1_000;

const belongsTo = (actor: SignedInActor, audience: Audience) =>
  audience === 'everyone' || audience === actor.role || audience === `mandi:${actor.mandiId}`;

/** This server's signed-in sockets. It hears every server's events and passes each to its readers. */
export class Hub implements Listener {
  readonly feeds = new LotFeeds();
  /** While false, a socket would miss events, so none is admitted. */
  hearing = false;
  /** Rises with every sign-out, so that a sign-in checked meanwhile can be checked again. */
  revocations = 0;
  private readonly peersByUser = new Map<string, Map<Peer, SignedInActor>>();
  /** Refreshes sent within the last second, and whether each has been asked for again since. */
  private readonly recentRefreshes = new Map<string, boolean>();

  /** Past the limit the oldest socket goes: on patchy 4G it is the one most likely to be dead. */
  join(peer: Peer, actor: SignedInActor): void {
    const peers = this.peersByUser.get(actor.id) ?? new Map<Peer, SignedInActor>();
    this.peersByUser.set(actor.id, peers.set(peer, actor));
    if (peers.size <= limits.socketsPerUser) return;
    const [oldest] = peers.keys();
    oldest!.close(closeCodes.overLimit, 'too many sockets');
    this.leave(oldest!, actor);
  }

  leave(peer: Peer, actor: SignedInActor): void {
    for (const lotId of peer.lotIds) this.feeds.unwatch(lotId, peer);
    const peers = this.peersByUser.get(actor.id);
    peers?.delete(peer);
    if (peers?.size === 0) this.peersByUser.delete(actor.id);
  }

  onPayload = (payload: string): void => {
    for (const event of JSON.parse(payload) as LiveEvent[]) this.deliver(event);
  };

  onConnection = (connected: boolean): void => {
    this.hearing = connected;
    for (const [peer] of this.everyPeer()) peer.close(closeCodes.resync, 'reconnect and refetch');
  };

  private *everyPeer() {
    for (const peers of this.peersByUser.values()) yield* peers;
  }

  private deliver(event: LiveEvent) {
    if (event.to === 'lot') return this.feeds.announce(event.frame);
    if (event.to === 'audience')
      return event.topics.forEach((topic) => this.refresh(event.audience, topic));
    if (event.to === 'revoke') this.revocations += 1;
    for (const [peer, { loginId }] of this.peersByUser.get(event.userId) ?? []) {
      if (event.to === 'user') peer.send(event.frame);
      else if ((event.loginId ?? loginId) === loginId)
        peer.close(closeCodes.unauthorised, 'signed out');
    }
  }

  private refresh(audience: Audience, topic: RefreshTopic) {
    const key = `${audience} ${topic}`;
    const sentRecently = this.recentRefreshes.has(key);
    this.recentRefreshes.set(key, sentRecently);
    if (sentRecently) return;

    const frame = encodeFrame({ type: 'refresh', topic });
    for (const [peer, actor] of this.everyPeer())
      if (belongsTo(actor, audience)) peer.sendEncoded(frame);
    setTimeout(() => {
      const askedAgain = this.recentRefreshes.get(key);
      this.recentRefreshes.delete(key);
      if (askedAgain) this.refresh(audience, topic);
    }, REFRESH_EVERY_MS).unref();
  }
}
