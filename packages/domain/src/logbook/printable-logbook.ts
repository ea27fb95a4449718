import { partition, sortBy, sumBy } from 'remeda';
import { DRONE_TYPE_LABELS } from '../fleet/drone';
import { html, renderPrintDocument, type Html } from '../printing/html';
import { PILOT_CATEGORY_LABELS, type ProfileFields } from '../profile/profile';
import { formatDuration, formatHours } from '../values/duration';
import { formatCount, joinDetails } from '../values/text';
import { formatCalendarDate } from '../values/time';
import { describeFilter } from './describe-filter';
import { getChronologicalKey, OPERATION_TYPE_LABELS, type FlightLogFields } from './flight-log';
import type { LocalLogbookFilter } from './logbook-filter';
import { computeLogbookTotals } from './logbook-totals';

/** About 250 pages. The phone lays out the whole document in memory. */
export const MAX_PRINTED_ENTRY_COUNT = 5000;

const TIME_FIELD_NAMES = ['totalMinutes', 'picMinutes', 'remotePicMinutes'] as const;

const CSS = `
  @page { @bottom-right { content: 'Page ' counter(page) ' of ' counter(pages); font: 8pt Helvetica, Roboto, Arial, sans-serif; } }
  table { table-layout: fixed; }
  tbody { border-bottom: 0.5pt solid #c9d2d6; }
  td { border: 0; }
  tr + tr { break-before: avoid; break-inside: auto; }
  thead th { vertical-align: bottom; }
  .figure { width: 8%; padding-right: 0; text-align: right; font-variant-numeric: tabular-nums; }
  .totals { display: flex; gap: 24pt; margin: 8pt 0; padding: 6pt 10pt; background: #d9eaee; }
  .totals b { display: block; font-size: 15pt; }`;

interface PrintableLogbook {
  profile: ProfileFields;
  /** The entries that match `filter`, in any order. */
  entries: FlightLogFields[];
  filter: LocalLogbookFilter;
  currentDate: string;
}

function renderFigures(entries: FlightLogFields[]): Html[] {
  const figures = [
    sumBy(entries, (entry) => entry.flightCount),
    ...TIME_FIELD_NAMES.map((name) => formatDuration(sumBy(entries, (entry) => entry[name]))),
  ];
  return figures.map((figure) => html`<td class="figure">${figure}</td>`);
}

function renderCell(text: string, details: (string | null | false)[]): Html {
  return html`<td>
    ${text}
    <div class="muted">${joinDetails(details)}</div>
  </td>`;
}

function renderEntry(entry: FlightLogFields): Html {
  return html`<tbody>
    <tr>
      ${renderCell(formatCalendarDate(entry.date), [entry.startTime, entry.isNight && 'Night'])}
      ${renderCell(entry.locationName, [
        entry.jobReference && `Job ${entry.jobReference}`,
        entry.authorizationReference && `Authorization ${entry.authorizationReference}`,
      ])}
      ${renderCell(entry.droneModel, [DRONE_TYPE_LABELS[entry.droneType], entry.registration])}
      ${renderCell(OPERATION_TYPE_LABELS[entry.operationType], [
        entry.crewSize > 1 && `Crew of ${entry.crewSize}`,
      ])}
      ${renderFigures([entry])}
    </tr>
    ${
      entry.notes &&
      html`<tr>
        <td></td>
        <td colspan="7" class="note">${entry.notes}</td>
      </tr>`
    }
  </tbody>`;
}

function renderTable(title: string, entries: FlightLogFields[]): Html | null {
  if (entries.length === 0) return null;
  const figureHeaders = ['Flights', 'Total', 'PIC', 'Remote PIC'];
  return html`<h2>${title}</h2>
    <table>
      <thead>
        <tr>
          <th style="width: 12.5%">Date</th>
          <th>Location</th>
          <th style="width: 21%">Aircraft</th>
          <th style="width: 11.5%">Operation</th>
          ${figureHeaders.map((header) => html`<th class="figure">${header}</th>`)}
        </tr>
      </thead>
      ${entries.map(renderEntry)}
      <tbody style="font-weight: bold">
        <tr>
          <td colspan="4">Total (h:mm)</td>
          ${renderFigures(entries)}
        </tr>
      </tbody>
    </table>`;
}

/** Returns the HTML of the printed logbook. Its totals are those of the entries that it lists. */
export function renderLogbookDocument({
  profile,
  entries,
  filter,
  currentDate,
}: PrintableLogbook): string {
  const sortedEntries = sortBy(entries, getChronologicalKey);
  const [simulatorEntries, realEntries] = partition(sortedEntries, (entry) => entry.isSimulator);
  const totals = computeLogbookTotals(entries);
  const pilotDetails = joinDetails([
    PILOT_CATEGORY_LABELS[profile.pilotCategory],
    profile.certificateNumber && `Remote pilot certificate ${profile.certificateNumber}`,
  ]);
  const scopeDetails = joinDetails([
    describeFilter(filter) || 'Whole logbook',
    formatCount(entries.length, 'entry', 'entries'),
    `Printed ${formatCalendarDate(currentDate)}`,
  ]);
  const title = `Logbook of ${profile.displayName}`;
  const body = html`<h1>${title}</h1>
    <p>${pilotDetails}</p>
    <p class="muted">${scopeDetails}</p>
    <div class="totals">
      <div>Flight hours <b>${formatHours(totals.flightMinutes)}</b></div>
      <div>PIC hours <b>${formatHours(totals.picMinutes)}</b></div>
      <div>Simulator hours <b>${formatHours(totals.simulatorMinutes)}</b></div>
    </div>
    ${renderTable('Real flights', realEntries)} ${renderTable('Simulator', simulatorEntries)}`;
  return renderPrintDocument({ title, body, css: CSS });
}
