import type { ServerFrame } from '@fruit-auction/contract';
import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { showAlert } from '@/api/live/alerts';
import { checkLink, onFrame, openLink } from '@/api/live/socket';
import { resubscribe } from '@/api/live/subscriptions';
import { markStale, markStaleOnNews } from '@/api/queries';
import { probeServer } from '@/api/reachability';
import { queryClient } from '@/lib/queryClient';
import { forgetLots, learnLotState, learnMyAlias } from '@/stores/liveLots';
import { isOnline } from '@/stores/network';

/** Nothing that happened while we were away will be announced, so everything is read again. */
function catchUp(): void {
  resubscribe();
  if (!isOnline()) void probeServer();
  void queryClient.invalidateQueries();
}

function handleFrame(frame: ServerFrame): void {
  switch (frame.type) {
    case 'ready':
      return catchUp();
    case 'bid':
    case 'subscribed':
      return learnLotState(frame.lotId, frame);
    case 'lot_status':
      learnLotState(frame.lotId, frame);
      // For what no frame carries: the purchase and the next lot.
      return markStale('lot');
    case 'joined':
      learnMyAlias(frame.lotId, frame.bidderNo);
      return markStale('credit', 'myBids');
    case 'outbid':
      return markStale('credit', 'myBids');
    case 'notice':
      showAlert(frame.notice);
      return markStale('notices');
    case 'refresh':
      return markStaleOnNews(frame.topic);
  }
}

/** Holds the socket open for the signed-in user, and feeds what it hears to the stores. */
export function useLiveLink(): void {
  useEffect(() => {
    const foreground = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      checkLink();
      catchUp();
    });
    const stops = [
      () => foreground.remove(),
      onlineManager.subscribe((online) => online && checkLink()),
      onFrame(handleFrame),
      openLink(),
      forgetLots,
    ];
    return () => stops.forEach((stop) => stop());
  }, []);
}
