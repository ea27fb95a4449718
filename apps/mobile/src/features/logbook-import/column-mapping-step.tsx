import { assignColumn } from '@drone-pilot/domain/logbook-import/column-mapping';
import {
  hasRequiredColumns,
  IMPORT_FIELD_LABELS,
  type AssignableField,
  type ColumnMapping,
} from '@drone-pilot/domain/logbook-import/import-fields';
import { quoteCell } from '@drone-pilot/domain/logbook-import/import-problem';
import type { TableColumn } from '@drone-pilot/domain/logbook-import/table-layout';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { keys, partition } from 'remeda';
import { SelectRow } from '../../forms/select-row';
import { Button } from '../../ui/controls/button';
import { Notice } from '../../ui/status/notice';
import { Screen } from '../../ui/layout/screen';
import { Section } from '../../ui/layout/section';
import { layoutStyles } from '../../ui/theme';

const [REQUIRED_FIELDS, OPTIONAL_FIELDS] = partition(
  keys(IMPORT_FIELD_LABELS),
  (field) => field === 'date' || field === 'totalMinutes',
);

interface ColumnMappingStepProps {
  columns: TableColumn[];
  initialMapping: ColumnMapping;
  /** Why the step opened by itself. */
  reason?: string;
  onSubmit: (mapping: ColumnMapping) => void;
  onCancel: () => void;
}

export function ColumnMappingStep({
  columns,
  initialMapping,
  reason,
  onSubmit,
  onCancel,
}: ColumnMappingStepProps): ReactNode {
  const [mapping, setMapping] = useState(initialMapping);
  const columnOptions = [
    { value: null, label: 'No column' },
    ...columns.map(({ index, name, sampleCells: [cell] }) => ({
      value: index,
      label: name,
      detail: cell === undefined ? 'Empty' : quoteCell(cell),
    })),
  ];

  function renderPicker(field: AssignableField): ReactNode {
    return (
      <SelectRow
        key={field}
        label={IMPORT_FIELD_LABELS[field]}
        options={columnOptions}
        value={mapping[field] ?? null}
        onChange={(columnIndex) => setMapping(assignColumn(mapping, field, columnIndex))}
      />
    );
  }

  return (
    <Screen
      title="Match columns"
      footer={
        <View style={layoutStyles.row}>
          <Button label="Cancel" variant="plain" onPress={onCancel} />
          <Button
            label="Show preview"
            isDisabled={!hasRequiredColumns(mapping)}
            onPress={() => onSubmit(mapping)}
            style={layoutStyles.fill}
          />
        </View>
      }
    >
      {reason !== undefined && <Notice tone="accent" message={reason} />}
      <Section title="Required">{REQUIRED_FIELDS.map(renderPicker)}</Section>
      <Section title="Optional">{OPTIONAL_FIELDS.map(renderPicker)}</Section>
    </Screen>
  );
}
