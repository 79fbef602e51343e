import type { PropsWithChildren } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { classes } from '@/utils/classes';

interface CheckRowProps extends PropsWithChildren {
  checked: boolean | 'mixed';
  onPress: () => void;
  /** Heads the rows that follow it. */
  heading?: boolean;
}

export function CheckRow({ checked, onPress, heading, children }: CheckRowProps) {
  return (
    <Pressable
      role="checkbox"
      aria-checked={checked}
      onPress={() => onPress()}
      className={classes(
        'flex-row items-center gap-3 px-gutter py-3 active:opacity-70',
        heading ? 'bg-muted' : 'border-b border-border',
      )}
    >
      <View
        className={classes(
          'h-6 w-6 items-center justify-center border-2 border-primary',
          checked !== false && 'bg-primary',
        )}
      >
        {checked !== false && (
          <Icon name={checked === 'mixed' ? 'minus' : 'check'} size={16} tone="inverse" />
        )}
      </View>
      {children}
    </Pressable>
  );
}
