import type { ReactNode } from 'react';
import { View } from 'react-native';
import { classes } from '@/utils/classes';
import { Text } from './Text';

interface FactProps {
  label: string;
  value?: string | number;
  /** In place of `value`, for an amount or a badge. */
  children?: ReactNode;
  className?: string;
  testID?: string;
}

/** A label over its value. */
export function Fact({ label, value, children, className, testID }: FactProps) {
  return (
    <View className={classes('gap-1', className)} testID={testID}>
      <Text variant="label">{label}</Text>
      {children ?? <Text variant="subheading">{value}</Text>}
    </View>
  );
}

/** A line of a receipt: the label on the left, its value on the right. */
export function FactLine({ label, value, children, className, testID }: FactProps) {
  return (
    <View
      className={classes('flex-row items-center justify-between gap-4 py-1.5', className)}
      testID={testID}
    >
      <Text tone="muted" className={children ? 'shrink' : 'max-w-[55%]'}>
        {label}
      </Text>
      {children ?? (
        <Text variant="strong" className="flex-1 text-right">
          {value}
        </Text>
      )}
    </View>
  );
}
