import { DRONE_TYPE_LABELS } from '@drone-pilot/domain/fleet/drone';
import { OPERATION_TYPE_LABELS } from '@drone-pilot/domain/logbook/flight-log';
import type { FilterOptions, LogbookFilter } from '@drone-pilot/domain/logbook/logbook-filter';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { unique } from 'remeda';
import { Chip } from '../../ui/controls/chip';
import { Text } from '../../ui/text';
import { layoutStyles, SPACING } from '../../ui/theme';

interface ChipGroupProps<Value extends string> {
  title: string;
  values: Value[];
  getLabel?: (value: Value) => string;
  selectedValue: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

export function ChipGroup<Value extends string>({
  title,
  values,
  getLabel = String,
  selectedValue,
  onChange,
}: ChipGroupProps<Value>): ReactNode {
  // The selected chip stays after its last entry is deleted, so that it can be switched off.
  const visibleValues = selectedValue ? unique([...values, selectedValue]) : values;
  if (visibleValues.length === 0) return null;
  return (
    <View role="group" aria-label={title} style={styles.group}>
      <Text variant="overline" color="textMuted">
        {title}
      </Text>
      <View style={layoutStyles.row}>
        {visibleValues.map((value) => (
          <Chip
            key={value}
            role="checkbox"
            label={getLabel(value)}
            isSelected={value === selectedValue}
            onPress={() => onChange(value === selectedValue ? undefined : value)}
          />
        ))}
      </View>
    </View>
  );
}

interface FilterChipsProps extends PropsWithChildren {
  options: FilterOptions;
  filter: LogbookFilter;
  onChange: (filter: LogbookFilter) => void;
}

/** `children` are further ChipGroups, which come first. */
export function FilterChips({ options, filter, onChange, children }: FilterChipsProps): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.groups}
    >
      {children}
      <ChipGroup
        title="Drone type"
        values={options.droneTypes}
        getLabel={(type) => DRONE_TYPE_LABELS[type]}
        selectedValue={filter.droneType}
        onChange={(droneType) => onChange({ ...filter, droneType })}
      />
      <ChipGroup
        title="Operation"
        values={options.operationTypes}
        getLabel={(type) => OPERATION_TYPE_LABELS[type]}
        selectedValue={filter.operationType}
        onChange={(operationType) => onChange({ ...filter, operationType })}
      />
      <ChipGroup
        title="Model"
        values={options.droneModels}
        selectedValue={filter.droneModel}
        onChange={(droneModel) => onChange({ ...filter, droneModel })}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  groups: { gap: SPACING.lg, paddingHorizontal: SPACING.md, paddingVertical: 10 },
  group: { gap: SPACING.xs },
});
