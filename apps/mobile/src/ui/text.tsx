import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { FONTS, useColors, type ColorName } from './theme';

const textStyles = StyleSheet.create({
  display: { fontFamily: FONTS.semibold, fontSize: 32, lineHeight: 38 },
  headline: { fontFamily: FONTS.semibold, fontSize: 24, lineHeight: 29 },
  title: { fontFamily: FONTS.semibold, fontSize: 20, lineHeight: 26 },
  strong: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
  overline: {
    fontFamily: FONTS.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  largeFigure: { fontFamily: FONTS.mono, fontSize: 26, lineHeight: 32 },
  figure: { fontFamily: FONTS.mono, fontSize: 17, lineHeight: 22 },
  code: { fontFamily: FONTS.mono, fontSize: 13, lineHeight: 19 },
});

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof textStyles;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'text', style, ...props }: TextProps): ReactNode {
  const colors = useColors();
  // Without `minWidth`, a browser makes the text in a row as wide as its longest word.
  const baseStyle = { color: colors[color], minWidth: 0 };
  return <NativeText {...props} style={[textStyles[variant], baseStyle, style]} />;
}
