import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { FetchedDocument } from '@/api/documents';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { HAND_OVER, handOver } from '@/lib/handOver';
import { useOnline } from '@/stores/network';
import { toast } from '@/stores/overlays';
import { describeError } from '@/utils/describeError';

interface DocumentButtonProps extends Omit<ButtonProps, 'onPress'> {
  load: () => Promise<FetchedDocument>;
}

/** Fetches a document, then opens the phone's share sheet or saves it from the browser. */
export function DocumentButton({ load, disabled, ...button }: DocumentButtonProps) {
  const { t } = useTranslation('purchases');
  const online = useOnline();
  const delivery = useMutation({
    mutationFn: async () => handOver(await load()),
    onError: (error) =>
      toast({ title: t('documents.failed'), message: describeError(error), tone: 'danger' }),
  });
  return (
    <Button
      {...button}
      icon={HAND_OVER === 'share' ? 'share-2' : 'download'}
      loading={delivery.isPending}
      disabled={disabled || !online}
      onPress={() => delivery.mutate()}
    />
  );
}
