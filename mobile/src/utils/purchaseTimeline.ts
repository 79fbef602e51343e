import { formatRupees, type AppliedCredit, type PurchaseDetail } from '@fruit-auction/contract';
import type { TFunction } from 'i18next';
import type { IconName } from '@/components/ui/Icon';

export interface Step {
  icon: IconName;
  title: string;
  detail?: string | null;
  /** Absent on a step that is still to come. */
  at?: string;
  paymentId?: string | null;
}

type Translate = TFunction<'purchases'>;

function creditStep(credit: AppliedCredit, t: Translate): Step {
  const amount = formatRupees(Math.abs(credit.amountPaise));
  const refunded = credit.amountPaise < 0;
  return {
    icon: refunded ? 'rotate-ccw' : 'credit-card',
    title: t(`timeline.${refunded ? 'refunded' : credit.source}`, { amount }),
    detail: credit.reference,
    at: credit.appliedAt,
    paymentId: credit.paymentId,
  };
}

/** What has happened, oldest first, and then what is still to come. */
export function timelineOf(purchase: PurchaseDetail, t: Translate): Step[] {
  const { createdAt, applied, dispatchedAt, vehicleNo, duePaise } = purchase;
  const price = formatRupees(purchase.pricePerCratePaise);
  const past: Step[] = [
    { icon: 'award', title: t('timeline.won', { price }), at: createdAt },
    ...applied.map((credit) => creditStep(credit, t)),
  ];
  const toCome: Step[] = [];

  if (duePaise > 0) {
    toCome.push({ icon: 'credit-card', title: t('amountDue', { amount: formatRupees(duePaise) }) });
  } else {
    past.push({ icon: 'check', title: t('timeline.paidInFull'), at: applied.at(-1)?.appliedAt });
  }
  if (dispatchedAt) {
    const later = past.findIndex((step) => (step.at ?? '') > dispatchedAt);
    past.splice(later < 0 ? past.length : later, 0, {
      icon: 'truck',
      title: t('dispatchStatus.dispatched'),
      detail: vehicleNo && t('vehicle', { vehicleNo }),
      at: dispatchedAt,
    });
  } else {
    toCome.push({ icon: 'truck', title: t('dispatchStatus.awaiting') });
  }
  return [...past, ...toCome];
}
