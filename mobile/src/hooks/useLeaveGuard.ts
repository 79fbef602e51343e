import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import i18next from 'i18next';
import { useRef } from 'react';
import { confirm } from '@/stores/overlays';

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: i18next.t('discard.title'),
    message: i18next.t('discard.message'),
    confirmLabel: i18next.t('discard.confirm'),
    cancelLabel: i18next.t('discard.keep'),
    destructive: true,
  });
}

/** Asks before a screen with unsaved input is left. Call the result just before leaving after a save. */
export function useLeaveGuard(unsaved: boolean, onDiscard?: () => void): () => void {
  const navigation = useNavigation();
  const allowed = useRef(false);
  usePreventRemove(unsaved, async ({ data }) => {
    if (!allowed.current) {
      if (!(await confirmDiscard())) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });
  return () => {
    allowed.current = true;
  };
}
