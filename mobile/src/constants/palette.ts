const light = {
  background: '#FFFFFF',
  foreground: '#09090B',
  primary: '#18181B',
  muted: '#F4F4F5',
  'muted-foreground': '#52525B',
  border: '#E4E4E7',
  success: '#166534',
  'success-soft': '#DCFCE7',
  danger: '#B91C1C',
  'danger-soft': '#FEE2E2',
  warning: '#92400E',
  'warning-soft': '#FEF3C7',
};

export type Palette = typeof light;
export type Scheme = 'light' | 'dark';

const dark: Palette = {
  background: '#000000',
  foreground: '#FAFAFA',
  primary: '#FAFAFA',
  muted: '#27272A',
  'muted-foreground': '#A1A1AA',
  border: '#27272A',
  success: '#4ADE80',
  'success-soft': '#052E16',
  danger: '#F87171',
  'danger-soft': '#450A0A',
  warning: '#FBBF24',
  'warning-soft': '#451A03',
};

export const palettes: Record<Scheme, Palette> = { light, dark };

export function colorVariables(palette: Palette): Record<string, string> {
  return Object.fromEntries(Object.entries(palette).map(([token, color]) => [`--${token}`, color]));
}
