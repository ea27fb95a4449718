import { MAX_SEARCH_TEXT_LENGTH, type Place } from '@drone-pilot/domain/search/place';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../api/connectivity';
import { describeError } from '../../api/describe-error';
import { getRecoveryAction } from '../../api/error-recovery';
import { Notice } from '../../ui/status/notice';
import { SPACING } from '../../ui/theme';
import { useLastSearchedPlace } from './use-last-searched-place';
import { PlaceResults } from './place-results';
import { SearchInput } from './search-input';
import { usePlaceSearch } from './use-place-search';

const OFFLINE_MESSAGE = 'Search needs a connection';

interface PlaceSearchProps {
  /** The field's name for screen readers. */
  label: string;
  autoFocus?: boolean;
  onSelect: (place: Place) => void;
}

/** A search field with its results below it. The return key selects the first result. */
export function PlaceSearch({ label, autoFocus, onSelect }: PlaceSearchProps): ReactNode {
  const isOnline = useIsOnline();
  const [, saveLastSearchedPlace] = useLastSearchedPlace();
  const [typedText, setTypedText] = useState('');
  // Offline, the placeholder gives the reason. The typed text returns with the connection.
  const text = isOnline ? typedText : '';
  const { places, isSearching, error, retrySearch, submitSearch } = usePlaceSearch(text.trim());

  function selectPlace(place: Place): void {
    Keyboard.dismiss();
    setTypedText('');
    saveLastSearchedPlace(place);
    onSelect(place);
  }

  function selectFirstResult([place]: Place[]): void {
    if (place) selectPlace(place);
  }

  return (
    <View style={styles.container}>
      <SearchInput
        aria-label={label}
        aria-disabled={!isOnline}
        editable={isOnline}
        autoFocus={autoFocus}
        icon={isOnline ? undefined : WifiOff}
        isSearching={isSearching}
        placeholder={isOnline ? 'Airport ID, town or ZIP' : OFFLINE_MESSAGE}
        maxLength={MAX_SEARCH_TEXT_LENGTH}
        value={text}
        onChangeText={setTypedText}
        onSubmitEditing={() => submitSearch(selectFirstResult)}
      />
      {error && (
        <Notice
          tone="warning"
          message={describeError(error)}
          action={getRecoveryAction(error, retrySearch)}
        />
      )}
      {places && <PlaceResults places={places} onSelect={selectPlace} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, gap: SPACING.xs },
});
