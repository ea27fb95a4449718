import { describeBatteryUses } from '../batteries/battery-use';
import type { ChecklistRun } from '../checklists/checklist-run';
import { RECORD_CSS, renderDetailTable, renderRunRecord } from '../checklists/run-document';
import { OPERATION_TYPE_LABELS, type FlightLog } from '../logbook/flight-log';
import { renderAircraftHistory } from '../maintenance/aircraft-document';
import type { HistoryEvent } from '../maintenance/aircraft-history';
import { html, renderPrintDocument, type Html } from '../printing/html';
import type { ProfileFields } from '../profile/profile';
import { formatDuration } from '../values/duration';
import { formatPosition } from '../values/position';
import { formatLabeledTimestamp } from '../values/site-time';
import { formatCount, joinDetails } from '../values/text';
import { formatCalendarDate } from '../values/time';
import type { Incident } from './incident';
import { listIncidentDetails } from './incident-details';
import { getReportStatus } from './safety-report';

const INCIDENT_CSS = `
  .incident { font-size: 9pt; line-height: 1.35; }
  .incident th { width: 130pt; }
  .checklist { break-before: page; }`;

const COMPANY_HISTORY_NOTE =
  "This is a company aircraft. Of the company's records, only open defects and each task's last service are listed. Its page in the company fleet has the rest.";

/** The records that an incident refers to. Each is null if there is none, or if it was deleted. */
export interface IncidentRelations {
  entry: FlightLog | null;
  run: ChecklistRun | null;
  /** The No-go run that `run` rechecks. */
  previousRun: ChecklistRun | null;
  aircraftHistory: HistoryEvent[] | null;
  /** A member's device stores only part of the history of a company aircraft. */
  isCompanyAircraft: boolean;
}

interface IncidentDocument extends IncidentRelations {
  incident: Incident;
  profile: ProfileFields;
  currentDate: string;
}

function renderDetails(title: string, details: { label: string; value: string }[]): Html {
  return html`<h2>${title}</h2>
    ${renderDetailTable(details.filter(({ value }) => value !== ''))}`;
}

function renderEntry(entry: FlightLog): Html {
  const { lat, lon } = entry;
  const coordinates = lat !== null && lon !== null && formatPosition({ lat, lon });
  const details = [
    {
      label: 'Date',
      value: joinDetails([
        formatCalendarDate(entry.date),
        entry.startTime,
        entry.isNight && 'Night',
      ]),
    },
    { label: 'Location', value: joinDetails([entry.locationName, coordinates]) },
    { label: 'Aircraft', value: joinDetails([entry.droneModel, entry.registration]) },
    { label: 'Batteries', value: describeBatteryUses(entry.batteryUses) },
    {
      label: 'Flight time (h:mm)',
      value: joinDetails([
        formatDuration(entry.totalMinutes),
        formatCount(entry.flightCount, 'flight'),
      ]),
    },
    { label: 'PIC time', value: formatDuration(entry.picMinutes) },
    { label: 'Remote PIC time', value: formatDuration(entry.remotePicMinutes) },
    { label: 'Operation', value: OPERATION_TYPE_LABELS[entry.operationType] },
    { label: 'Certificate', value: entry.certificateNumber },
    { label: 'Crew size', value: String(entry.crewSize) },
    { label: 'Job', value: entry.jobReference },
    { label: 'Authorization', value: entry.authorizationReference },
    { label: 'Notes', value: entry.notes },
    { label: 'Last saved', value: formatLabeledTimestamp(entry.updatedAt) },
  ];
  return renderDetails('Log entry', details);
}

function renderAbsence(title: string): Html {
  return html`<h2>${title}</h2>
    <p class="muted">None is on record for this incident.</p>`;
}

/** Returns the HTML document of an incident. Its checklist record withholds the IMSAFE answers. */
export function renderIncidentDocument({
  incident,
  entry,
  run,
  previousRun,
  aircraftHistory,
  isCompanyAircraft,
  profile,
  currentDate,
}: IncidentDocument): string {
  const title = 'Incident record';
  const details = [
    { label: 'Pilot', value: profile.displayName },
    { label: 'Certificate', value: profile.certificateNumber ?? '' },
    ...listIncidentDetails(incident),
  ];
  const body = html`<section class="incident">
      <h1>${title}</h1>
      <p><b>${getReportStatus(incident, currentDate).text}</b></p>
      <p class="muted">
        The pilot's own record as of ${formatCalendarDate(currentDate)}. It is not a report to the
        FAA.
      </p>
      ${renderDetails('Incident', details)}
      ${entry ? renderEntry(entry) : renderAbsence('Log entry')}
      ${aircraftHistory ? renderAircraftHistory(aircraftHistory) : renderAbsence('Aircraft history')}
      ${isCompanyAircraft && html`<p class="muted">${COMPANY_HISTORY_NOTE}</p>`}
    </section>
    ${run ? html`<section class="checklist">${renderRunRecord(run, { includesImsafeAnswers: false, previousRun })}</section>` : renderAbsence('Pre-flight record')}`;
  return renderPrintDocument({ title, body, css: RECORD_CSS + INCIDENT_CSS });
}
