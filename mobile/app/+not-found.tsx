import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/shared/EmptyState';
import { Screen } from '@/components/shared/Screen';

export default function NotFound() {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="compass"
        title={t('noSuchPage')}
        action={{ label: t('goHome'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
