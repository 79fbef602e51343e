import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

export interface EmptyStateProps {
  icon?: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon = 'inbox', title, message, action }: EmptyStateProps) {
  return (
    <View className="items-center gap-2 px-gutter py-12">
      <View className="mb-3 h-16 w-16 items-center justify-center bg-muted">
        <Icon name={icon} size={28} />
      </View>
      <Text variant="subheading" className="text-center">
        {title}
      </Text>
      {message ? (
        <Text tone="muted" className="max-w-xs text-center">
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} size="small" className="mt-4 px-5" />}
    </View>
  );
}
