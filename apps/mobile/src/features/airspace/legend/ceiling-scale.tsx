import { GRID_CEILINGS_FT } from '@drone-pilot/domain/airspace/grid';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../ui/text';
import { layoutStyles, useColorSchemeName } from '../../../ui/theme';
import { CELL_FILL_OPACITY } from '../map-style/airspace-layers';
import { MAP_COLOR_SCHEMES } from '../map-style/map-colors';

export function CeilingScale(): ReactNode {
  const { ceilings } = MAP_COLOR_SCHEMES[useColorSchemeName()];
  return (
    <View
      accessible
      role="img"
      aria-label="Grid ceilings, from violet at 0 feet to pale blue at 400 feet"
      style={styles.scale}
    >
      {GRID_CEILINGS_FT.map((ceilingFt) => (
        <View key={ceilingFt} style={layoutStyles.fill}>
          <View style={[styles.swatch, { backgroundColor: ceilings[ceilingFt] }]} />
          <Text variant="code" maxFontSizeMultiplier={1} style={styles.figure}>
            {ceilingFt}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { flexDirection: 'row' },
  swatch: { height: 12, opacity: CELL_FILL_OPACITY },
  figure: { fontSize: 11, lineHeight: 16, textAlign: 'center' },
});
