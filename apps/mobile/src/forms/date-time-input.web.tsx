import type { ReactNode } from 'react';
import { useColorSchemeName } from '../ui/theme';
import type { DateTimeInputProps } from './date-time-input';
import { useInputStyles } from './field-frame';

/** Without `max`, a browser accepts a year of up to six digits. */
const MAX_DATE = '9999-12-31';

/** `onChange` also receives a date with a partly typed year, such as 0020-03-07. */
export function DateTimeInput({ mode, label, value, onChange }: DateTimeInputProps): ReactNode {
  const styles = useInputStyles();
  const colorScheme = useColorSchemeName();
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      max={mode === 'date' ? MAX_DATE : undefined}
      onChange={(event) => onChange(event.target.value)}
      style={{ ...styles.box, ...styles.text, boxSizing: 'border-box', width: '100%', colorScheme }}
    />
  );
}
