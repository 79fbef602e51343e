import { View } from 'react-native';
import { softFillOf, solidFillOf, type StatusTone } from '@/constants/tones';
import { classes } from '@/utils/classes';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: StatusTone;
  solid?: boolean;
  icon?: IconName;
  className?: string;
  testID?: string;
}

export function Badge({ label, tone = 'neutral', solid, icon, className, testID }: BadgeProps) {
  const textTone = solid ? 'inverse' : tone;
  const fill = (solid ? solidFillOf : softFillOf)[tone];
  // The outer row keeps the badge at its own width in a column, and centred in a row.
  return (
    <View className={classes('max-w-full flex-row items-center', className)} testID={testID}>
      <View className={classes('shrink flex-row items-center gap-1 rounded px-2 py-1', fill)}>
        {icon && <Icon name={icon} size={12} tone={textTone} />}
        <Text variant="label" tone={textTone} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}
