import { formatMonth } from '@drone-pilot/domain/logbook/months';
import { formatHours } from '@drone-pilot/domain/values/duration';
import type { MonthlyTime } from '@drone-pilot/local-store/repositories/log-statistics';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui/text';
import { createThemedStyles, SPACING } from '../../ui/theme';

const MAX_BAR_HEIGHT = 88;
const MIN_BAR_HEIGHT = 2;
const LABEL_HEIGHT = 18;

/** A column fits three characters, so 10 hours or more are shown without the decimal. */
function formatBarLabel(minutes: number): string {
  const hours = formatHours(minutes);
  return hours.length <= 3 ? hours : String(Math.round(minutes / 60));
}

/** The labels keep their size to fit 12 columns. A screen reader gets each month's exact figure. */
export function MonthBars({ months }: { months: MonthlyTime[] }): ReactNode {
  const styles = useStyles();
  const maxMinutes = Math.max(...months.map(({ totalMinutes }) => totalMinutes));
  return (
    <View style={styles.columns}>
      {months.map(({ month, totalMinutes }) => {
        const height = Math.max(MIN_BAR_HEIGHT, (totalMinutes / maxMinutes) * MAX_BAR_HEIGHT);
        return (
          <View
            key={month}
            accessible
            role="img"
            aria-label={`${formatMonth(month)}: ${formatHours(totalMinutes)} hours`}
            style={styles.column}
          >
            <View style={styles.plot}>
              {totalMinutes > 0 && (
                <>
                  <Text variant="code" allowFontScaling={false} style={styles.label}>
                    {formatBarLabel(totalMinutes)}
                  </Text>
                  <View style={[styles.bar, { height }]} />
                </>
              )}
            </View>
            <Text variant="caption" color="textMuted" allowFontScaling={false} style={styles.label}>
              {formatMonth(month).slice(0, 3)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  columns: { flexDirection: 'row', paddingHorizontal: SPACING.xs, paddingBottom: SPACING.sm },
  column: { flex: 1 },
  plot: {
    justifyContent: 'flex-end',
    height: MAX_BAR_HEIGHT + LABEL_HEIGHT,
    borderBottomWidth: 1,
    borderBottomColor: colors.controlBorder,
  },
  bar: { marginHorizontal: 3, backgroundColor: colors.accent },
  label: { fontSize: 11, lineHeight: LABEL_HEIGHT, textAlign: 'center' },
}));
