import type { Lot } from '@fruit-auction/contract';
import { useBidsUnderWay } from '@/api/live/placeBid';
import { useLink } from '@/api/live/socket';
import { useOnline } from '@/stores/network';
import { useUser } from '@/stores/session';
import type { BidContext } from '@/utils/bidState';
import { useCredit } from './useCredit';
import { useLiveLot } from './useLiveLot';
import { useSecondsLeft } from './useSecondsLeft';

export function useBidContext(fetched: Lot): BidContext {
  const lot = useLiveLot(fetched);
  return {
    lot,
    user: useUser(),
    credit: useCredit().data,
    timeIsUp: useSecondsLeft(lot.status === 'live' ? lot.endsAt : null, (seconds) => seconds === 0),
    link: useLink(({ status }) => status),
    online: useOnline(),
    underWay: useBidsUnderWay((phases) => phases[lot.id]),
  };
}
