import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useInputStyles } from '../../forms/field-frame';
import { IconButton } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { layoutStyles, MIN_TOUCH_SIZE, useColors } from '../../ui/theme';

const MAX_SEARCH_LENGTH = 100;

interface SearchFieldProps {
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ value, onChange }: SearchFieldProps): ReactNode {
  const inputStyles = useInputStyles();
  const colors = useColors();
  return (
    <View style={[inputStyles.box, layoutStyles.row, styles.box]}>
      <Icon icon={Search} color="textMuted" size={18} />
      <TextInput
        aria-label="Search flights"
        placeholder="Search flights"
        placeholderTextColor={colors.textMuted}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={[inputStyles.text, styles.input]}
      />
      {value !== '' && <IconButton icon={X} label="Remove search" onPress={() => onChange('')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, paddingRight: 0 },
  input: { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE },
});
