import { partition, sortBy, sumBy, unique } from 'remeda';
import {
  describeAltitudeLimit,
  describeManualSite,
  UNCHECKED_TOPICS_TEXT,
  type Briefing,
} from '../briefing/briefing';
import { renderSiteStatus } from '../briefing/briefing-html';
import type { ChecklistRun } from '../checklists/checklist-run';
import { listRunDetails } from '../checklists/run-details';
import {
  RECORD_CSS,
  renderDetailTable,
  renderHeader,
  renderResult,
  renderRunRecord,
  type RunDocumentOptions,
} from '../checklists/run-document';
import { computeSectionResult } from '../checklists/run-progress';
import { getChronologicalKey, type FlightLogFields } from '../logbook/flight-log';
import { html, renderPrintDocument, type Html } from '../printing/html';
import { formatCount, joinDetails } from '../values/text';
import { formatCalendarDate, formatTimeOfDay } from '../values/time';
import { DIAGRAM_CSS, renderAirspaceDiagram, type DiagramData } from './airspace-diagram';

/** These limits keep the report on one page. */
const MAX_ENTRY_ROW_COUNT = 6;
const MAX_NAMED_FINDING_COUNT = 6;

/** Beside the flights, these details of the run would read as flight times. */
const CHECKLIST_DETAIL_LABELS = ['Started', 'Completed', 'Risk'];

const REPORT_CSS = `${RECORD_CSS}${DIAGRAM_CSS}
  .report { font-size: 8.5pt; }
  .report aside { float: right; width: 201pt; margin-left: 14pt; }
  .report section { overflow: hidden; }
  .report footer { clear: both; padding-top: 4pt; }
  .appendix { page-break-before: always; }`;

interface ClientReport {
  run: ChecklistRun;
  /** The log entries that link to `run`. */
  entries: FlightLogFields[];
  /** Null if the run has no site. */
  diagram: DiagramData | null;
  /** If set, the full record follows the report. */
  recordOptions: RunDocumentOptions | null;
}

function renderStatus(briefing: Briefing): Html {
  const titles = unique(
    briefing.findings
      .filter(
        ({ topic, level }) =>
          topic === 'airspace' && level !== 'nothingFound' && level !== 'unknown',
      )
      .map(({ title }) => title),
  );
  const omittedCount = titles.length - MAX_NAMED_FINDING_COUNT;
  const titlesText = joinDetails([
    ...titles.slice(0, MAX_NAMED_FINDING_COUNT),
    omittedCount > 0 && `${omittedCount} more`,
  ]);
  return html`<h2>Site status before the flight</h2>
    ${renderSiteStatus(briefing)}
    <p>
      <b>Max height: ${briefing.altitudeLimit.limitFt} ft above the ground.</b>
      ${describeAltitudeLimit(briefing.altitudeLimit)} <b>${describeManualSite(briefing)}</b>
    </p>
    ${titlesText && html`<p><b>Noted:</b> ${titlesText}</p>`}`;
}

function renderWeather({ findings }: Briefing): Html {
  const [unknownFindings, knownFindings] = partition(
    findings.filter(({ topic }) => topic === 'weather' || topic === 'visibility'),
    ({ level }) => level === 'unknown',
  );
  const details = knownFindings.map(({ title, detail }) => ({ label: title, value: detail }));
  if (unknownFindings.length > 0) {
    const titles = unique(unknownFindings.map(({ title }) => title));
    details.push({ label: 'Not confirmed', value: titles.join(', ') });
  }
  return html`<h2>Weather</h2>
    ${renderDetailTable(details)}`;
}

function describeFlights(entries: FlightLogFields[]): string {
  const flightCount = sumBy(entries, (entry) => entry.flightCount);
  return `${formatCount(flightCount, 'flight')}, ${sumBy(entries, (entry) => entry.totalMinutes)} min`;
}

function formatTakeoff({ date, startTime }: FlightLogFields): string {
  const time = startTime && formatTimeOfDay(startTime);
  return joinDetails([formatCalendarDate(date), time && `from ${time}`]);
}

function renderFlights(entries: FlightLogFields[]): Html {
  const flownEntries = sortBy(
    entries.filter(({ isSimulator }) => !isSimulator),
    getChronologicalKey,
  );
  if (flownEntries.length === 0) return html`<p>No flight is logged for this checklist.</p>`;

  const renderRow = (label: string, rowEntries: FlightLogFields[]): Html =>
    html`<tr>
      <td>${label}</td>
      <td class="nowrap">${describeFlights(rowEntries)}</td>
    </tr>`;
  return html`<table>
    ${flownEntries.slice(0, MAX_ENTRY_ROW_COUNT).map((entry) => renderRow(formatTakeoff(entry), [entry]))}
    ${flownEntries.length > 1 && renderRow(`Total of ${flownEntries.length} log entries`, flownEntries)}
  </table>`;
}

function renderSectionResults(run: ChecklistRun): Html {
  return html`<table>
    ${run.sections.map(
      (section) =>
        html`<tr>
          ${renderResult(computeSectionResult(run, section))}
          <td>${section.title}</td>
          <td class="regulation">${formatCount(section.items.length, 'check')}</td>
        </tr>`,
    )}
  </table>`;
}

/** Returns the one-page HTML report of a completed run. It has no note and no individual answer. */
export function renderClientReport({ run, entries, diagram, recordOptions }: ClientReport): string {
  const title = 'Flight report';
  const { briefing } = run;
  const [checklistDetails, flightDetails] = partition(listRunDetails(run), ({ label }) =>
    CHECKLIST_DETAIL_LABELS.includes(label),
  );
  const body = html`<div class="report">
      ${renderHeader(run, title)}
      <aside>
        ${diagram && renderAirspaceDiagram(diagram)}
        <h2>Flights</h2>
        ${renderFlights(entries)}
        <h2>Pre-flight checklist</h2>
        ${renderDetailTable(checklistDetails)} ${renderSectionResults(run)}
      </aside>
      <section>${renderDetailTable(flightDetails)}</section>
      <section>${briefing && renderStatus(briefing)}</section>
      <section>${briefing && renderWeather(briefing)}</section>
      <footer class="muted">
        ${UNCHECKED_TOPICS_TEXT}<br />Drone Pilot Checklist · Record ${run.id}
      </footer>
    </div>
    ${recordOptions && html`<div class="appendix">${renderRunRecord(run, recordOptions)}</div>`}`;
  return renderPrintDocument({ title, body, css: REPORT_CSS });
}
