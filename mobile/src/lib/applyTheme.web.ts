import { palettes, type Scheme } from '@/constants/palette';
import type { ThemeChoice } from '@/stores/preferences';

export function applyTheme(_choice: ThemeChoice, resolved: Scheme): void {
  const page = document.documentElement;
  page.classList.toggle('dark', resolved === 'dark');
  page.style.colorScheme = resolved;
  page.style.backgroundColor = palettes[resolved].background;
}
