import { dispatchStatuses, paidStatuses, tradedGrades } from '@fruit-auction/contract';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { purchaseChoicesQuery } from '@/api/endpoints/purchases';
import type { Option } from '@/components/ui/option';
import type { ChosenValues } from '@/utils/purchaseFilter';

/** What each group of the filter offers. Fruits and mandis are those that the buyer has bought. */
export function useFilterOptions(): Record<keyof ChosenValues, Option[]> {
  const { t } = useTranslation(['purchases', 'common']);
  const { fruits = [], mandis = [] } = useQuery(purchaseChoicesQuery).data ?? {};
  return {
    payment: paidStatuses.map((value) => ({ value, label: t(`payment.${value}`) })),
    dispatch: dispatchStatuses.map((value) => ({ value, label: t(`dispatchStatus.${value}`) })),
    fruit: fruits.map((value) => ({ value, label: value })),
    grade: tradedGrades.map((grade) => ({
      value: grade,
      label: t('common:gradeNamed', { grade }),
    })),
    mandiId: mandis.map(({ id, name }) => ({ value: id, label: name })),
  };
}
