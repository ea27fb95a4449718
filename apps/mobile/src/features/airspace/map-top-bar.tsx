import type { Place } from '@drone-pilot/domain/search/place';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layoutStyles, SPACING } from '../../ui/theme';
import { PlaceSearch } from '../search/place-search';

/** The search field over the top of the map. `children` are the banners below it. */
export function MapTopBar({
  onSelectPlace,
  children,
}: PropsWithChildren<{ onSelectPlace: (place: Place) => void }>): ReactNode {
  return (
    <View style={[StyleSheet.absoluteFill, styles.container]}>
      <View style={[layoutStyles.column, styles.search]}>
        <PlaceSearch label="Search places" onSelect={onSelectPlace} />
      </View>
      <View style={[layoutStyles.column, styles.banners]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs, padding: SPACING.sm, pointerEvents: 'box-none' },
  // The results end above the keyboard and above a sheet at its initial height.
  search: { maxHeight: '45%' },
  banners: { gap: SPACING.xs },
});
