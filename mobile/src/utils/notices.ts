import { formatRupees, type Notice, type NoticeKind } from '@fruit-auction/contract';
import i18next from 'i18next';
import type { StatusTone } from '@/constants/tones';

const tones: Record<NoticeKind, StatusTone> = {
  outbid: 'danger',
  won: 'success',
  lost: 'neutral',
  withdrawn: 'warning',
  starting: 'neutral',
  dispatched: 'success',
  approved: 'success',
  suspended: 'danger',
  limit_changed: 'neutral',
  payment_succeeded: 'success',
  payment_failed: 'danger',
  refunded: 'warning',
  adjusted: 'neutral',
};

export function describeNotice({ kind, lotNo, lotTitle, amountPaise = 0 }: Notice) {
  const values = {
    lot: `${i18next.t('lotNo', { number: lotNo })} · ${lotTitle}`,
    amount: formatRupees(Math.abs(amountPaise)),
  };
  const wording = kind === 'adjusted' && amountPaise < 0 ? 'credited' : kind;
  return {
    title: i18next.t(`kinds.${wording}.title`, { ns: 'notices', ...values }),
    message: i18next.t(`kinds.${wording}.message`, { ns: 'notices', ...values }),
    tone: tones[kind],
  };
}

/** The screen that a notice opens, whether from an alert, the list or a push. */
export function noticeHref(
  notice: Pick<Notice, 'kind' | 'lotId' | 'purchaseId' | 'paymentId'>,
): string {
  if (notice.kind === 'dispatched' && notice.purchaseId) return `/purchases/${notice.purchaseId}`;
  if (notice.paymentId) return `/payments/${notice.paymentId}`;
  if (notice.lotId) return `/lots/${notice.lotId}`;
  return notice.kind === 'approved' ? '/catalogue' : '/ledger';
}
