import { ActivityIndicator, Pressable, View } from 'react-native';
import { colorOf, type Tone } from '@/constants/tones';
import { usePalette } from '@/hooks/usePalette';
import { classes } from '@/utils/classes';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const variants = {
  primary: { box: 'border-primary bg-primary', tone: 'inverse' },
  secondary: { box: 'border-muted bg-muted', tone: 'neutral' },
  outline: { box: 'border-foreground', tone: 'neutral' },
  danger: { box: 'border-danger bg-danger', tone: 'inverse' },
  ghost: { box: 'border-transparent', tone: 'neutral' },
} satisfies Record<string, { box: string; tone: Tone }>;

const blockedLook = { box: 'border-border bg-muted', tone: 'muted' } as const;

const sizes = {
  regular: { box: 'min-h-14 px-4', text: 'action', icon: 18 },
  small: { box: 'min-h-11 px-3', text: 'label', icon: 16 },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  size?: keyof typeof sizes;
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  /** Disables the button and says why, under its label. */
  disabledReason?: string | null | false;
  accessibilityLabel?: string;
  className?: string;
  testID?: string;
}

export function Button(props: ButtonProps) {
  const { label, variant = 'primary', icon, loading = false, disabledReason } = props;
  const blocked = Boolean(props.disabled || disabledReason);
  const { box, tone } = blocked ? blockedLook : variants[variant];
  const size = sizes[props.size ?? 'regular'];
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      aria-label={props.accessibilityLabel}
      aria-busy={loading}
      disabled={blocked || loading}
      onPress={() => props.onPress()}
      testID={props.testID}
      className={classes(
        'items-center justify-center rounded-lg border py-1 active:opacity-70',
        box,
        size.box,
        props.className,
      )}
    >
      <View className="max-w-full flex-row items-center gap-2">
        {loading && <ActivityIndicator aria-hidden color={colorOf(tone, palette)} />}
        {icon && !loading && <Icon name={icon} size={size.icon} tone={tone} />}
        <Text variant={size.text} tone={tone} className="shrink text-center">
          {label}
        </Text>
      </View>
      {disabledReason ? (
        <Text variant="caption" className="text-center">
          {disabledReason}
        </Text>
      ) : null}
    </Pressable>
  );
}
