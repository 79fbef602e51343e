import type { TextStyle } from 'react-native';
import { typeStyle, type TextVariant } from '@/constants/typography';
import { usePreferences } from '@/stores/preferences';

const DEVANAGARI = /[\u0900-\u097f]/;

/** The text's own script picks the font, since names come in either. Without text, the language does. */
export function useTypeStyle(variant: TextVariant, text?: string): TextStyle {
  const isHindi = usePreferences(({ language }) => language === 'hi');
  return typeStyle(variant, text ? DEVANAGARI.test(text) : isHindi);
}
