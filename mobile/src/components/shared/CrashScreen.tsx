import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from './EmptyState';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-1 justify-center bg-background">
      <EmptyState
        icon="alert-triangle"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('tryAgain'), onPress: () => void retry() }}
      />
    </View>
  );
}
