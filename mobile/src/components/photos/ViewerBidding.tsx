import type { Lot } from '@fruit-auction/contract';
import { useState } from 'react';
import { View } from 'react-native';
import { BidBar } from '@/components/bidding/BidBar';
import { Countdown } from '@/components/bidding/Countdown';
import { LivePrice } from '@/components/bidding/LivePrice';
import { ReconnectingBar } from '@/components/bidding/ReconnectingBar';
import { StandingBadge } from '@/components/bidding/StandingBadge';
import { useUser } from '@/stores/session';
import { isFinal } from '@/utils/standing';

/** The auction, under a full-screen photo. It stays when the lot ends, to show the result. */
export function ViewerBidding({ lot }: { lot: Lot }) {
  const isBuyer = useUser().role === 'buyer';
  const [wasOver] = useState(isFinal(lot.status));
  if (wasOver) return null;
  return (
    <>
      <ReconnectingBar />
      <View className="gap-2 px-gutter pt-2">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <LivePrice lot={lot} variant="figure" />
          <StandingBadge lot={lot} orStatus />
          <Countdown lot={lot} variant="figure" />
        </View>
        {isBuyer && <BidBar lot={lot} />}
      </View>
    </>
  );
}
