import { addDays, istDay, istTime, type Instant } from '@fruit-auction/contract';
import i18next from 'i18next';
import { serverNowMs } from '@/lib/serverClock';

// Everything here is in IST, whatever the phone's zone. A day such as `2027-01-06` is accepted too.

function partsOf(instant: Instant) {
  const [year, month, day] = istDay(instant).split('-').map(Number);
  return { year, day, month: i18next.t('months').split(' ')[(month ?? 1) - 1] };
}

/** `Jan 2027` */
export function formatMonth(instant: Instant): string {
  const { month, year } = partsOf(instant);
  return `${month} ${year}`;
}

/** `6 Jan` */
export function formatShortDay(instant: Instant): string {
  const { day, month } = partsOf(instant);
  return `${day} ${month}`;
}

/** `6 Jan 2027` */
export function formatDay(instant: Instant): string {
  return `${partsOf(instant).day} ${formatMonth(instant)}`;
}

/** `6 Jan 2027, 14:05` */
export function formatDateTime(instant: Instant): string {
  return `${formatDay(instant)}, ${istTime(instant)}`;
}

/** `Today, 14:05`, `Tomorrow, 06:00`, or the full date beyond yesterday and tomorrow. */
export function formatWhen(instant: Instant): string {
  const today = istDay(serverNowMs());
  const near = {
    [addDays(today, -1)]: i18next.t('yesterday'),
    [today]: i18next.t('today'),
    [addDays(today, 1)]: i18next.t('tomorrow'),
  };
  return `${near[istDay(instant)] ?? formatDay(instant)}, ${istTime(instant)}`;
}
