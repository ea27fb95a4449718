import type { Place } from '@drone-pilot/domain/search/place';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { layoutStyles, SPACING } from '../../../ui/theme';
import { PlaceSearch } from '../../search/place-search';

interface MapTopBarProps extends PropsWithChildren {
  /** The banners then end above the map's center, where the pin is, and scroll. */
  hasPin: boolean;
  onSelectPlace: (place: Place) => void;
}

/** The search field over the top of the map. `children` are the banners below it. */
export function MapTopBar({ hasPin, onSelectPlace, children }: MapTopBarProps): ReactNode {
  return (
    <View style={[StyleSheet.absoluteFill, styles.container]}>
      <View style={[layoutStyles.column, styles.search]}>
        <PlaceSearch label="Search places" onSelect={onSelectPlace} />
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={[layoutStyles.column, styles.bannerArea]}
        contentContainerStyle={styles.banners}
      >
        {children}
      </ScrollView>
      {hasPin && <View style={styles.pinSpacer} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs, padding: SPACING.sm, pointerEvents: 'box-none' },
  // The results end above the keyboard and above a sheet at its initial height.
  search: { maxHeight: '45%' },
  bannerArea: { flexGrow: 0 },
  banners: { gap: SPACING.xs },
  pinSpacer: { height: '55%', pointerEvents: 'none' },
});
