import { colorScheme } from 'nativewind';
import type { Scheme } from '@/constants/palette';
import type { ThemeChoice } from '@/stores/preferences';

/** Phones take the choice itself: a resolved scheme would hide later changes of the system's. */
export function applyTheme(choice: ThemeChoice, _resolved: Scheme): void {
  colorScheme.set(choice);
}
