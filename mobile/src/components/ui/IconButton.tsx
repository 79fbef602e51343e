import { Pressable, View } from 'react-native';
import type { Tone } from '@/constants/tones';
import { classes } from '@/utils/classes';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const MAX_SHOWN_COUNT = 99;

const variants = {
  muted: { box: 'bg-muted', tone: 'neutral' },
  plain: { box: '', tone: 'neutral' },
  solid: { box: 'bg-primary', tone: 'inverse' },
  photo: { box: 'bg-black/60', tone: 'photo' },
} satisfies Record<string, { box: string; tone: Tone }>;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  count?: number;
  variant?: keyof typeof variants;
  disabled?: boolean;
  className?: string;
  testID?: string;
}

export function IconButton(props: IconButtonProps) {
  const { icon, label, count = 0, variant = 'muted', disabled } = props;
  const { box, tone } = variants[variant];
  return (
    <Pressable
      role="button"
      aria-label={count > 0 ? `${label}, ${count}` : label}
      disabled={disabled}
      onPress={() => props.onPress()}
      testID={props.testID}
      className={classes(
        'h-11 w-11 items-center justify-center active:opacity-70',
        box,
        disabled && 'opacity-40',
        props.className,
      )}
    >
      <Icon name={icon} tone={tone} />
      {count > 0 && (
        <View className="absolute -right-1 -top-1 min-w-5 items-center bg-danger px-1 py-px">
          <Text variant="tab" tone="inverse">
            {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
          </Text>
        </View>
      )}
    </Pressable>
  );
}
