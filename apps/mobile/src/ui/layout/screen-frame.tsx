import { useNavigation } from 'expo-router';
import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { useContext, useLayoutEffect, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from '../keyboard';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PinnedTextScope } from '../text';
import { createThemedStyles, layoutStyles, SPACING } from '../theme';

export interface ScreenFrameProps extends PropsWithChildren {
  title: string;
  /** IconButtons for the right end of the header. */
  headerActions?: ReactNode;
  /** Stays below the header while the content scrolls. */
  topBar?: ReactNode;
  /** The primary action. It stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  onFooterHeightChange?: (height: number) => void;
}

/** The header, top bar and footer of a screen. Use it directly around a virtualized list or a map. */
export function ScreenFrame({
  title,
  headerActions,
  topBar,
  footer,
  onFooterHeightChange,
  children,
}: ScreenFrameProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const safeAreaBottom = useSafeAreaInsets().bottom;
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  // A tab bar already covers the bottom inset.
  const paddingBottom = tabBarHeight === undefined ? safeAreaBottom : 0;

  useLayoutEffect(() => {
    const headerRight = headerActions
      ? (): ReactNode => <View style={styles.headerActions}>{headerActions}</View>
      : undefined;
    navigation.setOptions({ title, headerRight });
  }, [navigation, title, headerActions, styles]);

  return (
    <View style={[styles.screen, !footer && { paddingBottom }]}>
      {topBar}
      <View style={layoutStyles.fill}>{children}</View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: tabBarHeight ?? safeAreaBottom }}>
          <View style={[styles.footer, { paddingBottom }]}>
            <View
              onLayout={(event) => onFooterHeightChange?.(event.nativeEvent.layout.height)}
              style={[layoutStyles.column, styles.footerContent]}
            >
              <PinnedTextScope>{footer}</PinnedTextScope>
            </View>
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  headerActions: { flexDirection: 'row' },
  footer: { borderTopWidth: 1, borderTopColor: colors.rule, backgroundColor: colors.surface },
  footerContent: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: 10 },
}));
