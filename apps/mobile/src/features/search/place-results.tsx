import type { Place } from '@drone-pilot/domain/search/place';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Hash from 'lucide-react-native/icons/hash';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plane from 'lucide-react-native/icons/plane';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { ListRow } from '../../ui/layout/list-row';
import { Text } from '../../ui/text';
import { createThemedStyles, RADIUS, SPACING } from '../../ui/theme';

const PLACE_ICONS = { airport: Plane, city: MapPin, zipCode: Hash, coordinates: Crosshair };

interface PlaceResultsProps {
  places: Place[];
  onSelect: (place: Place) => void;
}

export function PlaceResults({ places, onSelect }: PlaceResultsProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      nestedScrollEnabled
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
    >
      {places.map((place, index) => (
        <ListRow
          key={index}
          icon={PLACE_ICONS[place.kind]}
          title={place.name}
          subtitle={place.detail}
          onPress={() => onSelect(place)}
        />
      ))}
      <Text variant="caption" color="textMuted" style={styles.footnote}>
        {places.length > 0
          ? 'Place names from GeoNames (CC BY 4.0)'
          : 'No match. Try an airport ID, a town, a ZIP code or coordinates like 37.62, -122.38.'}
      </Text>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: {
    flexGrow: 0,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surface,
  },
  footnote: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
}));
