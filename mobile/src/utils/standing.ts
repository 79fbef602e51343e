import type { Lot, LotStatus } from '@fruit-auction/contract';
import type { StatusTone } from '@/constants/tones';

export type Standing = 'leading' | 'outbid' | 'won' | 'lost';

export const standingTones: Record<Standing, StatusTone> = {
  leading: 'success',
  won: 'success',
  outbid: 'danger',
  lost: 'danger',
};

export function isFinal(status: LotStatus): boolean {
  return status !== 'draft' && status !== 'live';
}

/** Won and lost follow the status that the server sent, never the countdown. */
export function standingOf(lot: Lot): Standing | null {
  if (lot.myBidderNo === null) return null;
  const onTop = lot.highBidderNo === lot.myBidderNo;
  if (lot.status === 'live') return onTop ? 'leading' : 'outbid';
  if (lot.status === 'sold') return onTop ? 'won' : 'lost';
  return null;
}
