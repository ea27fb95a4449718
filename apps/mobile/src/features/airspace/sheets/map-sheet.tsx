import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../ui/controls/button';
import { PinnedTextScope } from '../../../ui/text';
import { createThemedStyles, layoutStyles, SPACING } from '../../../ui/theme';
import { SheetHeader, type SheetHeaderProps } from './sheet-header';
import { useAndroidBackHandler } from './use-android-back-handler';

const SNAP_POINTS = ['52%', '100%'];

interface MapSheetProps extends SheetHeaderProps {
  /** The accessible name, which is `title` by default. */
  label?: string;
  /** Stays at the bottom at every height of the sheet. */
  footer?: ReactNode;
  onClose: () => void;
}

/** A draggable sheet over the map. It is open while it is mounted. */
export function MapSheet({
  title,
  label = title,
  subtitle,
  footer,
  onClose,
  children,
}: MapSheetProps): ReactNode {
  const styles = useStyles();
  const sheetRef = useRef<BottomSheet>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  useAndroidBackHandler(onClose);

  return (
    <View role="region" aria-label={label} style={[StyleSheet.absoluteFill, styles.container]}>
      <View style={styles.sheetArea}>
        <BottomSheet
          ref={sheetRef}
          // By default the sheet is one accessibility element, which hides its content on iOS.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          snapPoints={SNAP_POINTS}
          enableDynamicSizing={false}
          enablePanDownToClose
          onChange={(snapIndex) => setIsExpanded(snapIndex > 0)}
          onClose={onClose}
          backgroundComponent={null}
          handleComponent={null}
        >
          <PinnedTextScope>
            <SheetHeader title={title} subtitle={subtitle}>
              <IconButton
                icon={isExpanded ? ChevronDown : ChevronUp}
                label={isExpanded ? 'Show less' : 'Show more'}
                color="onBand"
                onPress={() => sheetRef.current?.snapToIndex(isExpanded ? 0 : 1)}
              />
              <IconButton icon={X} label="Close" color="onBand" onPress={onClose} />
            </SheetHeader>
          </PinnedTextScope>
          <BottomSheetScrollView style={styles.content}>{children}</BottomSheetScrollView>
        </BottomSheet>
      </View>
      {footer ? (
        <View style={[layoutStyles.wrappingRow, styles.footer]}>
          <PinnedTextScope>{footer}</PinnedTextScope>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { maxWidth: 480, pointerEvents: 'box-none' },
  sheetArea: { flex: 1, overflow: 'hidden', pointerEvents: 'box-none' },
  content: { backgroundColor: colors.surface },
  footer: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.rule,
    backgroundColor: colors.surface,
  },
}));
