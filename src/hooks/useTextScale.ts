import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';
import { MAX_TEXT_SCALE } from '@/constants/tokens';

/** A factor that the entry point applies in addition to the system's text size. */
export const ExtraTextScaleContext = createContext(1);

/** The factor by which body text is enlarged, for layouts that change with the text size. */
export function useTextScale(): number {
  const { fontScale } = useWindowDimensions();
  return Math.min(MAX_TEXT_SCALE, fontScale * use(ExtraTextScaleContext));
}
