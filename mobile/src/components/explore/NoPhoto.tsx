import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

/** Holds a photo's square, so that the columns beside it stay level. */
export function NoPhoto({ reason }: { reason: string }) {
  return (
    <View className="aspect-square items-center justify-center bg-muted p-2">
      <Text variant="caption" tone="muted" className="text-center">
        {reason}
      </Text>
    </View>
  );
}
