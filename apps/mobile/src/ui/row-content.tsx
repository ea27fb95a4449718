import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { layoutStyles } from './theme';

/** The window width, at a font scale of 1, below which `trailing` would break the text's words. */
const MIN_INLINE_WIDTH = 240;

interface RowContentProps extends PropsWithChildren {
  trailing: ReactNode;
  /** Applies to the container of `children`. */
  style?: ViewStyle;
}

/** Fills a row with `children`. `trailing` ends the row, or is below them at a large font scale. */
export function RowContent({ trailing, style, children }: RowContentProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_INLINE_WIDTH;
  return (
    <>
      <View style={[layoutStyles.fill, style]}>
        {children}
        {isStacked && trailing && <View style={styles.stackedTrailing}>{trailing}</View>}
      </View>
      {!isStacked && trailing}
    </>
  );
}

const styles = StyleSheet.create({ stackedTrailing: { alignItems: 'flex-start' } });
