import {
  amountPaise,
  formatRupees,
  offlineMethods,
  offlinePaymentInput,
  parseRupees,
  paymentRoutes,
  typed,
  type OfflinePaymentInput,
} from '@fruit-auction/contract';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ApiError } from '@/api/ApiError';
import { moneyTopics } from '@/api/endpoints/payments';
import { EntryForm } from '@/components/ledger/EntryForm';
import { FormChoice, FormMoney, FormText } from '@/components/ui/FormFields';
import { useAction } from '@/hooks/useAction';
import { useZodForm } from '@/hooks/useZodForm';
import { confirm } from '@/stores/overlays';
import { formatDateTime } from '@/utils/dates';
import { slotValues } from '@/utils/describeError';

const recordForm = offlinePaymentInput.extend({ amountPaise: typed(parseRupees, amountPaise) });

export function OfflinePaymentScreen() {
  const { t } = useTranslation('payments');
  const { id } = useLocalSearchParams<{ id: string }>();
  const form = useZodForm(recordForm, { amountPaise: '', method: 'cash', reference: '' });
  const { control } = form;
  const record = useAction(paymentRoutes.record, { stale: moneyTopics });

  async function save(body: OfflinePaymentInput): Promise<string | undefined> {
    try {
      await record.mutateAsync({ params: { id }, body });
      return t('record.done', { amount: formatRupees(body.amountPaise) });
    } catch (error) {
      if (!(error instanceof ApiError) || error.code !== 'repeated_reference') throw error;
      const when = formatDateTime(String(error.details.recordedAt));
      const agreed = await confirm({
        title: t('record.repeat.title'),
        message: t('record.repeat.message', { replace: { ...slotValues(error.details), when } }),
        confirmLabel: t('record.repeat.confirm'),
        destructive: true,
      });
      return agreed ? save({ ...body, allowRepeat: true }) : undefined;
    }
  }

  const entered = parseRupees(form.watch('amountPaise'));
  return (
    <EntryForm
      buyerId={id}
      title={t('record.title')}
      form={form}
      changePaise={entered.ok ? -entered.value : undefined}
      save={save}
    >
      <FormMoney large control={control} name="amountPaise" label={t('amount')} />
      <FormChoice
        control={control}
        name="method"
        label={t('method')}
        options={offlineMethods.map((value) => ({ value, label: t(`methods.${value}`) }))}
      />
      <FormText
        control={control}
        name="reference"
        label={t('reference')}
        hint={t('record.referenceHint')}
        autoCapitalize="none"
        autoCorrect={false}
      />
    </EntryForm>
  );
}
