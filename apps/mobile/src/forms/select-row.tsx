import { joinDetails } from '@drone-pilot/domain/values/text';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Option } from '../ui/controls/options';
import { ListRow } from '../ui/layout/list-row';
import { createThemedStyles, SPACING } from '../ui/theme';

interface SelectRowProps<Value> {
  label: string;
  options: (Option<Value> & { detail?: string })[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that shows the selected option and expands to all of them. For options too long for chips. */
export function SelectRow<Value>({
  label,
  options,
  value,
  onChange,
}: SelectRowProps<Value>): ReactNode {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  function selectValue(nextValue: Value): void {
    onChange(nextValue);
    setIsExpanded(false);
  }

  return (
    <>
      <ListRow
        title={label}
        subtitle={
          selectedOption ? joinDetails([selectedOption.label, selectedOption.detail]) : 'Not set'
        }
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View role="radiogroup" aria-label={label} style={styles.options}>
          {options.map((option) => (
            <ListRow
              key={String(option.value)}
              title={option.label}
              subtitle={option.detail}
              isSelected={option === selectedOption}
              onPress={() => selectValue(option.value)}
            />
          ))}
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  options: { marginLeft: SPACING.md, borderLeftWidth: 2, borderLeftColor: colors.accent },
}));
