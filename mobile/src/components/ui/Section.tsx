import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { classes } from '@/utils/classes';
import { Text } from './Text';

interface SectionProps extends PropsWithChildren {
  title: string;
  action?: ReactNode;
  /** For rows and strips that run edge to edge: only the title gets gutters. */
  bleed?: boolean;
  className?: string;
}

export function Section({ title, action, bleed, className, children }: SectionProps) {
  return (
    <View className={classes(!bleed && 'gap-3', className)}>
      <View
        className={classes(
          'flex-row items-center justify-between gap-3',
          bleed && 'px-gutter pb-2',
        )}
      >
        <Text variant="label" role="heading" aria-level={2} className="shrink">
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}
