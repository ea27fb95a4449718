import { useSyncExternalStore } from 'react';
import { Appearance, StyleSheet } from 'react-native';

const LIGHT_COLORS = {
  background: '#E9EDEF',
  surface: '#FFFFFF',
  rule: '#D3DBDE',
  controlBorder: '#71848C',
  text: '#0F1D22',
  textMuted: '#46585F',
  accent: '#0A5566',
  accentSoft: '#D9EAEE',
  /** Text on a fill of `accent` or of any tone's main color. */
  onFill: '#FFFFFF',
  band: '#0B3640',
  bandRule: '#2A5560',
  onBand: '#FFFFFF',
  onBandMuted: '#A9CBD3',
  success: '#17692F',
  successSoft: '#DFF2E3',
  warning: '#784A00',
  warningSoft: '#FFF0CF',
  danger: '#AE231B',
  dangerSoft: '#FBE7E5',
  neutral: '#46585F',
  neutralSoft: '#EEF2F3',
  /** The solid fills of a site status that stops a flight, and the text on them. */
  dangerFill: '#B3211A',
  onDangerFill: '#FFFFFF',
  warningFill: '#FFC43D',
  onWarningFill: '#1F1500',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  background: '#0B1316',
  surface: '#152126',
  rule: '#2A3A41',
  controlBorder: '#6F858E',
  text: '#E8F0F2',
  textMuted: '#A3B5BB',
  accent: '#6CCBDD',
  accentSoft: '#143841',
  onFill: '#06171C',
  band: '#0F2C35',
  bandRule: '#264A55',
  onBand: '#F2F8F9',
  onBandMuted: '#A9CBD3',
  success: '#7BD78F',
  successSoft: '#14331D',
  warning: '#F4C15D',
  warningSoft: '#3A2C0C',
  danger: '#FF9C92',
  dangerSoft: '#431A17',
  neutral: '#B4C3C8',
  neutralSoft: '#1F2E34',
  dangerFill: '#C22A21',
  onDangerFill: '#FFFFFF',
  warningFill: '#F2B632',
  onWarningFill: '#1F1500',
};

export const COLOR_SCHEMES = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** Each tone has a main color, `colors[tone]`, and a background, `colors[tone + 'Soft']`. */
export type Tone = 'accent' | 'success' | 'warning' | 'danger' | 'neutral';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 40 };
export const RADIUS = { sm: 4, md: 6 };
export const MIN_TOUCH_SIZE = 48;

export const FONTS = {
  regular: 'IBMPlexSans_400Regular',
  semibold: 'IBMPlexSans_600SemiBold',
  mono: 'IBMPlexMono_500Medium',
};

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  /** Full width on a phone, and a centered column in a wide window. */
  column: { width: '100%', maxWidth: 640, alignSelf: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  stack: { gap: SPACING.lg },
  listHeader: { gap: SPACING.md, padding: SPACING.md },
});

// Cached, because Chromium omits the change event of a media query that is read before the event.
let systemColorScheme = Appearance.getColorScheme();
Appearance.addChangeListener(({ colorScheme }) => (systemColorScheme = colorScheme));

function subscribeToColorScheme(listener: () => void): () => void {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

/** `useColorScheme` of react-native-web resubscribes on each render, and so misses changes. */
export function useColorSchemeName(): 'light' | 'dark' {
  const colorScheme = useSyncExternalStore(subscribeToColorScheme, () => systemColorScheme);
  return colorScheme === 'dark' ? 'dark' : 'light';
}

export function useColors(): Colors {
  return COLOR_SCHEMES[useColorSchemeName()];
}

/** Builds the styles once for each color scheme, and returns the hook that selects between them. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(LIGHT_COLORS)),
    dark: StyleSheet.create(buildStyles(DARK_COLORS)),
  };
  return function useStyles() {
    return stylesByScheme[useColorSchemeName()];
  };
}
