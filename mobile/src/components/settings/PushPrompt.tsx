import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { connectPush, usePushState } from '@/lib/push';

/** Shown only while the phone's permission is what keeps alerts inside the app. */
export function PushPrompt() {
  const { t } = useTranslation('settings');
  const state = usePushState();
  if (state !== 'askable' && state !== 'blocked') return null;
  const action =
    state === 'askable'
      ? { label: t('push.allow'), onPress: () => void connectPush('always') }
      : { label: t('push.openSettings'), onPress: () => void Linking.openSettings() };
  return (
    <Banner icon="bell-off" title={t('push.off')} message={t('push.offHint')} action={action} />
  );
}
