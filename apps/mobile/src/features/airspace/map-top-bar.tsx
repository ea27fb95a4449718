import type { Place } from '@drone-pilot/domain/search/place';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../ui/status/notice';
import { layoutStyles, SPACING } from '../../ui/theme';
import { PlaceSearch } from '../search/place-search';
import { LAYER_GROUP_LABELS } from './layer-groups';
import { MapBanners, type MapBannersProps } from './map-banners';
import type { LayerVisibility } from './use-layer-visibility';

interface MapTopBarProps extends MapBannersProps {
  visibility: LayerVisibility;
  onSelectPlace: (place: Place) => void;
}

/** The search field and the banners, over the top of the map. */
export function MapTopBar({
  visibility,
  onSelectPlace,
  ...bannerProps
}: MapTopBarProps): ReactNode {
  const hiddenLabels = visibility.hiddenGroups.map((group) => LAYER_GROUP_LABELS[group]);
  return (
    <View style={[StyleSheet.absoluteFill, styles.container]}>
      <View style={[layoutStyles.column, styles.search]}>
        <PlaceSearch label="Search places" onSelect={onSelectPlace} />
      </View>
      <View style={[layoutStyles.column, styles.banners]}>
        <MapBanners {...bannerProps} />
        {hiddenLabels.length > 0 && (
          <Notice
            tone="neutral"
            icon={EyeOff}
            message={`Hidden: ${hiddenLabels.join(', ')}`}
            action={{ label: 'Show all', onPress: visibility.showAllGroups }}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs, padding: SPACING.sm, pointerEvents: 'box-none' },
  // The results end above the keyboard and above a sheet at its initial height.
  search: { maxHeight: '45%' },
  banners: { gap: SPACING.xs },
});
