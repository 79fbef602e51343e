import i18next from 'i18next';
import type { BidState } from '@/utils/bidState';
import { describeRefusal } from '@/utils/describeError';

/** Why the bid button is disabled, or null if it is not. */
export function bidReason(state: BidState): string | null {
  if (state.kind === 'ready') return null;
  if (state.kind === 'refused') return describeRefusal(state.refusal, 'bidding');
  return i18next.t(`waiting.${state.on}`, { ns: 'bidding' });
}
