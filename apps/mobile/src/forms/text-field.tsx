import { useEffect, useRef, type ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { focusNextField } from '../ui/keyboard';
import { useColors } from '../ui/theme';
import { FieldFrame, useInputStyles, type FieldProps } from './field-frame';

export type TextFieldProps = FieldProps<string> &
  Omit<TextInputProps, 'value' | 'onChange' | 'style'>;

/** With `returnKeyType="next"`, the return key moves to the next field and keeps the keyboard. */
export function TextField({
  label,
  hint,
  error,
  value,
  onChange,
  focusRequestId = 0,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useInputStyles();
  const colors = useColors();
  const inputRef = useRef<TextInput>(null);
  const hasNextField = inputProps.returnKeyType === 'next';

  useEffect(() => {
    if (focusRequestId !== 0) inputRef.current?.focus();
  }, [focusRequestId]);

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <TextInput
        ref={inputRef}
        aria-label={label}
        accessibilityHint={error ?? hint}
        value={value}
        onChangeText={onChange}
        placeholderTextColor={colors.textMuted}
        submitBehavior={hasNextField ? 'submit' : undefined}
        onSubmitEditing={hasNextField ? focusNextField : undefined}
        {...inputProps}
        style={[
          styles.box,
          styles.text,
          inputProps.multiline && styles.multiline,
          error !== undefined && styles.invalidBox,
        ]}
      />
    </FieldFrame>
  );
}

/** A field for registrations, serials and references, which autocorrect must not alter. */
export function IdentifierField(props: TextFieldProps): ReactNode {
  return <TextField autoCapitalize="characters" autoCorrect={false} {...props} />;
}
