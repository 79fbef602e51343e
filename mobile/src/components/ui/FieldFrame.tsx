import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { classes } from '@/utils/classes';
import { Text } from './Text';

export interface FieldFrameProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  className?: string;
}

export function fieldBox(error?: string, focused = false): string {
  const resting = focused ? 'border-foreground' : 'border-border';
  return classes(
    'min-h-14 flex-row items-center gap-2 rounded-lg border bg-muted px-4',
    error ? 'border-danger' : resting,
  );
}

/** The label above any input, and its error or hint below. */
export function FieldFrame(props: PropsWithChildren<FieldFrameProps>) {
  const { label, hint, error } = props;
  return (
    <View className={classes('gap-2', props.className)}>
      {!props.hideLabel && <Text variant="label">{label}</Text>}
      {props.children}
      {error ? (
        <Text variant="captionStrong" tone="danger" role="alert" aria-live="polite">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
