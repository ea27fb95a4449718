import { useState, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from '../keyboard';
import { ScreenFrame, type ScreenFrameProps } from './screen-frame';
import { layoutStyles, SPACING } from '../theme';
import { useRefreshControl } from './use-refresh-control';
import { useColumnStyle } from '../wide-layout';

interface ScreenProps extends Omit<ScreenFrameProps, 'onFooterHeightChange'> {
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** A scrolling screen that keeps the focused field above the keyboard and the footer. */
export function Screen({ onRefresh, scrollRef, children, ...frameProps }: ScreenProps): ReactNode {
  const [footerHeight, setFooterHeight] = useState(0);
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScreenFrame {...frameProps} onFooterHeightChange={setFooterHeight}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + SPACING.xxl}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        // Without focus, a screen that has no control cannot be scrolled with the arrow keys.
        tabIndex={Platform.select({ web: 0 })}
      >
        <View style={[useColumnStyle(), layoutStyles.stack, styles.content]}>{children}</View>
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.lg },
});
