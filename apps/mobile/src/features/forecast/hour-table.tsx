import type { FindingLevel } from '@drone-pilot/domain/briefing/briefing';
import type { StoredWindow } from '@drone-pilot/domain/briefing/flight-window';
import type { TimelineHour } from '@drone-pilot/domain/briefing/hourly/timeline';
import { formatHourOfDay } from '@drone-pilot/domain/forecast/site-hours';
import { HOUR_MS } from '@drone-pilot/domain/values/time';
import { useRef, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Touchable } from '../../ui/controls/touchable';
import { Text } from '../../ui/text';
import { createThemedStyles, RADIUS, SPACING, useColors } from '../../ui/theme';
import { useWindUnit } from '../profile/use-wind-unit';
import { describeHourResult } from './hour-display';
import { listHourTableRows, type HourTableRow } from './hour-table-rows';
import { BAR_HEIGHTS, RatingBar } from './rating-bar';

const COLUMN_WIDTH = 50;

const LEVEL_TONES: Partial<Record<FindingLevel, 'danger' | 'warning'>> = {
  restricted: 'danger',
  actionNeeded: 'danger',
  caution: 'warning',
};

function useColumnWidth(): number {
  return COLUMN_WIDTH * Math.max(1, useWindowDimensions().fontScale);
}

function isInWindow({ startMs }: TimelineHour, window: StoredWindow | null): boolean {
  if (!window) return false;
  return startMs < Date.parse(window.endsAt) && Date.parse(window.startsAt) < startMs + HOUR_MS;
}

function ValueCell({ hour, row }: { hour: TimelineHour; row: HourTableRow }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const text = hour.forecast && row.formatValue(hour.forecast);
  const level = row.element && hour.levels[row.element];
  const tone = level && LEVEL_TONES[level];
  return (
    <Text
      aria-label={`${row.label} ${text ?? 'unknown'}`}
      variant="code"
      color={tone ?? (text === null ? 'textMuted' : 'text')}
      numberOfLines={1}
      style={[styles.cell, tone && [styles.markedCell, { backgroundColor: colors[`${tone}Soft`] }]]}
    >
      {text ?? '?'}
    </Text>
  );
}

interface HourColumnProps {
  hour: TimelineHour;
  rows: HourTableRow[];
  isSelected: boolean;
  onPress: () => void;
}

/** Its accessible name is made of the labels of its cells. */
function HourColumn({ hour, rows, isSelected, onPress }: HourColumnProps): ReactNode {
  const styles = useStyles();
  const width = useColumnWidth();
  return (
    <Touchable
      accessibilityHint="Shows the briefing for this hour"
      onPress={onPress}
      style={[
        styles.column,
        { width },
        !hour.isDaylight && styles.darkColumn,
        isSelected && styles.selectedColumn,
      ]}
    >
      <Text variant="code" color="accent" numberOfLines={1} style={styles.cell}>
        {formatHourOfDay(hour.hourOfDay)}
      </Text>
      <View role="img" aria-label={describeHourResult(hour)} style={styles.barCell}>
        <RatingBar result={hour} />
      </View>
      {rows.map((row) => (
        <ValueCell key={row.label} hour={hour} row={row} />
      ))}
    </Touchable>
  );
}

interface HourTableProps {
  hours: TimelineHour[];
  /** The abbreviation of the site's time zone. */
  zoneName: string;
  window: StoredWindow | null;
  onSelectHour: (hour: TimelineHour) => void;
}

/** The figures of one day, with a column for each hour. It opens at `window`, else at sunrise. */
export function HourTable({ hours, zoneName, window, onSelectHour }: HourTableProps): ReactNode {
  const styles = useStyles();
  const rows = listHourTableRows(useWindUnit());
  const columnWidth = useColumnWidth();
  const scrollRef = useRef<ScrollView>(null);

  function scrollToInitialHour(): void {
    const initialHour =
      hours.find((hour) => isInWindow(hour, window)) ?? hours.find((hour) => hour.isDaylight);
    const x = initialHour ? hours.indexOf(initialHour) * columnWidth : 0;
    scrollRef.current?.scrollTo({ x, animated: false });
  }

  return (
    <View style={styles.table}>
      <View aria-hidden style={[styles.column, styles.labelColumn]}>
        <Text variant="code" color="textMuted" style={styles.label}>
          {zoneName}
        </Text>
        <View style={styles.barCell} />
        {rows.map(({ label }) => (
          <Text key={label} variant="caption" color="textMuted" style={styles.label}>
            {label}
          </Text>
        ))}
      </View>
      <ScrollView ref={scrollRef} horizontal onContentSizeChange={scrollToInitialHour}>
        {hours.map((hour) => (
          <HourColumn
            key={hour.startsAt}
            hour={hour}
            rows={rows}
            isSelected={isInWindow(hour, window)}
            onPress={() => onSelectHour(hour)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  table: {
    flexDirection: 'row',
    borderLeftWidth: 3,
    borderLeftColor: colors.accent,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  column: {
    justifyContent: 'flex-start',
    paddingVertical: SPACING.xs,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  labelColumn: { paddingLeft: SPACING.sm - 1, paddingRight: SPACING.xs },
  darkColumn: { backgroundColor: colors.background },
  selectedColumn: { borderColor: colors.accent, borderRadius: RADIUS.sm },
  barCell: { height: BAR_HEIGHTS.tall, justifyContent: 'flex-end', margin: 2 },
  label: { paddingVertical: 2 },
  cell: { paddingVertical: 2, textAlign: 'center' },
  markedCell: { textDecorationLine: 'underline' },
}));
