import { formatRupees, minimumBidPaise, type Lot, type Rejection } from '@fruit-auction/contract';
import i18next from 'i18next';
import { useEffect, useRef, useState } from 'react';
import { placeBid } from '@/api/live/placeBid';
import { buzz } from '@/lib/haptics';
import { confirm, toast } from '@/stores/overlays';
import { describeRefusal } from '@/utils/describeError';
import { standingOf } from '@/utils/standing';

const UNUSUAL_TIMES_MINIMUM = 1.5;

/** A second question, for the two bids that are more often slips than meant. */
async function isMeant(lot: Lot, pricePaise: number): Promise<boolean> {
  const minimumPaise = minimumBidPaise(lot);
  const values = {
    price: formatRupees(pricePaise),
    current: formatRupees(lot.pricePerCratePaise ?? 0),
    minimum: formatRupees(minimumPaise),
  };
  const ask = (doubt: 'ownLead' | 'unusual') =>
    confirm({
      title: i18next.t(`${doubt}.title`, { ns: 'bidding' }),
      message: i18next.t(`${doubt}.message`, { ns: 'bidding', ...values }),
      confirmLabel: i18next.t(`${doubt}.confirm`, { ns: 'bidding', ...values }),
    });
  if (standingOf(lot) === 'leading' && !(await ask('ownLead'))) return false;
  return pricePaise <= minimumPaise * UNUSUAL_TIMES_MINIMUM || ask('unusual');
}

/** Places a bid at exactly the given price. A refusal goes to the caller, or to a toast if it is gone. */
export function useBidSubmission(lot: Lot, onPlaced: () => void) {
  const [refused, setRefused] = useState<{ pricePaise: number; refusal: Rejection }>();
  const shown = useRef(false);
  const submitting = useRef(false);
  useEffect(() => {
    shown.current = true;
    return () => {
      shown.current = false;
    };
  }, []);

  const submit = async (pricePaise: number) => {
    if (submitting.current) return;
    submitting.current = true;
    setRefused(undefined);
    const outcome = (await isMeant(lot, pricePaise)) ? await placeBid(lot.id, pricePaise) : null;
    submitting.current = false;
    if (!outcome) return;

    buzz(outcome.placed ? 'success' : 'danger');
    if (shown.current) {
      if (!outcome.placed) return setRefused({ pricePaise, refusal: outcome.refusal });
      return onPlaced();
    }
    toast({
      tone: outcome.placed ? 'success' : 'danger',
      title: outcome.placed
        ? i18next.t('placedAfterAll', { ns: 'bidding', price: formatRupees(pricePaise) })
        : describeRefusal(outcome.refusal, 'bidding'),
      message: `${i18next.t('lotNo', { number: lot.lotNo })} · ${lot.variety} ${lot.fruit}`,
    });
  };

  return { refused, submit };
}
