import type { CompanyLogRow } from '@drone-pilot/domain/company/company-log';
import { DRONE_TYPE_LABELS } from '@drone-pilot/domain/fleet/drone';
import { OPERATION_TYPE_LABELS } from '@drone-pilot/domain/logbook/flight-log';
import { formatDuration } from '@drone-pilot/domain/values/duration';
import { joinDetails } from '@drone-pilot/domain/values/text';
import { formatCalendarDate } from '@drone-pilot/domain/values/time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { LogRow } from '../../../components/logbook/log-row';
import { TableHeader, TableRow, type TableColumn } from '../../../ui/layout/table';
import { useIsWideLayout } from '../../../ui/wide-layout';
import { Text } from '../../../ui/text';

const COLUMNS: TableColumn<CompanyLogRow>[] = [
  { header: 'Date', flex: 2.5, getText: ({ entry }) => formatCalendarDate(entry.date) },
  { header: 'Pilot', flex: 4, getText: (row) => row.pilotName },
  {
    header: 'Location',
    flex: 5,
    getText: ({ entry }) => joinDetails([entry.locationName, entry.jobReference]),
  },
  {
    header: 'Drone',
    flex: 3.5,
    getText: ({ entry }) => entry.droneModel || DRONE_TYPE_LABELS[entry.droneType],
  },
  { header: 'Registration', flex: 3, getText: ({ entry }) => entry.registration },
  {
    header: 'Operation',
    flex: 3,
    getText: ({ entry }) =>
      joinDetails([OPERATION_TYPE_LABELS[entry.operationType], entry.isNight && 'Night']),
  },
  {
    header: 'Flights',
    flex: 2,
    isNumeric: true,
    getText: ({ entry }) => String(entry.flightCount),
  },
  {
    header: 'Time',
    flex: 2,
    isNumeric: true,
    getText: ({ entry }) => formatDuration(entry.totalMinutes),
  },
];

export function LogTableHeader(): ReactNode {
  return useIsWideLayout() && <TableHeader columns={COLUMNS} />;
}

/** A table row in a wide window, and otherwise a list row. */
export function PilotLogRow({ row }: { row: CompanyLogRow }): ReactNode {
  const params = { pilotId: row.pilotId, entryId: row.entry.id };
  const openEntry = (): void => router.push({ pathname: '/company/entry', params });
  if (useIsWideLayout()) return <TableRow columns={COLUMNS} row={row} onPress={openEntry} />;
  return (
    <LogRow entry={row.entry} onPress={openEntry}>
      <Text variant="label" color="accent" numberOfLines={1}>
        {row.pilotName}
      </Text>
    </LogRow>
  );
}
