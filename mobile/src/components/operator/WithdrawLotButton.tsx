import { auctionRoutes, type Lot } from '@fruit-auction/contract';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { useOnline } from '@/stores/network';
import { confirm } from '@/stores/overlays';
import { useFloorAction } from './useFloorAction';

type WithdrawLotButtonProps = { lot: Lot } & Pick<ButtonProps, 'size' | 'className'>;

export function WithdrawLotButton({ lot, ...look }: WithdrawLotButtonProps) {
  const { t } = useTranslation('operator');
  const withdraw = useFloorAction(auctionRoutes.withdraw);

  async function press() {
    const confirmed = await confirm({
      title: t('withdraw.title', { number: lot.lotNo }),
      message: t(lot.status === 'live' ? 'withdraw.live' : 'withdraw.draft'),
      confirmLabel: t('withdraw.confirm'),
      destructive: true,
    });
    if (confirmed) withdraw.mutate({ params: { id: lot.id } });
  }

  return (
    <Button
      {...look}
      variant="secondary"
      label={t('withdraw.action')}
      accessibilityLabel={t('withdraw.named', { number: lot.lotNo })}
      loading={withdraw.isPending}
      disabled={!useOnline()}
      onPress={() => void press()}
    />
  );
}
