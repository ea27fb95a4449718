import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../ui/controls/button';
import { layoutStyles } from '../ui/theme';
import { DateTimeInput, type DateTimeInputProps } from './date-time-input';
import { FieldFrame, type FieldProps } from './field-frame';

/** A required calendar date, YYYY-MM-DD. */
export function DateField({ label, hint, error, value, onChange }: FieldProps<string>): ReactNode {
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <DateTimeInput mode="date" label={label} value={value} onChange={onChange} />
    </FieldFrame>
  );
}

type OptionalDateTimeFieldProps = FieldProps<string | null> & Pick<DateTimeInputProps, 'mode'>;

/** A calendar date, YYYY-MM-DD, or a time of day, HH:mm, that the pilot can clear. */
export function OptionalDateTimeField({
  mode,
  label,
  hint,
  error,
  value,
  onChange,
}: OptionalDateTimeFieldProps): ReactNode {
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View style={{ flexDirection: 'row', alignItems: 'flex-start' }}>
        <View style={layoutStyles.fill}>
          <DateTimeInput
            mode={mode}
            label={label}
            value={value ?? ''}
            onChange={(text) => onChange(text || null)}
          />
        </View>
        {value !== null && (
          <IconButton icon={X} label={`Remove ${label}`} onPress={() => onChange(null)} />
        )}
      </View>
    </FieldFrame>
  );
}
