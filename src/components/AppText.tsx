import { use } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { type ColorToken, FONT_FAMILY, FONT_SIZE, MAX_TEXT_SCALE } from '@/constants/tokens';
import { usePalette } from '@/hooks/usePalette';
import { ExtraTextScaleContext } from '@/hooks/useTextScale';

export interface AppTextProps extends TextProps {
  /** A size token, or points for a large readout. */
  size?: keyof typeof FONT_SIZE | number;
  weight?: keyof typeof FONT_FAMILY;
  color?: ColorToken;
  isCentered?: boolean;
  /** Gives all digits one width, so that a changing number does not shift. */
  isTabular?: boolean;
  /** The largest factor by which the user's text size enlarges this text. */
  maxScale?: number;
}

export function AppText({
  size = 'body',
  weight = 'regular',
  color = 'text',
  isCentered,
  isTabular,
  maxScale = MAX_TEXT_SCALE,
  style,
  ...textProps
}: AppTextProps) {
  const palette = usePalette();
  const extraScale = Math.min(use(ExtraTextScaleContext), maxScale);
  const fontSize = (typeof size === 'number' ? size : FONT_SIZE[size]) * extraScale;

  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      style={[
        styles.text,
        { fontSize, fontFamily: FONT_FAMILY[weight], color: palette[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { includeFontPadding: false },
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
