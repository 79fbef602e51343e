import type { Palette } from './palette';

/** What a colour says: green is leading or paid, red outbid or owed, amber closing or pending. */
export type StatusTone = 'neutral' | 'success' | 'danger' | 'warning';

/** `inverse` is for a solid fill; `photo` is white in both themes. */
export type Tone = StatusTone | 'muted' | 'inverse' | 'photo';

export const textClassOf: Record<Tone, string> = {
  neutral: 'text-foreground',
  muted: 'text-muted-foreground',
  inverse: 'text-background',
  photo: 'text-white',
  success: 'text-success',
  danger: 'text-danger',
  warning: 'text-warning',
};

export const softFillOf: Record<StatusTone, string> = {
  neutral: 'bg-muted',
  success: 'bg-success-soft',
  danger: 'bg-danger-soft',
  warning: 'bg-warning-soft',
};

export const solidFillOf: Record<StatusTone, string> = {
  neutral: 'bg-primary',
  success: 'bg-success',
  danger: 'bg-danger',
  warning: 'bg-warning',
};

export function colorOf(tone: Tone, palette: Palette): string {
  if (tone === 'photo') return '#FFFFFF';
  if (tone === 'neutral') return palette.foreground;
  if (tone === 'muted') return palette['muted-foreground'];
  if (tone === 'inverse') return palette.background;
  return palette[tone];
}
