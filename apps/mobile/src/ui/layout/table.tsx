import type { ReactNode } from 'react';
import { View, type TextStyle } from 'react-native';
import { Touchable } from '../controls/touchable';
import { Text } from '../text';
import { createThemedStyles, MIN_TOUCH_SIZE, SPACING, type ColorName } from '../theme';

export interface TableColumn<Row> {
  header: string;
  /** The column's share of the width. */
  flex: number;
  /** Right-aligned and monospaced. */
  isNumeric?: boolean;
  getText: (row: Row) => string;
  getColor?: (row: Row) => ColorName;
}

interface TableProps<Row> {
  columns: TableColumn<Row>[];
}

function getCellStyle<Row>({ flex, isNumeric }: TableColumn<Row>): TextStyle {
  return { flex, textAlign: isNumeric ? 'right' : 'left' };
}

/** Hidden from screen readers, since each TableRow names its columns. */
export function TableHeader<Row>({ columns }: TableProps<Row>): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.row, styles.header]}>
      {columns.map((column) => (
        <Text key={column.header} variant="overline" color="accent" style={getCellStyle(column)}>
          {column.header}
        </Text>
      ))}
    </View>
  );
}

/** A row that opens its subject. The first column is its title. */
export function TableRow<Row>({
  columns,
  row,
  onPress,
}: TableProps<Row> & { row: Row; onPress: () => void }): ReactNode {
  const styles = useStyles();
  const label = columns
    .map(({ header, getText }, index) =>
      index === 0 ? getText(row) : `${header}: ${getText(row)}`,
    )
    .join(', ');
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.row}>
      {columns.map((column, index) => {
        const valueVariant = column.isNumeric ? 'code' : 'caption';
        return (
          <Text
            key={column.header}
            variant={index === 0 ? 'label' : valueVariant}
            color={column.getColor?.(row)}
            style={getCellStyle(column)}
          >
            {column.getText(row)}
          </Text>
        );
      })}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
    backgroundColor: colors.surface,
  },
  header: { minHeight: 0, backgroundColor: colors.accentSoft },
}));
