import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useFocusEffect } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useCallback, type PropsWithChildren, type ReactNode } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { IconButton } from '../../../ui/button';
import { Text } from '../../../ui/text';
import { createThemedStyles, layoutStyles, RADIUS, SPACING } from '../../../ui/theme';

const SNAP_POINTS = ['52%', '100%'];

interface MapSheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** Stays at the bottom at every height of the sheet. */
  footer?: ReactNode;
  onClose: () => void;
}

/** A draggable sheet over the map. It is open while it is mounted. */
export function MapSheet({ title, subtitle, footer, onClose, children }: MapSheetProps): ReactNode {
  const styles = useStyles();
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      });
      return () => subscription.remove();
    }, [onClose]),
  );

  return (
    <View style={[StyleSheet.absoluteFill, styles.container]}>
      <View style={styles.sheetArea}>
        <BottomSheet
          // By default the sheet is one accessibility element, which hides its content on iOS.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          snapPoints={SNAP_POINTS}
          enableDynamicSizing={false}
          enablePanDownToClose
          onClose={onClose}
          backgroundComponent={null}
          handleComponent={null}
        >
          <View style={styles.header}>
            <View style={styles.handle} />
            <View style={layoutStyles.row}>
              <View style={layoutStyles.fill}>
                <Text role="heading" aria-level={2} variant="strong" color="onBand">
                  {title}
                </Text>
                {subtitle !== undefined && (
                  <Text variant="code" color="onBandMuted">
                    {subtitle}
                  </Text>
                )}
              </View>
              <IconButton icon={X} label="Close" color="onBand" onPress={onClose} />
            </View>
          </View>
          <BottomSheetScrollView style={styles.content}>{children}</BottomSheetScrollView>
        </BottomSheet>
      </View>
      {footer ? <View style={[layoutStyles.wrappingRow, styles.footer]}>{footer}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { maxWidth: 480, pointerEvents: 'box-none' },
  sheetArea: { flex: 1, overflow: 'hidden', pointerEvents: 'box-none' },
  header: {
    paddingLeft: SPACING.md,
    paddingBottom: SPACING.xs,
    borderTopLeftRadius: RADIUS.md,
    borderTopRightRadius: RADIUS.md,
    backgroundColor: colors.band,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: 6,
    marginRight: SPACING.md,
    borderRadius: 2,
    backgroundColor: colors.onBandMuted,
  },
  content: { backgroundColor: colors.surface },
  footer: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.rule,
    backgroundColor: colors.surface,
  },
}));
