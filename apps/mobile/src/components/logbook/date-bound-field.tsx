import { calendarDateSchema } from '@drone-pilot/domain/values/time';
import { useState, type ReactNode } from 'react';
import { OptionalDateTimeField } from '../../forms/date-field';
import type { FieldProps } from '../../forms/field-frame';

/**
 * One bound of a date range. `onChange` receives a valid date or undefined. A partly typed date,
 * which a browser reports as 0020-03-07, stays in the field without reaching the filter.
 */
export function DateBoundField({
  label,
  error,
  value,
  onChange,
}: FieldProps<string | undefined>): ReactNode {
  const [invalidDate, setInvalidDate] = useState<string | null>(null);
  if (value !== undefined && invalidDate !== null) setInvalidDate(null);

  function changeDate(date: string | null): void {
    const validDate = calendarDateSchema.safeParse(date).data;
    setInvalidDate(validDate === undefined ? date : null);
    onChange(validDate);
  }

  return (
    <OptionalDateTimeField
      mode="date"
      label={label}
      hint={invalidDate === null ? undefined : 'Enter a four-digit year, such as 2026.'}
      error={error}
      value={value ?? invalidDate}
      onChange={changeDate}
    />
  );
}
