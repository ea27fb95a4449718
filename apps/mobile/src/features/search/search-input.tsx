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
  /** An IconButton that takes the clear button's position while there is no text. */
  emptyFieldButton?: ReactNode;
}

/** A text input with a leading icon and a clear button. */
export function SearchInput({
  icon = Search,
  isSearching = false,
  emptyFieldButton,
  ...inputProps
}: SearchInputProps): ReactNode {
  const inputStyles = useInputStyles();
  const colors = useColors();
  const button =
    inputProps.value === '' ? (
      emptyFieldButton
    ) : (
      <IconButton icon={X} label="Clear search" onPress={() => inputProps.onChangeText('')} />
    );
  return (
    <View style={styles.field}>
      <TextInput
        placeholderTextColor={colors.textMuted}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        {...inputProps}
        style={[
          inputStyles.box,
          inputStyles.text,
          styles.input,
          Boolean(button) && styles.inputWithButton,
        ]}
      />
      <View style={styles.leadingIcon}>
        {isSearching ? (
          <ActivityIndicator aria-label="Searching" color={colors.accent} />
        ) : (
          <Icon icon={icon} color="textMuted" />
        )}
      </View>
      <View style={styles.button}>{button}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: { paddingLeft: SPACING.xxl },
  inputWithButton: { paddingRight: MIN_TOUCH_SIZE },
  leadingIcon: { position: 'absolute', left: SPACING.md, pointerEvents: 'none' },
  button: { position: 'absolute', right: 0 },
});
