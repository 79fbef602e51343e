import type { Language } from '@fruit-auction/contract';

export function applyLanguage(language: Language): void {
  document.documentElement.lang = language;
}
