import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../text';
import { createThemedStyles, RADIUS, SPACING } from '../theme';

interface SectionProps extends PropsWithChildren {
  title?: string;
  /** Short text at the right end of the title's line. */
  detail?: string;
  /** Pads and spaces the children. Leave it off for ListRow children, which run edge to edge. */
  isPadded?: boolean;
}

/** A sheet with an index tab. */
export function Section({ title, detail, isPadded = false, children }: SectionProps): ReactNode {
  const styles = useStyles();
  return (
    <View>
      {title !== undefined && (
        <View style={styles.header}>
          <View style={styles.tab}>
            <Text role="heading" aria-level={2} variant="overline" color="onFill">
              {title}
            </Text>
          </View>
          {detail !== undefined && (
            <Text variant="code" color="textMuted" style={styles.detail}>
              {detail}
            </Text>
          )}
        </View>
      )}
      <View style={[styles.sheet, title !== undefined && styles.titledSheet]}>
        <View style={isPadded ? styles.paddedContent : styles.rowContent}>{children}</View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // A detail that does not fit wraps above the tab. With wrap-reverse, flex-start is the bottom.
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'flex-start',
    columnGap: SPACING.sm,
  },
  tab: {
    flexShrink: 1,
    paddingHorizontal: SPACING.md,
    paddingTop: 6,
    paddingBottom: SPACING.xs,
    borderTopLeftRadius: RADIUS.md,
    borderTopRightRadius: RADIUS.md,
    backgroundColor: colors.accent,
  },
  detail: { flexGrow: 1, flexShrink: 1, paddingBottom: 2, textAlign: 'right' },
  sheet: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surface,
  },
  titledSheet: {
    borderTopWidth: 2,
    borderTopColor: colors.accent,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  paddedContent: { gap: SPACING.md, padding: SPACING.md },
  // Clips the bottom rule of the last row, which would double the sheet's border.
  rowContent: { marginBottom: -1 },
}));
