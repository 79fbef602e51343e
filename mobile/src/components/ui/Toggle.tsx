import { Pressable, View } from 'react-native';
import { classes } from '@/utils/classes';
import { Text } from './Text';

interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  className?: string;
}

/** The whole row is the switch, so it is one large target with one label. */
export function Toggle({ label, hint, value, onChange, disabled, className }: ToggleProps) {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={classes(
        'min-h-14 flex-row items-center gap-4 py-2 active:opacity-70',
        disabled && 'opacity-50',
        className,
      )}
    >
      <View className="flex-1">
        <Text variant="strong">{label}</Text>
        {hint ? (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        ) : null}
      </View>
      <View
        className={classes(
          'h-8 w-14 justify-center rounded-full border-2 px-1',
          value ? 'items-end border-primary bg-primary' : 'border-muted-foreground bg-muted',
        )}
      >
        <View
          className={classes(
            'h-5 w-5 rounded-full',
            value ? 'bg-background' : 'bg-muted-foreground',
          )}
        />
      </View>
    </Pressable>
  );
}
