import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useInputStyles } from '../../forms/field-frame';
import { IconButton } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { MIN_TOUCH_SIZE, SPACING, useColors } from '../../ui/theme';

const MAX_SEARCH_LENGTH = 100;

interface SearchFieldProps {
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ value, onChange }: SearchFieldProps): ReactNode {
  const inputStyles = useInputStyles();
  const colors = useColors();
  return (
    <View style={styles.container}>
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
        style={[
          inputStyles.box,
          inputStyles.text,
          styles.input,
          value !== '' && styles.filledInput,
        ]}
      />
      <View style={styles.searchIcon}>
        <Icon icon={Search} color="textMuted" size={18} />
      </View>
      {value !== '' && (
        <View style={styles.removeButton}>
          <IconButton icon={X} label="Remove search" onPress={() => onChange('')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center' },
  input: { paddingLeft: SPACING.xxl },
  filledInput: { paddingRight: MIN_TOUCH_SIZE },
  searchIcon: { position: 'absolute', left: SPACING.md, pointerEvents: 'none' },
  removeButton: { position: 'absolute', right: 0 },
});
