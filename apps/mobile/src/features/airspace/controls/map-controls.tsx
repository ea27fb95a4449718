import type { Position } from '@drone-pilot/domain/values/position';
import Layers from 'lucide-react-native/icons/layers';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useAppServices } from '../../../app-services';
import { IconButton } from '../../../ui/controls/button';
import { Text } from '../../../ui/text';
import { createThemedStyles, MIN_TOUCH_SIZE, RADIUS, SPACING, useColors } from '../../../ui/theme';
import { usePositionRequest } from '../../location/use-position-request';
import { CeilingScale } from '../legend/ceiling-scale';
import { getBasemapAttribution } from '../map-style/basemap-style';

interface MapControlsProps {
  /** Whether the features of the current viewport are still being read. */
  isLoading: boolean;
  onOpenLayers: () => void;
  onLocate: (position: Position) => void;
}

/** The ceiling scale, the buttons and the attribution along the bottom of the map. */
export function MapControls({ isLoading, onOpenLayers, onLocate }: MapControlsProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { basemapUrl } = useAppServices();
  const { isRequesting, requestPosition } = usePositionRequest();

  async function locateDevice(): Promise<void> {
    const position = await requestPosition();
    if (position) onLocate(position);
  }

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <View style={[styles.panel, styles.scale]}>
          <Text variant="overline" color="textMuted" maxFontSizeMultiplier={1.2}>
            Grid ceiling, ft AGL
          </Text>
          <CeilingScale />
        </View>
        <View style={styles.buttons}>
          {isLoading && (
            <ActivityIndicator
              aria-label="Drawing airspace"
              size="large"
              color={colors.accent}
              style={styles.spinner}
            />
          )}
          <View style={styles.panel}>
            <IconButton icon={Layers} label="Layers and legend" onPress={onOpenLayers} />
          </View>
          <View style={styles.panel}>
            <IconButton
              icon={LocateFixed}
              label="Show my location"
              isDisabled={isRequesting}
              onPress={() => void locateDevice()}
            />
          </View>
        </View>
      </View>
      <Text
        variant="caption"
        color="textMuted"
        maxFontSizeMultiplier={1.2}
        style={styles.attribution}
      >
        {getBasemapAttribution(basemapUrl)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { position: 'absolute', right: 0, bottom: 0, left: 0, pointerEvents: 'box-none' },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    padding: SPACING.sm,
    pointerEvents: 'box-none',
  },
  panel: {
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surface,
  },
  scale: { flex: 1, maxWidth: 270, paddingHorizontal: SPACING.sm, paddingTop: SPACING.xs },
  spinner: { height: MIN_TOUCH_SIZE },
  buttons: { gap: SPACING.sm },
  attribution: {
    paddingHorizontal: SPACING.sm,
    backgroundColor: colors.background,
    fontSize: 11,
    lineHeight: 16,
  },
}));
