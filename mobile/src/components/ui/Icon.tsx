import Feather from '@expo/vector-icons/Feather';
import { colorOf, type Tone } from '@/constants/tones';
import { usePalette } from '@/hooks/usePalette';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 20, tone = 'neutral' }: IconProps) {
  return <Feather name={name} size={size} color={colorOf(tone, usePalette())} aria-hidden />;
}
