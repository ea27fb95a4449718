import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../ui/text';
import { layoutStyles, RADIUS, SPACING, useColorSchemeName } from '../../../ui/theme';
import type { LayerGroup } from '../layer-groups';
import { AREA_STYLES, type AreaStyle } from '../map-style/area-styles';
import { MAP_COLOR_SCHEMES } from '../map-style/map-colors';

function AreaSwatch({ areaStyle }: { areaStyle: AreaStyle }): ReactNode {
  const color = MAP_COLOR_SCHEMES[useColorSchemeName()][areaStyle.color];
  return (
    <View
      style={[
        styles.swatch,
        areaStyle.group === 'grid' && styles.markerSwatch,
        { borderColor: color, borderStyle: areaStyle.isDashed ? 'dashed' : 'solid' },
      ]}
    >
      <View
        style={[layoutStyles.fill, { backgroundColor: color, opacity: areaStyle.fillOpacity }]}
      />
    </View>
  );
}

/** Lists the styles of `group`, most restrictive first. */
export function AreaLegend({ group }: { group: LayerGroup }): ReactNode {
  const areaStyles = Object.values(AREA_STYLES).filter((areaStyle) => areaStyle.group === group);
  return (
    <View style={[layoutStyles.wrappingRow, styles.entries]}>
      {areaStyles.reverse().map((areaStyle) => (
        <View key={areaStyle.label} style={[layoutStyles.row, styles.shrinkable]}>
          <AreaSwatch areaStyle={areaStyle} />
          <Text variant="caption" color="textMuted" style={styles.shrinkable}>
            {areaStyle.label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  entries: { columnGap: SPACING.lg },
  shrinkable: { flexShrink: 1 },
  swatch: { width: 26, height: 18, overflow: 'hidden', borderWidth: 2, borderRadius: RADIUS.sm },
  markerSwatch: { width: 10, height: 10, borderRadius: 5 },
});
