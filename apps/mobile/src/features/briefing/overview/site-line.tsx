import { formatPosition, type Position } from '@drone-pilot/domain/values/position';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SampleDataNotice } from '../../../ui/status/sample-data-notice';
import { Text } from '../../../ui/text';
import { layoutStyles } from '../../../ui/theme';

/** The coordinates of a briefing, and its screen's one sample label. */
export function SiteLine({
  position,
  hasSampleData,
}: {
  position: Position;
  hasSampleData: boolean;
}): ReactNode {
  return (
    <View style={[layoutStyles.wrappingRow, styles.line]}>
      <Text variant="code" color="textMuted">
        {formatPosition(position)}
      </Text>
      {hasSampleData && <SampleDataNotice />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'center', justifyContent: 'space-between', rowGap: 0 },
});
