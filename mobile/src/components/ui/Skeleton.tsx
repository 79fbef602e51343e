import { useEffect, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, View } from 'react-native';
import { classes } from '@/utils/classes';

const PULSE_MS = 700;

/** A grey block, sized by its class. */
export function Bone({ className }: { className: string }) {
  return <View className={classes('bg-muted', className)} />;
}

/** Pulses the bones inside it together, and tells a screen reader that the screen is loading. */
export function Skeleton({ children, className }: PropsWithChildren<{ className?: string }>) {
  const { t } = useTranslation();
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const fadeTo = (toValue: number) =>
      Animated.timing(opacity, {
        toValue,
        duration: PULSE_MS,
        useNativeDriver: Platform.OS !== 'web',
      });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.5), fadeTo(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity]);
  return (
    <Animated.View accessible role="progressbar" aria-label={t('loading')} style={{ opacity }}>
      <View className={className}>{children}</View>
    </Animated.View>
  );
}
