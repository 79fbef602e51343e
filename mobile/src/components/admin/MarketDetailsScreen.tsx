import { marketInput, marketRoutes, type MarketDetails } from '@fruit-auction/contract';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { marketDetailsQuery } from '@/api/endpoints/market';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { goBack } from '@/components/shared/ScreenHeader';
import { Button } from '@/components/ui/Button';
import { FormError, FormText } from '@/components/ui/FormFields';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useZodForm } from '@/hooks/useZodForm';

const MARKET_TAB = '/admin/market';

function DetailsForm({ details }: { details: MarketDetails }) {
  const { t } = useTranslation(['admin', 'common']);
  const { control, submit, formState } = useZodForm(marketInput, details);
  const allowLeaving = useLeaveGuard(formState.isDirty);
  const save = useAction(marketRoutes.saveDetails, {
    stale: ['market'],
    onSuccess: () => {
      allowLeaving();
      goBack(MARKET_TAB);
    },
  });
  return (
    <>
      <Text tone="muted">{t('details.intro')}</Text>
      <FormText control={control} name="name" label={t('details.name')} autoCapitalize="words" />
      <FormText control={control} name="address" label={t('details.address')} multiline />
      <FormText
        control={control}
        name="gstNo"
        label={t('buyer.gstNo')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormText
        control={control}
        name="phone"
        label={t('buyer.phone')}
        hint={t('details.phoneHint')}
        inputMode="tel"
      />
      <FormError control={control} />
      <Button
        label={t('common:save')}
        loading={save.isPending}
        onPress={submit((body) => save.mutateAsync({ body }))}
      />
    </>
  );
}

export function MarketDetailsScreen() {
  const { t } = useTranslation('admin');
  const details = useQuery(marketDetailsQuery);
  return (
    <Screen title={t('details.title')} back={MARKET_TAB}>
      <QueryView query={details}>{(data) => <DetailsForm details={data} />}</QueryView>
    </Screen>
  );
}
