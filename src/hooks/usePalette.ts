import { createContext, use } from 'react';
import { type ColorScheme, type Palette, PALETTES } from '@/constants/tokens';

export const ColorSchemeContext = createContext<ColorScheme>('dark');

export function usePalette(): Palette {
  return PALETTES[use(ColorSchemeContext)];
}
