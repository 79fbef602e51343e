import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';

/** Spread `layer` on the `PhotoLayer` to watch, and show `PhotoRetry` while `failed`. */
export function usePhotoRetry() {
  const [failed, onFailed] = useState(false);
  const [attempt, setAttempt] = useState(0);
  return { failed, retry: () => setAttempt(attempt + 1), layer: { attempt, onFailed } };
}

export function PhotoRetry({ onPress, className }: { onPress: () => void; className?: string }) {
  const { t } = useTranslation('photos');
  return (
    <Button
      label={t('reload')}
      icon="refresh-cw"
      variant="secondary"
      size="small"
      onPress={onPress}
      className={className}
    />
  );
}
