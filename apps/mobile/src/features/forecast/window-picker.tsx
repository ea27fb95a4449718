import {
  createWindow,
  formatSiteWindow,
  getWindowDurationMs,
  type StoredWindow,
} from '@drone-pilot/domain/briefing/flight-window';
import { FUTURE_BRIEFING_TEXT } from '@drone-pilot/domain/briefing/site/flight-time-check';
import type { Position } from '@drone-pilot/domain/values/position';
import { HOUR_MS } from '@drone-pilot/domain/values/time';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../ui/controls/chip';
import { RowContent } from '../../ui/row-content';
import { ActionLink } from '../../ui/status/notice';
import { Text } from '../../ui/text';
import { layoutStyles, SPACING } from '../../ui/theme';
import { useCurrentTime } from '../../ui/use-current-time';

const DURATION_HOUR_COUNTS = [1, 2, 4, 8];

interface WindowPickerProps {
  position: Position;
  /** Null means now, for which nothing is rendered. */
  window: StoredWindow | null;
  onChange: (window: StoredWindow | null) => void;
}

/** Shows the briefed window and changes its length. `ForecastTimeline` changes its start. */
export function WindowPicker({ position, window, onChange }: WindowPickerProps): ReactNode {
  const currentTime = useCurrentTime();
  if (!window) return null;
  return (
    <View style={styles.picker}>
      <View style={layoutStyles.row}>
        <RowContent
          trailing={
            <ActionLink
              tone="accent"
              action={{ label: 'Brief now', onPress: () => onChange(null) }}
            />
          }
        >
          <Text aria-live="polite" variant="strong">
            {formatSiteWindow(window, position)}
          </Text>
        </RowContent>
      </View>
      <View role="radiogroup" aria-label="Flight length" style={layoutStyles.wrappingRow}>
        {DURATION_HOUR_COUNTS.map((hourCount) => (
          <Chip
            key={hourCount}
            role="radio"
            label={`${hourCount} h`}
            isSelected={getWindowDurationMs(window) === hourCount * HOUR_MS}
            onPress={() => onChange(createWindow(window.startsAt, hourCount * HOUR_MS))}
          />
        ))}
      </View>
      {new Date(window.startsAt) > currentTime && (
        <Text variant="caption" color="textMuted">
          {FUTURE_BRIEFING_TEXT}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ picker: { gap: SPACING.sm } });
