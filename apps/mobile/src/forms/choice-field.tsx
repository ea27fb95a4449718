import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '../ui/controls/chip';
import type { Option } from '../ui/controls/options';
import { layoutStyles } from '../ui/theme';
import { FieldFrame, type FieldProps } from './field-frame';

interface ChoiceFieldProps<Value> extends FieldProps<Value> {
  options: Option<Value>[];
}

export function ChoiceField<Value>({
  label,
  hint,
  error,
  options,
  value,
  onChange,
}: ChoiceFieldProps<Value>): ReactNode {
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View role="radiogroup" aria-label={label} style={layoutStyles.wrappingRow}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
