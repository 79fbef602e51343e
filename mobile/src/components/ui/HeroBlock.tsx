import type { PropsWithChildren } from 'react';
import { Pressable, View } from 'react-native';
import { useScheme } from '@/hooks/usePalette';
import { classes } from '@/utils/classes';
import { Icon } from './Icon';
import { SchemeScope } from './SchemeScope';
import { Text } from './Text';

interface HeroBlockProps extends PropsWithChildren {
  eyebrow?: string;
  title?: string;
  actionLabel?: string;
  onPress?: () => void;
  className?: string;
  testID?: string;
}

/** The screen's one inverted block. Whatever is put inside takes the opposite colours by itself. */
export function HeroBlock(props: HeroBlockProps) {
  const { eyebrow, title, actionLabel, onPress, testID } = props;
  const opposite = useScheme() === 'dark' ? 'light' : 'dark';
  const content = (
    <SchemeScope scheme={opposite} className="gap-1 p-gutter">
      {eyebrow ? <Text variant="label">{eyebrow}</Text> : null}
      {title ? <Text variant="title">{title}</Text> : null}
      {props.children}
      {actionLabel ? (
        <View className="mt-5 flex-row items-center gap-2">
          <Text variant="label" tone="neutral" className="shrink">
            {actionLabel}
          </Text>
          <Icon name="arrow-right" size={16} />
        </View>
      ) : null}
    </SchemeScope>
  );
  const shape = classes('bg-primary', props.className);
  return onPress ? (
    <Pressable
      role="button"
      onPress={() => onPress()}
      testID={testID}
      className={classes(shape, 'active:opacity-80')}
    >
      {content}
    </Pressable>
  ) : (
    <View className={shape} testID={testID}>
      {content}
    </View>
  );
}
