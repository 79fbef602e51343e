import { formatRupees, type Payment } from '@fruit-auction/contract';
import type { Href } from 'expo-router';
import i18next from 'i18next';
import type { StatusTone } from '@/constants/tones';

const tones = {
  initiated: 'warning',
  underReview: 'warning',
  succeeded: 'success',
  partRefunded: 'success',
  refunded: 'neutral',
  failed: 'danger',
} satisfies Record<string, StatusTone>;

const instruments = ['upi', 'card', 'netbanking', 'wallet'] as const;

const translate = () => i18next.getFixedT(null, 'payments');

/** The status as a buyer needs it: money that awaits an admin has not "failed". */
export function standingOfPayment({ status, underReview, refundedPaise }: Payment) {
  if (underReview && (status === 'initiated' || status === 'failed')) return 'underReview';
  return status === 'succeeded' && refundedPaise > 0 ? 'partRefunded' : status;
}

export function describePayment(payment: Payment) {
  const t = translate();
  const standing = standingOfPayment(payment);
  const amounts = {
    amount: formatRupees(payment.amountPaise),
    refunded: formatRupees(payment.refundedPaise),
  };
  const cause = standing === 'failed' && payment.failure && t(`failures.${payment.failure}`);
  return {
    standing,
    tone: tones[standing],
    badge: t(`standings.${standing}.badge`),
    title: t(`standings.${standing}.title`),
    message: [cause, t(`standings.${standing}.message`, amounts)].filter(Boolean).join(' '),
  };
}

export function methodName({ method, instrument }: Pick<Payment, 'method' | 'instrument'>): string {
  return translate()(`methods.${instruments.find((name) => name === instrument) ?? method}`);
}

export function retryHref({ amountPaise, purchaseId }: Payment, lotId?: string): Href {
  return {
    pathname: '/pay',
    params: { amountPaise, ...(purchaseId && { purchaseId }), ...(lotId && { lotId }) },
  };
}
