import { createContext, use } from 'react';
import { View, type ViewProps } from 'react-native';
import type { ColorToken } from '@/constants/tokens';
import { usePalette } from '@/hooks/usePalette';

const ControlColorContext = createContext<ColorToken>('card');

/** The fill that sets a control apart from what is behind it: the screen, or a `Surface`. */
export function useControlColor(): ColorToken {
  return use(ControlColorContext);
}

/** A view in the card color. */
export function Surface({ style, ...viewProps }: ViewProps) {
  const palette = usePalette();
  return (
    <ControlColorContext value="well">
      <View style={[{ backgroundColor: palette.card }, style]} {...viewProps} />
    </ControlColorContext>
  );
}
