import type { TextStyle } from 'react-native';
import { typeStyle, type TextVariant } from '@/constants/typography';
import { usePreferences } from '@/stores/preferences';

export function useTypeStyle(variant: TextVariant): TextStyle {
  return typeStyle(
    variant,
    usePreferences((preferences) => preferences.language),
  );
}
