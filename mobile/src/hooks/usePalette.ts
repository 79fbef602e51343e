import { createContext, useContext } from 'react';
import { palettes, type Palette, type Scheme } from '@/constants/palette';

export const SchemeContext = createContext<Scheme>('light');

export function useScheme(): Scheme {
  return useContext(SchemeContext);
}

/** Colour values, for what cannot take a class: icons, charts and other libraries' components. */
export function usePalette(): Palette {
  return palettes[useScheme()];
}
