import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';

export function UnlocatedHeading({ notamCount }: { notamCount: number }): ReactNode {
  return (
    <View style={styles.heading}>
      <Text role="heading" aria-level={2} variant="strong">
        Location not given ({notamCount})
      </Text>
      <Text variant="caption" color="textMuted">
        Issued for the region or the whole country. Read them to see whether they apply here.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: SPACING.xs, padding: SPACING.md } });
