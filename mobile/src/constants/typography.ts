import type { TextStyle } from 'react-native';

type Face = 'display' | 'figure' | 'bold' | 'text';

interface VariantSpec {
  face: Face;
  size: number;
  line: number;
  tracking?: number;
  upper?: boolean;
  /** How far the system's text size may enlarge it. Type that is already large grows less. */
  maxScale: number;
}

const variants = {
  display: { face: 'display', size: 48, line: 48, tracking: -2, upper: true, maxScale: 1.1 },
  title: { face: 'display', size: 30, line: 34, tracking: -1.2, upper: true, maxScale: 1.2 },
  heading: { face: 'display', size: 20, line: 24, tracking: -0.5, upper: true, maxScale: 1.4 },
  subheading: { face: 'display', size: 17, line: 22, tracking: -0.3, maxScale: 1.6 },
  figureHero: { face: 'figure', size: 44, line: 50, tracking: -1, maxScale: 1.1 },
  figureLarge: { face: 'figure', size: 28, line: 34, tracking: -0.5, maxScale: 1.2 },
  figure: { face: 'figure', size: 18, line: 24, maxScale: 1.4 },
  figureSmall: { face: 'figure', size: 15, line: 20, maxScale: 1.6 },
  body: { face: 'text', size: 15, line: 22, maxScale: 2 },
  strong: { face: 'bold', size: 15, line: 22, maxScale: 2 },
  caption: { face: 'text', size: 13, line: 18, maxScale: 2 },
  captionStrong: { face: 'bold', size: 13, line: 18, maxScale: 1.6 },
  label: { face: 'bold', size: 12, line: 16, tracking: 1, upper: true, maxScale: 1.6 },
  action: { face: 'bold', size: 15, line: 20, tracking: 1, upper: true, maxScale: 1.4 },
  tab: { face: 'bold', size: 12, line: 16, tracking: -0.3, maxScale: 1.1 },
} satisfies Record<string, VariantSpec>;

export type TextVariant = keyof typeof variants;
export const textVariants: Record<TextVariant, VariantSpec> = variants;

const latinFamilies: Record<Face, string> = {
  display: 'SpaceGrotesk_700Bold',
  figure: 'SpaceGrotesk_700Bold',
  bold: 'PlusJakartaSans_700Bold',
  text: 'PlusJakartaSans_500Medium',
};

/** Vowel signs stand above and below the line, and are clipped at Latin line heights. */
const DEVANAGARI_LINE_RATIO = 1.5;
const DEVANAGARI_MIN_PX = 13;

export function typeStyle(variant: TextVariant, devanagari: boolean): TextStyle {
  const { face, size, line, tracking, upper } = textVariants[variant];
  const shared: TextStyle = {
    fontSize: size,
    fontVariant: face === 'figure' ? ['tabular-nums'] : undefined,
    textTransform: upper ? 'uppercase' : 'none',
  };
  if (!devanagari) {
    return {
      ...shared,
      fontFamily: latinFamilies[face],
      lineHeight: line,
      letterSpacing: tracking,
    };
  }
  const fontSize = Math.max(size, DEVANAGARI_MIN_PX);
  // No tracking: it would break the headline that joins a word's letters.
  return {
    ...shared,
    fontFamily: face === 'text' ? 'NotoSansDevanagari_500Medium' : 'NotoSansDevanagari_700Bold',
    fontSize,
    lineHeight: Math.max(line, Math.ceil(fontSize * DEVANAGARI_LINE_RATIO)),
  };
}
