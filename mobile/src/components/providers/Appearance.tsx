import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { palettes, type Scheme } from '@/constants/palette';
import { SchemeContext } from '@/hooks/usePalette';
import { applyLanguage } from '@/lib/applyLanguage';
import { applyTheme } from '@/lib/applyTheme';
import { usePreferences } from '@/stores/preferences';

const navigationThemes = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, ...palettes.light } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, ...palettes.dark } },
};

export function Appearance({ children }: PropsWithChildren) {
  const choice = usePreferences((preferences) => preferences.theme);
  const language = usePreferences((preferences) => preferences.language);
  const system: Scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = choice === 'system' ? system : choice;

  useLayoutEffect(() => applyTheme(choice, scheme), [choice, scheme]);
  useLayoutEffect(() => applyLanguage(language), [language]);

  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ThemeProvider value={navigationThemes[scheme]}>{children}</ThemeProvider>
    </SchemeContext>
  );
}
