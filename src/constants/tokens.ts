const DARK_PALETTE = {
  background: '#1C1C1C',
  card: '#252525',
  well: '#323336',
  line: '#3A3C40',
  text: '#ECEFF4',
  muted: '#A3ABB9',
  /** Fills only. Text and icons use `accentInk`, which has enough contrast in the light theme. */
  accent: '#FFB606',
  accentInk: '#FFB606',
  onAccent: '#1C1C1C',
  inTune: '#8BD649',
  flat: '#7DB8F5',
  sharp: '#FF9466',
  danger: '#FF6B62',
  /** Text on a fill of `inTune`, `flat`, `sharp` or `danger`. */
  onStatus: '#1C1C1C',
  knob: '#FFFFFF',
  scrim: '#000000A0',
};

export type Palette = typeof DARK_PALETTE;
export type ColorToken = keyof Palette;

const LIGHT_PALETTE: Palette = {
  background: '#ECEFF4',
  card: '#FFFFFF',
  well: '#DDE2EB',
  line: '#CBD2DE',
  text: '#1C1C1C',
  muted: '#565E6C',
  accent: '#FFB606',
  accentInk: '#855A00',
  onAccent: '#1C1C1C',
  inTune: '#2C6E10',
  flat: '#1A5CAD',
  sharp: '#AD3F0E',
  danger: '#BF2A21',
  onStatus: '#FFFFFF',
  knob: '#FFFFFF',
  scrim: '#1C1C1C70',
};

export const PALETTES = { dark: DARK_PALETTE, light: LIGHT_PALETTE };

export type ColorScheme = keyof typeof PALETTES;

export const FONT_FAMILY = {
  regular: 'Rubik_400Regular',
  medium: 'Rubik_500Medium',
  semibold: 'Rubik_600SemiBold',
};

export const FONT_SIZE = { caption: 13, label: 14, body: 16, title: 20, heading: 24 };
export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = { control: 8, card: 12, sheet: 20, pill: 999 };

export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 520;
export const MAX_TEXT_SCALE = 2;
/** The limit for text in bars and fixed-size controls, which cannot scroll or wrap. */
export const MAX_FIXED_TEXT_SCALE = 1.3;
export const TRANSITION_MS = 180;
