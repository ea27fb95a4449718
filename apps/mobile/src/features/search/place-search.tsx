import { MAX_SEARCH_TEXT_LENGTH, type Place } from '@drone-pilot/domain/search/place';
import Search from 'lucide-react-native/icons/search';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, Keyboard, StyleSheet, TextInput, View } from 'react-native';
import { useIsOnline } from '../../api/connectivity';
import { describeError } from '../../api/describe-error';
import { useInputStyles } from '../../forms/field-frame';
import { IconButton } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Notice } from '../../ui/notice';
import { MIN_TOUCH_SIZE, SPACING, useColors } from '../../ui/theme';
import { useLastSearchedPlace } from '../location/use-last-searched-place';
import { PlaceResults } from './place-results';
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
  const inputStyles = useInputStyles();
  const colors = useColors();
  const isOnline = useIsOnline();
  const [, saveLastSearchedPlace] = useLastSearchedPlace();
  const [typedText, setTypedText] = useState('');
  // Offline, the placeholder gives the reason. The typed text returns with the connection.
  const text = isOnline ? typedText : '';
  const { places, isSearching, error, searchImmediately } = usePlaceSearch(text.trim());

  function selectPlace(place: Place): void {
    Keyboard.dismiss();
    setTypedText('');
    saveLastSearchedPlace(place);
    onSelect(place);
  }

  async function selectFirstResult(): Promise<void> {
    const [place] = await searchImmediately();
    if (place) selectPlace(place);
  }

  return (
    <View style={styles.container}>
      <View style={styles.field}>
        <TextInput
          aria-label={label}
          aria-disabled={!isOnline}
          autoFocus={autoFocus}
          editable={isOnline}
          value={text}
          onChangeText={setTypedText}
          onSubmitEditing={() => void selectFirstResult()}
          placeholder={isOnline ? 'Airport ID, town or ZIP' : OFFLINE_MESSAGE}
          placeholderTextColor={colors.textMuted}
          maxLength={MAX_SEARCH_TEXT_LENGTH}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          style={[
            inputStyles.box,
            inputStyles.text,
            styles.input,
            text !== '' && styles.filledInput,
          ]}
        />
        <View style={styles.leadingIcon}>
          {isSearching ? (
            <ActivityIndicator aria-label="Searching" color={colors.accent} />
          ) : (
            <Icon icon={isOnline ? Search : WifiOff} color="textMuted" />
          )}
        </View>
        {text !== '' && (
          <View style={styles.clearButton}>
            <IconButton icon={X} label="Clear search" onPress={() => setTypedText('')} />
          </View>
        )}
      </View>
      {error && (
        <Notice
          tone="warning"
          message={describeError(error)}
          action={{ label: 'Try again', onPress: () => void searchImmediately() }}
        />
      )}
      {places && <PlaceResults places={places} onSelect={selectPlace} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, gap: SPACING.xs },
  field: { justifyContent: 'center' },
  input: { paddingLeft: SPACING.xxl },
  filledInput: { paddingRight: MIN_TOUCH_SIZE },
  leadingIcon: { position: 'absolute', left: SPACING.md, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
});
