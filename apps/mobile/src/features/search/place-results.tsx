import { isAreaPlace, type Place } from '@drone-pilot/domain/search/place';
import { joinDetails } from '@drone-pilot/domain/values/text';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Hash from 'lucide-react-native/icons/hash';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plane from 'lucide-react-native/icons/plane';
import Trees from 'lucide-react-native/icons/trees';
import Trophy from 'lucide-react-native/icons/trophy';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { ListRow } from '../../ui/layout/list-row';
import { Text } from '../../ui/text';
import { createThemedStyles, RADIUS, SPACING } from '../../ui/theme';

const PLACE_ICONS = {
  airport: Plane,
  city: MapPin,
  zipCode: Hash,
  coordinates: Crosshair,
  mapCenter: Crosshair,
  address: House,
  park: Trees,
  stadium: Trophy,
};

interface PlaceResultsProps extends PropsWithChildren {
  places: Place[];
  hint: string | undefined;
  onSelect: (place: Place) => void;
}

/** `children` are rows that follow the places. Without any content, it renders nothing. */
export function PlaceResults({ places, hint, onSelect, children }: PlaceResultsProps): ReactNode {
  const styles = useStyles();
  if (places.length === 0 && !hint && !children) return null;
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
          icon={PLACE_ICONS[place.landmarkType ?? place.kind]}
          title={place.name}
          subtitle={joinDetails([isAreaPlace(place) && 'Area', place.detail])}
          onPress={() => onSelect(place)}
        />
      ))}
      {children}
      {hint !== undefined && (
        <Text variant="caption" color="textMuted" style={styles.hint}>
          {hint}
        </Text>
      )}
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
  hint: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
}));
