import { createContext, useContext, type PropsWithChildren, type ReactNode } from 'react';
import { useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import { layoutStyles } from './theme';

const MIN_WIDE_WINDOW_WIDTH = 960;
const WIDE_COLUMN_STYLE = [layoutStyles.column, { maxWidth: 1160 }];

const WideLayoutContext = createContext(false);

/** Widens the column of the screen inside it, if the window has room for a table. */
export function WideLayout({ children }: PropsWithChildren): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  return (
    <WideLayoutContext value={width / fontScale >= MIN_WIDE_WINDOW_WIDTH}>
      {children}
    </WideLayoutContext>
  );
}

export function useIsWideLayout(): boolean {
  return useContext(WideLayoutContext);
}

export function useColumnStyle(): StyleProp<ViewStyle> {
  return useIsWideLayout() ? WIDE_COLUMN_STYLE : layoutStyles.column;
}

/** Two stacks side by side in a wide layout, and otherwise `left` above `right`. */
export function TwoColumns({ left, right }: { left: ReactNode; right: ReactNode }): ReactNode {
  const isWide = useIsWideLayout();
  const stackStyle = [layoutStyles.stack, isWide && layoutStyles.fill];
  return (
    <View style={[layoutStyles.stack, isWide && { flexDirection: 'row' }]}>
      <View style={stackStyle}>{left}</View>
      <View style={stackStyle}>{right}</View>
    </View>
  );
}
