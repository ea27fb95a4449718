import type { ReactNode } from 'react';
import { useColorSchemeName } from '../ui/theme';
import type { DateTimeInputProps } from './date-time-input';
import { useInputStyles } from './field-frame';

export function DateTimeInput({ mode, label, value, onChange }: DateTimeInputProps): ReactNode {
  const styles = useInputStyles();
  const colorScheme = useColorSchemeName();
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      style={{ ...styles.box, ...styles.text, boxSizing: 'border-box', width: '100%', colorScheme }}
    />
  );
}
