import { DRONE_TYPE_LABELS } from '@drone-pilot/domain/fleet/drone';
import { OPERATION_TYPE_LABELS } from '@drone-pilot/domain/logbook/flight-log';
import type { SharedFlightLog } from '@drone-pilot/domain/logbook/shared-flight-log';
import { formatDuration } from '@drone-pilot/domain/values/duration';
import { formatCount, joinDetails } from '@drone-pilot/domain/values/text';
import { formatCalendarDate } from '@drone-pilot/domain/values/time';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { ListRow } from '../../ui/layout/list-row';
import { Text } from '../../ui/text';

const NO_BREAK_SPACE = '\u00A0';

interface LogRowProps extends PropsWithChildren {
  entry: Omit<SharedFlightLog, 'id' | 'updatedAt' | 'changeId'>;
  onPress?: () => void;
}

/** One entry in any list of flights. `children` add lines below its details. */
export function LogRow({ entry, onPress, children }: LogRowProps): ReactNode {
  return (
    <ListRow
      title={entry.locationName || (entry.isSimulator ? 'Simulator session' : 'No location')}
      subtitle={joinDetails([
        formatCalendarDate(entry.date),
        entry.droneModel || DRONE_TYPE_LABELS[entry.droneType],
        OPERATION_TYPE_LABELS[entry.operationType].replace(' ', NO_BREAK_SPACE),
        entry.isNight && 'Night',
        entry.jobReference,
      ])}
      trailing={
        <View style={{ alignItems: 'flex-end' }}>
          <Text variant="figure">{formatDuration(entry.totalMinutes)}</Text>
          <Text variant="caption" color="textMuted">
            {entry.isSimulator ? 'Sim' : formatCount(entry.flightCount, 'flight')}
          </Text>
        </View>
      }
      onPress={onPress}
    >
      {children}
    </ListRow>
  );
}
