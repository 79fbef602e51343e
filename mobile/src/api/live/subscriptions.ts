import { limits } from '@fruit-auction/contract';
import { sendFrame } from './socket';

/** Changes are sent together, so rows that merely scroll past cost no frames. */
const SETTLE_MS = 50;

const watchers = new Map<string, number>();
const subscribed = new Set<string>();
let pending: ReturnType<typeof setTimeout> | undefined;

function reconcile(): void {
  pending = undefined;
  for (const lotId of subscribed) {
    if (watchers.has(lotId)) continue;
    subscribed.delete(lotId);
    sendFrame({ type: 'unsub', lotId });
  }
  for (const lotId of watchers.keys()) {
    if (subscribed.has(lotId) || subscribed.size >= limits.subscriptionsPerSocket) continue;
    if (sendFrame({ type: 'sub', lotId })) subscribed.add(lotId);
  }
}

function countWatcher(lotId: string, change: 1 | -1): void {
  const count = (watchers.get(lotId) ?? 0) + change;
  if (count > 0) watchers.set(lotId, count);
  else watchers.delete(lotId);
  pending ??= setTimeout(reconcile, SETTLE_MS);
}

/** One subscription serves everything that shows the lot. */
export function followLot(lotId: string): () => void {
  countWatcher(lotId, 1);
  return () => countWatcher(lotId, -1);
}

/** A new socket knows nothing of the old one's lots. Each `sub` is answered with the lot's state. */
export function resubscribe(): void {
  subscribed.clear();
  reconcile();
}
