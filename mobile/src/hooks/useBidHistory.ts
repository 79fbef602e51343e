import type { Bid, Lot } from '@fruit-auction/contract';
import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { bidHistoryQuery } from '@/api/endpoints/auction';
import { serverNowMs } from '@/lib/serverClock';
import { useUser } from '@/stores/session';
import { useLiveLot } from './useLiveLot';

const FILL_GAP_AFTER_MS = 400;

/** The lot's high bid as a line of history, if it directly follows the newest line we have. */
function nextLine(lot: Lot, newest: Bid | undefined): Bid | null {
  const { highBidId, pricePerCratePaise, highBidderNo, endsAt } = lot;
  const follows = newest ? lot.seq === newest.seq + 1 : lot.bidCount === 1;
  if (!follows || !highBidId || !pricePerCratePaise || !highBidderNo || !endsAt) return null;
  return {
    id: highBidId,
    lotId: lot.id,
    seq: lot.seq,
    pricePerCratePaise,
    placedAt: new Date(serverNowMs()).toISOString(),
    endsAt,
    bidderNo: highBidderNo,
    mine: highBidderNo === lot.myBidderNo,
    bidderName: null,
  };
}

/** Grows from the price frames, so thousands of watchers do not each fetch it after every bid. */
export function useBidHistory(fetched: Lot) {
  const lot = useLiveLot(fetched);
  const queryClient = useQueryClient();
  const query = useInfiniteQuery(bidHistoryQuery(lot.id));
  const { refetch, isFetching, isSuccess } = query;
  const newest = query.data?.pages[0]?.items[0];
  const isBehind =
    isSuccess && lot.highBidId !== (newest?.id ?? null) && lot.seq > (newest?.seq ?? 0);
  // Staff see bidders' names, which frames do not carry.
  const canAppend = useUser().role === 'buyer' && lot.status === 'live';

  useEffect(() => {
    const line = isBehind && canAppend ? nextLine(lot, newest) : null;
    if (!line) return;
    queryClient.setQueryData(bidHistoryQuery(lot.id).queryKey, (history) => {
      const [first, ...older] = history?.pages ?? [];
      if (!history || !first || first.items[0]?.id !== newest?.id) return undefined;
      return { ...history, pages: [{ ...first, items: [line, ...first.items] }, ...older] };
    });
  }, [isBehind, canAppend, lot, newest, queryClient]);

  useEffect(() => {
    if (!isBehind || isFetching) return;
    const timer = setTimeout(
      () => void refetch(),
      canAppend ? FILL_GAP_AFTER_MS : FILL_GAP_AFTER_MS / 4,
    );
    return () => clearTimeout(timer);
  }, [isBehind, isFetching, canAppend, refetch]);

  return { query, myBidderNo: lot.myBidderNo, bidCount: lot.bidCount };
}
