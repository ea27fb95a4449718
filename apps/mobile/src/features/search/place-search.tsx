import { hasErrorCode } from '@drone-pilot/domain/api/api-error';
import type { Place } from '@drone-pilot/domain/search/place';
import { MAX_SEARCH_INPUT_LENGTH, parseSearchQuery } from '@drone-pilot/domain/search/search-query';
import History from 'lucide-react-native/icons/history';
import Search from 'lucide-react-native/icons/search';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { uniqueBy } from 'remeda';
import { useIsOnline } from '../../api/connectivity';
import { describeError } from '../../api/describe-error';
import { IconButton } from '../../ui/controls/button';
import { ListRow } from '../../ui/layout/list-row';
import { Notice } from '../../ui/status/notice';
import { SPACING } from '../../ui/theme';
import { PlaceResults } from './place-results';
import { getSearchHint, OFFLINE_HINT } from './search-hint';
import { SearchInput } from './search-input';
import { useJobPlaces } from './use-job-places';
import { useLastSearchedPlace } from './use-last-searched-place';
import { usePlaceSearch } from './use-place-search';
import { useRecentSites, useRecentSiteSaver } from './use-recent-sites';

interface PlaceSearchProps {
  /** The field's name for screen readers. */
  label: string;
  /** Focuses the field and lists the recent sites. */
  autoFocus?: boolean;
  /** The place can be an area or an estimate: see `needsPinConfirmation`. */
  onSelect: (place: Place) => void;
}

function describeSearchError(error: Error): string {
  return hasErrorCode(error, 'source_unavailable')
    ? "Address search isn't answering. Search for the town and find the spot on the map."
    : describeError(error);
}

/** A search field with its results below it. The return key selects the first result. */
export function PlaceSearch({ label, autoFocus = false, onSelect }: PlaceSearchProps): ReactNode {
  const isOnline = useIsOnline();
  const [, saveLastSearchedPlace] = useLastSearchedPlace();
  const recentSites = useRecentSites();
  const saveRecentSite = useRecentSiteSaver();
  const [text, setText] = useState('');
  const [isRecentListOpen, setIsRecentListOpen] = useState(autoFocus);

  const query = parseSearchQuery(text);
  const needsServer = query.kind === 'name' || query.kind === 'address';
  const serverQuery = needsServer && isOnline ? query : null;
  const search = usePlaceSearch(serverQuery);
  const jobPlaces = useJobPlaces(needsServer || query.kind === 'partialCoordinates' ? text : '');

  function listDevicePlaces(): Place[] {
    if (query.kind === 'coordinates') return [query.place];
    if (query.kind === 'empty') return isRecentListOpen ? recentSites : [];
    // The server's results would replace these rows under the pilot's finger.
    if (search.isSearching) return [];
    const searchText = text.trim().toLowerCase();
    const matchingSites = recentSites.filter(({ name }) => name.toLowerCase().includes(searchText));
    return uniqueBy([...jobPlaces, ...matchingSites], ({ name, detail }) => `${name} ${detail}`);
  }

  function getHint(): string | undefined {
    if (needsServer && !isOnline) return OFFLINE_HINT;
    const hasOnlyJobs = jobPlaces.length > 0 && !search.places?.length;
    return hasOnlyJobs ? undefined : getSearchHint(query, search.places);
  }

  function changeText(nextText: string): void {
    search.cancelSubmission();
    setText(nextText);
  }

  function selectPlace(place: Place): void {
    Keyboard.dismiss();
    changeText('');
    setIsRecentListOpen(false);
    saveLastSearchedPlace(place);
    saveRecentSite(place);
    onSelect(place);
  }

  function selectFirstResult([place, ...otherPlaces]: Place[]): void {
    // The pilot must see that an address has several matches, or none.
    const isOnlyAddress = place?.kind === 'address' && otherPlaces.length === 0;
    if (place && (serverQuery?.kind !== 'address' || isOnlyAddress)) selectPlace(place);
  }

  function submitText(): void {
    if (serverQuery) search.submitSearch(selectFirstResult);
    else if (query.kind === 'coordinates') selectPlace(query.place);
  }

  return (
    <View style={styles.container}>
      <SearchInput
        aria-label={label}
        autoFocus={autoFocus}
        icon={isOnline ? undefined : WifiOff}
        isSearching={search.isSearching}
        placeholder={isOnline ? 'Address, place or airport' : 'Coordinates or map link'}
        maxLength={MAX_SEARCH_INPUT_LENGTH}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={submitText}
        emptyFieldButton={
          recentSites.length > 0 && (
            <IconButton
              icon={History}
              label={isRecentListOpen ? 'Hide recent sites' : 'Recent sites'}
              onPress={() => setIsRecentListOpen(!isRecentListOpen)}
            />
          )
        }
      />
      {search.error && (
        <Notice
          tone="warning"
          message={describeSearchError(search.error)}
          action={{ label: 'Try again', onPress: search.submitSearch }}
        />
      )}
      <PlaceResults
        places={search.places ? [...search.places, ...jobPlaces] : listDevicePlaces()}
        hint={getHint()}
        onSelect={selectPlace}
      >
        {serverQuery?.kind === 'address' && !search.places && !search.error && (
          <ListRow
            icon={Search}
            title={search.isSearching ? 'Finding this address…' : 'Find this address'}
            subtitle="Looked up by the US Census Bureau"
            onPress={search.isSearching ? undefined : submitText}
          />
        )}
      </PlaceResults>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, gap: SPACING.xs },
});
