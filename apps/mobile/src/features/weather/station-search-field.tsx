import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useInputStyles } from '../../forms/field-frame';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { layoutStyles } from '../../ui/theme';
import { Touchable } from '../../ui/controls/touchable';

/** Opens the search as a modal: halfway down a screen, the keyboard would cover its results. */
export function StationSearchField(): ReactNode {
  const inputStyles = useInputStyles();
  return (
    <Touchable
      onPress={() => router.navigate('/station-search')}
      style={[inputStyles.box, layoutStyles.row]}
    >
      <Icon icon={Search} color="textMuted" />
      <Text color="textMuted" style={layoutStyles.fill}>
        Search for a station or place
      </Text>
    </Touchable>
  );
}
