import {
  adjustmentInput,
  amountPaise,
  entrySides,
  ledgerRoutes,
  parseRupees,
  typed,
} from '@fruit-auction/contract';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { moneyTopics } from '@/api/endpoints/payments';
import { FormChoice, FormMoney, FormText } from '@/components/ui/FormFields';
import { useAction } from '@/hooks/useAction';
import { useZodForm } from '@/hooks/useZodForm';
import { EntryForm } from './EntryForm';

const adjustForm = adjustmentInput.extend({ amountPaise: typed(parseRupees, amountPaise) });

export function AdjustmentScreen() {
  const { t } = useTranslation('payments');
  const { id } = useLocalSearchParams<{ id: string }>();
  const form = useZodForm(adjustForm, { side: 'credit', amountPaise: '', reason: '' });
  const { control, watch } = form;
  const adjust = useAction(ledgerRoutes.adjust, { stale: moneyTopics });
  const side = watch('side');
  const entered = parseRupees(watch('amountPaise'));
  return (
    <EntryForm
      buyerId={id}
      title={t('adjust.title')}
      form={form}
      changePaise={entered.ok ? entered.value * (side === 'debit' ? 1 : -1) : undefined}
      save={(body) => adjust.mutateAsync({ params: { id }, body }).then(() => t('adjust.done'))}
    >
      <FormChoice
        control={control}
        name="side"
        label={t('adjust.side')}
        hint={t(`adjust.hints.${side}`)}
        options={entrySides.map((value) => ({ value, label: t(`sides.${value}`) }))}
      />
      <FormMoney large control={control} name="amountPaise" label={t('amount')} />
      <FormText
        multiline
        control={control}
        name="reason"
        label={t('reason')}
        hint={t('adjust.reasonHint')}
      />
    </EntryForm>
  );
}
