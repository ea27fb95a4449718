import { quoteCell } from '@drone-pilot/domain/logbook-import/import-problem';
import type { TableColumn } from '@drone-pilot/domain/logbook-import/table-layout';
import { joinDetails } from '@drone-pilot/domain/values/text';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ListRow } from '../../ui/layout/list-row';
import { createThemedStyles, SPACING } from '../../ui/theme';

const NO_COLUMN_LABEL = 'No column';

function describeSample({ sampleCells: [cell] }: TableColumn): string {
  return cell === undefined ? 'Empty' : quoteCell(cell);
}

interface ColumnPickerProps {
  label: string;
  columns: TableColumn[];
  columnIndex: number | null;
  onChange: (columnIndex: number | null) => void;
}

/** A row that shows the column of one field, and expands to the list of columns. */
export function ColumnPicker({
  label,
  columns,
  columnIndex,
  onChange,
}: ColumnPickerProps): ReactNode {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const selectedColumn = columns.find((column) => column.index === columnIndex);

  function selectColumn(nextColumnIndex: number | null): void {
    onChange(nextColumnIndex);
    setIsExpanded(false);
  }

  return (
    <>
      <ListRow
        title={label}
        subtitle={
          selectedColumn
            ? joinDetails([selectedColumn.name, describeSample(selectedColumn)])
            : NO_COLUMN_LABEL
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View role="radiogroup" aria-label={`Column for ${label}`} style={styles.options}>
          <ListRow
            title={NO_COLUMN_LABEL}
            isSelected={!selectedColumn}
            onPress={() => selectColumn(null)}
          />
          {columns.map((column) => (
            <ListRow
              key={column.index}
              title={column.name}
              subtitle={describeSample(column)}
              isSelected={column === selectedColumn}
              onPress={() => selectColumn(column.index)}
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
