export type ColorScheme = 'light' | 'dark';

/** A foreground color with a matching `<tone>Container` background. */
export type Tone = 'teal' | 'terracotta' | 'amber' | 'rose' | 'error';

const lightColors = {
  background: '#FAF4EA',
  surface: '#FFFFFF',
  inputBackground: '#FFFDF7',
  track: '#F1E9D8',
  selectedSegment: '#FFFFFF',
  divider: '#F0E6D4',
  outline: '#DFD1B8',
  text: '#33302A',
  textMuted: '#6E6557',
  accent: '#0C8174',
  onAccent: '#FFFFFF',
  teal: '#0A6B60',
  tealContainer: '#E3F1EE',
  terracotta: '#A54C24',
  terracottaContainer: '#FAEDE4',
  amber: '#855B0A',
  amberContainer: '#FBF1DC',
  rose: '#A8404F',
  roseContainer: '#FAECEA',
  error: '#B83232',
  errorContainer: '#FCEDE8',
  illustrationBackground: '#FBF1DC',
  shadow: 'rgba(148, 124, 90, 0.1)',
  floatingShadow: 'rgba(61, 46, 30, 0.22)',
  scrim: 'rgba(30, 26, 22, 0.55)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  background: '#1E1A16',
  surface: '#2A251F',
  inputBackground: '#25201B',
  track: '#373027',
  selectedSegment: '#554A3C',
  divider: '#3A332A',
  outline: '#554A3C',
  text: '#F4ECDD',
  textMuted: '#BDB09B',
  accent: '#5CC7B6',
  onAccent: '#10231F',
  teal: '#5CC7B6',
  tealContainer: '#1F3A35',
  terracotta: '#F0A077',
  terracottaContainer: '#40291D',
  amber: '#E9BE62',
  amberContainer: '#3B3018',
  rose: '#EE9BA6',
  roseContainer: '#402528',
  error: '#F28B82',
  errorContainer: '#44241F',
  illustrationBackground: '#5E5340',
  shadow: 'rgba(0, 0, 0, 0)',
  floatingShadow: 'rgba(0, 0, 0, 0.4)',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const COLORS: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

export const FONT_FAMILIES = { heading: 'PatrickHand_400Regular', body: 'Delius_400Regular' };

// Patrick Hand's accents and descenders are clipped below a line height of about 1.3 em.
export const TYPE_SCALE = {
  display: { fontFamily: FONT_FAMILIES.heading, fontSize: 36, lineHeight: 48 },
  title: { fontFamily: FONT_FAMILIES.heading, fontSize: 30, lineHeight: 41 },
  headline: { fontFamily: FONT_FAMILIES.heading, fontSize: 26, lineHeight: 36 },
  figure: { fontFamily: FONT_FAMILIES.heading, fontSize: 23, lineHeight: 30 },
  heading: { fontFamily: FONT_FAMILIES.heading, fontSize: 20, lineHeight: 27 },
  label: { fontFamily: FONT_FAMILIES.heading, fontSize: 18, lineHeight: 24 },
  controlLabel: { fontFamily: FONT_FAMILIES.heading, fontSize: 17, lineHeight: 23 },
  smallLabel: { fontFamily: FONT_FAMILIES.heading, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONT_FAMILIES.body, fontSize: 16, lineHeight: 24 },
  caption: { fontFamily: FONT_FAMILIES.body, fontSize: 14, lineHeight: 19 },
};
export type TextVariant = keyof typeof TYPE_SCALE;

export const MAX_FONT_SCALE = 2;
/** For text in fixed bars, which would otherwise leave no room for the content. */
export const MAX_BAR_FONT_SCALE = 1.3;
/** The largest titles stop growing here, as the system's own do. */
export const MAX_SCALED_FONT_SIZE = 46;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };
export const SCREEN_GUTTER = 16;
export const RADIUS = { tile: 13, field: 15, button: 17, card: 24, pill: 999 };
export const MIN_TARGET_SIZE = 44;
