import { IsRestoringProvider } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { classes } from '@/utils/classes';

/**
 * Screens stay mounted behind the one in front. Their queries are held as during a restore, so they
 * fetch nothing until they are back. On the web they are also hidden from the keyboard.
 */
export function RestWhileCovered({ children }: PropsWithChildren) {
  const covered = !useIsFocused();
  return (
    <IsRestoringProvider value={covered}>
      <View className={classes('flex-1', covered && 'web:invisible')}>{children}</View>
    </IsRestoringProvider>
  );
}
