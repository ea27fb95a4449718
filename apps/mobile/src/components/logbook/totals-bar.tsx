import type { LogbookTotals } from '@drone-pilot/domain/logbook/logbook-totals';
import { formatHours } from '@drone-pilot/domain/values/duration';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui/text';
import { createThemedStyles, layoutStyles, SPACING } from '../../ui/theme';

const TOTAL_COLUMNS = [
  { label: 'Flight', propertyName: 'flightMinutes' },
  { label: 'PIC', propertyName: 'picMinutes' },
  { label: 'Sim', propertyName: 'simulatorMinutes' },
] as const;

/** Shows dashes, not zeros, while `totals` is undefined. */
export function TotalsBar({ totals }: { totals: LogbookTotals | undefined }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.band}>
      <View style={[layoutStyles.column, styles.row]}>
        {TOTAL_COLUMNS.map(({ label, propertyName }) => {
          const hours = totals && formatHours(totals[propertyName]);
          return (
            <View
              key={label}
              accessible
              role="group"
              aria-label={`${label} ${hours ?? 'unknown'} hours`}
              style={styles.cell}
            >
              <Text variant="overline" color="onBandMuted" maxFontSizeMultiplier={1.4}>
                {label} h
              </Text>
              <Text variant="largeFigure" color="onBand" maxFontSizeMultiplier={1.4}>
                {hours ?? '–'}
              </Text>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  band: { paddingBottom: SPACING.md, backgroundColor: colors.band },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  cell: {
    flexGrow: 1,
    minWidth: 80,
    paddingLeft: SPACING.sm,
    borderLeftWidth: 2,
    borderLeftColor: colors.bandRule,
  },
}));
