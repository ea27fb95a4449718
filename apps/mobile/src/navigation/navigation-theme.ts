import { DefaultTheme, type Theme } from 'expo-router';
import { COLOR_SCHEMES, FONTS, useColors } from '../ui/theme';

/** The header is the dark band in both color schemes, so its content is always light. */
export const HEADER_OPTIONS = {
  headerTintColor: COLOR_SCHEMES.light.onBand,
  headerTitleStyle: { fontFamily: FONTS.semibold, fontWeight: 'normal', fontSize: 18 },
  headerShadowVisible: false,
  headerBackButtonDisplayMode: 'minimal',
} as const;

export function useNavigationTheme(): Theme {
  const colors = useColors();
  return {
    // iOS derives the header's appearance from this, including the backgrounds of its buttons.
    dark: true,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.band,
      text: colors.onBand,
      border: colors.rule,
      notification: colors.danger,
    },
  };
}
