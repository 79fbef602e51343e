import { z } from 'zod';
import { bidInput, type Bid } from './api/auction';
import type { LotState } from './api/lot';
import type { Notice } from './api/notices';
import type { BidRefusal } from './bid-rules';
import { uuid } from './fields';
import { API_BASE } from './route';

export const LIVE_PATH = `${API_BASE}/live`;

export const clientFrame = z.discriminatedUnion('type', [
  z.object({ type: z.literal('auth'), accessToken: z.string() }),
  z.object({ type: z.literal('sub'), lotId: uuid }),
  z.object({ type: z.literal('unsub'), lotId: uuid }),
  bidInput.extend({ type: z.literal('bid'), lotId: uuid, requestId: uuid.optional() }),
  z.object({ type: z.literal('ping') }),
]);
export type ClientFrame = z.output<typeof clientFrame>;

/** What a `refresh` frame can mark as stale. The app's query keys start with these. */
export type RefreshTopic =
  | 'account'
  | 'market'
  | 'catalogue'
  | 'explore'
  | 'myBids'
  | 'credit'
  | 'purchases'
  | 'dispatch'
  | 'ledger'
  | 'payments'
  | 'notices'
  | 'admin';

/** Each carries the lot's whole state, so a skipped frame loses nothing. */
export type LotFrame = { type: 'bid' | 'lot_status' | 'subscribed'; lotId: string } & LotState;

/** Besides the auction rules: `expired`, `idempotency_mismatch`, `not_found`, `busy` and others. */
export type Rejection = { code: string; message: string } & Partial<
  Omit<BidRefusal, 'code' | 'message'>
>;

export type ServerFrame =
  | LotFrame
  | { type: 'ready'; serverTime: string }
  | { type: 'pong'; serverTime: string }
  | { type: 'ack'; requestId?: string; bid: Bid }
  | ({ type: 'rejected'; requestId?: string; lotId?: string } & Rejection)
  // Sent whatever the user's toggles; the `notice` frame beside it is the alert.
  | { type: 'outbid'; lotId: string; minimumPaise: number }
  | { type: 'notice'; notice: Notice }
  // Tells all of a buyer's devices their alias, after their first bid on a lot.
  | { type: 'joined'; lotId: string; bidderNo: number }
  | { type: 'refresh'; topic: RefreshTopic };

export const closeCodes = {
  /** Refresh the access token, then reconnect. */
  unauthorised: 4401,
  overLimit: 4429,
  /** The server may have missed events: reconnect and refetch. */
  resync: 4503,
} as const;
