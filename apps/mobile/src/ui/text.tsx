import { createContext, memo, useContext, type PropsWithChildren, type ReactNode } from 'react';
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

/** Pinned bars do not scroll, so larger text would leave a small phone no room for its content. */
const MAX_PINNED_FONT_SCALE = 1.3;

const MaxFontScaleContext = createContext<number | undefined>(undefined);

/** Limits the font scale of each Text inside it that has no `maxFontSizeMultiplier` of its own. */
export function PinnedTextScope({ children }: PropsWithChildren): ReactNode {
  return <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}>{children}</MaxFontScaleContext>;
}

interface TextProps extends NativeTextProps {
  variant?: keyof typeof textStyles;
  color?: ColorName;
}

export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  const maxFontScale = useContext(MaxFontScaleContext);
  // Without `minWidth`, a browser makes the text in a row as wide as its longest word.
  const baseStyle = { color: colors[color], minWidth: 0 };
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      {...props}
      style={[textStyles[variant], baseStyle, style]}
    />
  );
});
