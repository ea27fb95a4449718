import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '../ui/controls/chip';
import type { Option } from '../ui/controls/options';
import { layoutStyles } from '../ui/theme';
import { FieldFrame, type FieldProps } from './field-frame';

interface MultiChoiceFieldProps extends FieldProps<string[]> {
  options: Option<string>[];
}

export function MultiChoiceField(props: MultiChoiceFieldProps): ReactNode {
  const { options, value: selectedValues, onChange } = props;

  function toggleValue(value: string): void {
    const otherValues = selectedValues.filter((selectedValue) => selectedValue !== value);
    onChange(selectedValues.includes(value) ? otherValues : [...otherValues, value]);
  }

  return (
    <FieldFrame {...props}>
      <View role="group" aria-label={props.label} style={layoutStyles.wrappingRow}>
        {options.map(({ value, label }) => (
          <Chip
            key={value}
            role="checkbox"
            label={label}
            isSelected={selectedValues.includes(value)}
            onPress={() => toggleValue(value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
