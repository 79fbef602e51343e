import {
  istDay,
  tidyLine,
  type DispatchStatus,
  type Grade,
  type Instant,
  type PaidStatus,
  type Purchase,
} from '@fruit-auction/contract';
import type { PurchaseQuery } from '@/api/endpoints/purchases';
import { daysOf, type Period } from './periods';

export interface ChosenValues {
  payment: PaidStatus[];
  dispatch: DispatchStatus[];
  fruit: string[];
  grade: Grade[];
  mandiId: string[];
}

export interface ChosenFilter extends ChosenValues {
  period: Period;
}

export const filterGroups = ['payment', 'dispatch', 'fruit', 'grade', 'mandiId'] as const;

export const noFilter: ChosenFilter = {
  period: { name: 'all' },
  payment: [],
  dispatch: [],
  fruit: [],
  grade: [],
  mandiId: [],
};

export function countChosen(filter: ChosenFilter): number {
  const values = filterGroups.flatMap((group): string[] => filter[group]);
  return values.length + (filter.period.name === 'all' ? 0 : 1);
}

/** Holds only what narrows the list, so no filter at all is `{}`. */
export function toPurchaseQuery(filter: ChosenFilter, search: string, now: Instant): PurchaseQuery {
  const query: PurchaseQuery = {
    ...daysOf(filter.period, now),
    q: tidyLine(search),
    payment: filter.payment.join(),
    dispatch: filter.dispatch.length === 1 ? filter.dispatch[0] : undefined,
    fruit: filter.fruit,
    grade: filter.grade.join(),
    mandiId: filter.mandiId.join(),
  };
  return Object.fromEntries(Object.entries(query).filter(([, value]) => value?.length));
}

export type HistoryRow = Purchase | { id: string; day: string };

/** Puts a heading before each IST day's purchases. */
export function groupByDay(purchases: Purchase[]): HistoryRow[] {
  return purchases.flatMap((purchase, index) => {
    const day = istDay(purchase.createdAt);
    const previous = purchases[index - 1];
    return previous && istDay(previous.createdAt) === day ? purchase : [{ id: day, day }, purchase];
  });
}
