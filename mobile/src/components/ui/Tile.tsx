import { Pressable, View } from 'react-native';
import { classes } from '@/utils/classes';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface TileProps {
  icon: IconName;
  title: string;
  caption?: string;
  onPress: () => void;
  className?: string;
}

export function Tile({ icon, title, caption, onPress, className }: TileProps) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={classes('flex-1 justify-between gap-6 bg-muted p-4 active:opacity-70', className)}
    >
      <Icon name={icon} size={24} />
      <View className="gap-0.5">
        <Text variant="subheading">{title}</Text>
        {caption ? (
          <Text variant="caption" tone="muted">
            {caption}
          </Text>
        ) : null}
      </View>
    </Pressable>
  );
}
