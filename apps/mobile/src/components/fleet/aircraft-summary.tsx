import {
  listAircraftDetails,
  type AircraftReport,
} from '@drone-pilot/domain/maintenance/aircraft-report';
import { formatHours } from '@drone-pilot/domain/values/duration';
import { formatCalendarDate } from '@drone-pilot/domain/values/time';
import type { WindUnit } from '@drone-pilot/domain/values/wind-speed';
import type { ReactNode } from 'react';
import { DetailRow } from '../../ui/layout/detail-row';
import { FigureBand } from '../../ui/layout/figure-band';
import { Section } from '../../ui/layout/section';

function formatLastFlight({ lastFlightDate, currentDate }: AircraftReport): string {
  if (lastFlightDate === null) return '–';
  const currentYearSuffix = `, ${currentDate.slice(0, 4)}`;
  return formatCalendarDate(lastFlightDate).replace(currentYearSuffix, '');
}

export function AircraftTotals({ report }: { report: AircraftReport }): ReactNode {
  const figures = [
    { label: 'Hours', value: formatHours(report.totalUsage.totalMinutes) },
    { label: 'Flights', value: String(report.totalUsage.flightCount) },
    { label: 'Last flight', value: formatLastFlight(report) },
  ];
  return <FigureBand figures={figures} />;
}

interface AircraftDetailsSectionProps {
  report: AircraftReport;
  windUnit: WindUnit;
}

export function AircraftDetailsSection({
  report,
  windUnit,
}: AircraftDetailsSectionProps): ReactNode {
  return (
    <Section title="Drone">
      {listAircraftDetails(report, windUnit).map((detail) => (
        <DetailRow key={detail.label} {...detail} />
      ))}
    </Section>
  );
}
