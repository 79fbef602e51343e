import { dispatchInput, purchaseRoutes, type Consignment } from '@fruit-auction/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FormError, FormText } from '@/components/ui/FormFields';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { useAction } from '@/hooks/useAction';
import { useZodForm } from '@/hooks/useZodForm';
import { toast } from '@/stores/overlays';
import { ConsignmentFacts } from './ConsignmentFacts';

const vehicleForm = dispatchInput.pick({ vehicleNo: true });

interface ConfirmDispatchSheetProps {
  items: Consignment[];
  onDone: () => void;
  onClose: () => void;
}

export function ConfirmDispatchSheet({ items, onDone, onClose }: ConfirmDispatchSheetProps) {
  const { t } = useTranslation('purchases');
  const { control, submit } = useZodForm(vehicleForm, { vehicleNo: '' });
  const dispatch = useAction(purchaseRoutes.confirmDispatch, {
    stale: ['dispatch'],
    onSuccess: ({ count }) => {
      toast({ title: t('dispatch.done', { count }), tone: 'success' });
      onDone();
    },
  });
  const purchaseIds = items.map((item) => item.id);
  const buyers = new Map(items.map((item) => [item.buyerId, item.businessName]));
  return (
    <Sheet
      visible
      title={t('dispatch.action', { count: items.length })}
      onClose={onClose}
      footer={
        <>
          <FormError control={control} />
          <Button
            label={t('dispatch.confirm')}
            loading={dispatch.isPending}
            disabled={items.length === 0}
            onPress={submit((form) => dispatch.mutateAsync({ body: { ...form, purchaseIds } }))}
          />
        </>
      }
    >
      <FormText
        control={control}
        name="vehicleNo"
        label={t('dispatch.vehicleNo')}
        hint={t('dispatch.vehicleHint')}
        placeholder="DL 1L AB 1234"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {[...buyers].map(([buyerId, businessName]) => (
        <Section key={buyerId} title={businessName}>
          {items
            .filter((item) => item.buyerId === buyerId)
            .map((item) => (
              <View key={item.id} className="flex-row">
                <ConsignmentFacts item={item} />
              </View>
            ))}
        </Section>
      ))}
    </Sheet>
  );
}
