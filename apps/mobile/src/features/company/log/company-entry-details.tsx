import { WITHHELD_NOTES_TEXT, type CompanyLogEntry } from '@drone-pilot/domain/company/company-log';
import { DRONE_TYPE_LABELS } from '@drone-pilot/domain/fleet/drone';
import { OPERATION_TYPE_LABELS } from '@drone-pilot/domain/logbook/flight-log';
import { formatDuration } from '@drone-pilot/domain/values/duration';
import { formatPosition, type Position } from '@drone-pilot/domain/values/position';
import { formatLabeledTimestamp } from '@drone-pilot/domain/values/site-time';
import { joinDetails } from '@drone-pilot/domain/values/text';
import { formatCalendarDate, formatTimeOfDay } from '@drone-pilot/domain/values/time';
import type { ReactNode } from 'react';
import { Badge } from '../../../ui/status/badge';
import { DetailRow } from '../../../ui/layout/detail-row';
import { ListRow } from '../../../ui/layout/list-row';
import { Section } from '../../../ui/layout/section';
import { OutcomeBadge } from '../../../components/checklist/outcome-badge';
import { openCompanyRun } from '../company-routes';

interface ChecklistRowProps extends Pick<CompanyLogEntry, 'checklist'> {
  position: Position | null;
  onPress?: () => void;
}

function ChecklistRow({ checklist, position, onPress }: ChecklistRowProps): ReactNode {
  if (!checklist) {
    return (
      <ListRow
        title="Pre-flight checklist"
        trailing={<Badge label="None on record" tone="unknown" />}
      />
    );
  }
  const { outcome, completedAt } = checklist;
  return (
    <ListRow
      title="Pre-flight checklist"
      subtitle={
        completedAt ? `Completed ${formatLabeledTimestamp(completedAt, position)}` : undefined
      }
      trailing={<OutcomeBadge outcome={outcome} />}
      onPress={onPress}
    />
  );
}

export function CompanyEntryDetails({
  pilotId,
  pilotName,
  entry,
  checklist,
  isRunShared,
  isEdited,
  areNotesWithheld,
}: CompanyLogEntry): ReactNode {
  const { lat, lon, checklistRunId } = entry;
  const position = lat !== null && lon !== null ? { lat, lon } : null;
  return (
    <>
      <Section title="Record" detail="Read-only">
        <ListRow
          title={pilotName}
          subtitle={joinDetails([
            `Logged ${formatLabeledTimestamp(entry.createdAt, position)}`,
            isEdited && `Last saved ${formatLabeledTimestamp(entry.updatedAt, position)}`,
          ])}
          trailing={isEdited && <Badge label="Edited later" tone="warning" />}
        />
        <ChecklistRow
          checklist={checklist}
          position={position}
          onPress={
            isRunShared && checklistRunId
              ? () => openCompanyRun(pilotId, checklistRunId)
              : undefined
          }
        />
      </Section>
      <Section title={entry.isSimulator ? 'Simulator flight' : 'Flight'}>
        <DetailRow
          label="Date"
          value={joinDetails([
            formatCalendarDate(entry.date),
            entry.startTime && formatTimeOfDay(entry.startTime),
            entry.isNight && 'Night',
          ])}
        />
        <DetailRow label="Location" value={entry.locationName} />
        {position && <DetailRow label="Position" value={formatPosition(position)} />}
        <DetailRow label="Total time" value={formatDuration(entry.totalMinutes)} />
        <DetailRow label="PIC" value={formatDuration(entry.picMinutes)} />
        <DetailRow label="Remote PIC" value={formatDuration(entry.remotePicMinutes)} />
        <DetailRow label="Flights" value={String(entry.flightCount)} />
      </Section>
      <Section title="Drone">
        <DetailRow label="Model" value={entry.droneModel} />
        <DetailRow label="Type" value={DRONE_TYPE_LABELS[entry.droneType]} />
        <DetailRow label="Registration" value={entry.registration} />
      </Section>
      <Section title="Operation">
        <DetailRow label="Type" value={OPERATION_TYPE_LABELS[entry.operationType]} />
        <DetailRow label="Certificate" value={entry.certificateNumber} />
        <DetailRow label="Crew size" value={String(entry.crewSize)} />
        <DetailRow label="Job" value={entry.jobReference} />
        <DetailRow label="Authorization" value={entry.authorizationReference} />
        <DetailRow label="Notes" value={areNotesWithheld ? WITHHELD_NOTES_TEXT : entry.notes} />
      </Section>
    </>
  );
}
