import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useInputStyles } from '../../forms/field-frame';
import { IconButton } from '../../ui/controls/button';
import { Icon, type IconComponent } from '../../ui/icon';
import { MIN_TOUCH_SIZE, SPACING, useColors } from '../../ui/theme';

interface SearchInputProps extends Omit<TextInputProps, 'style'> {
  value: string;
  onChangeText: (text: string) => void;
  icon?: IconComponent;
  isSearching?: boolean;
}

/** A text input with a leading icon and a clear button. */
export function SearchInput({
  icon = Search,
  isSearching = false,
  ...inputProps
}: SearchInputProps): ReactNode {
  const inputStyles = useInputStyles();
  const colors = useColors();
  const hasText = inputProps.value !== '';
  return (
    <View style={styles.field}>
      <TextInput
        placeholderTextColor={colors.textMuted}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        {...inputProps}
        style={[inputStyles.box, inputStyles.text, styles.input, hasText && styles.filledInput]}
      />
      <View style={styles.leadingIcon}>
        {isSearching ? (
          <ActivityIndicator aria-label="Searching" color={colors.accent} />
        ) : (
          <Icon icon={icon} color="textMuted" />
        )}
      </View>
      {hasText && (
        <View style={styles.clearButton}>
          <IconButton icon={X} label="Clear search" onPress={() => inputProps.onChangeText('')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: { paddingLeft: SPACING.xxl },
  filledInput: { paddingRight: MIN_TOUCH_SIZE },
  leadingIcon: { position: 'absolute', left: SPACING.md, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
});
