import type { Language } from '@fruit-auction/contract';

/** A phone's screen reader finds the language by itself. A browser's must be told. */
export function applyLanguage(_language: Language): void {}
