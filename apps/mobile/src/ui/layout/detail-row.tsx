import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Text } from '../text';
import { createThemedStyles, SPACING } from '../theme';

const MIN_VALUE_WIDTH = 160;

/** A read-only label and value in a Section. It renders nothing for an empty `value`. */
export function DetailRow({
  label,
  value,
}: {
  label: string;
  value: string | null | undefined;
}): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  if (!value) return null;
  return (
    <View accessible style={styles.row}>
      <Text variant="label" color="textMuted" style={styles.label}>
        {label}
      </Text>
      <Text selectable style={[styles.value, { flexBasis: MIN_VALUE_WIDTH * fontScale }]}>
        {value}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  label: { minWidth: 92 },
  value: { flexGrow: 1, flexShrink: 1 },
}));
