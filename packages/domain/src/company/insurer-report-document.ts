import { describeAlert } from '../fleet/aircraft-alert';
import { HISTORY_KIND_LABELS } from '../maintenance/aircraft-history';
import type { AircraftReport } from '../maintenance/aircraft-report';
import { html, renderPrintDocument, type Html } from '../printing/html';
import { formatHours } from '../values/duration';
import { joinDetails } from '../values/text';
import { formatCalendarDate } from '../values/time';
import {
  CURRENCY_DAY_COUNT,
  describeMinimum,
  describeUsage,
  formatLastFlight,
  getTrainingStatus,
  isBelowMinimum,
} from './company-currency';
import { buildCompanyAircraftReport, describePlanLapse } from './company-fleet';
import {
  computeReportTotal,
  describeReportPeriod,
  formatChecklistShare,
  type InsurerReport,
  type ReportRow,
} from './insurer-report';

const REPORT_CSS = `
  h2 { margin-top: 14pt; }
  table { table-layout: fixed; }
  thead th { color: #46585f; font-size: 8pt; }
  .figures { display: flex; gap: 8pt; margin: 10pt 0 4pt; }
  .figures div { flex: 1; padding: 6pt 10pt; background: #eef2f3; }
  .figures b { display: block; color: #0b3640; font-size: 18pt; }
  .lapse { padding: 4pt 8pt; border: 1pt solid #784a00; background: #fff0cf; font-weight: bold; }
  .usage th:first-child { width: 55%; }
  .usage th + th, .usage td + td { text-align: right; font-variant-numeric: tabular-nums; }
  .usage tbody tr:last-child { font-weight: bold; }
  .currency th:nth-child(3) { width: 28%; }
  .history th:last-child { width: 50%; }`;

type Cell = Html | string | number;

function renderTable(className: string, headers: string[], rows: Cell[][]): Html {
  if (rows.length === 0) return html`<p class="muted">Nothing recorded.</p>`;
  return html`<table class="${className}">
    <thead>
      <tr>
        ${headers.map((header) => html`<th>${header}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(
        (cells) =>
          html`<tr>
            ${cells.map((cell) => html`<td>${cell}</td>`)}
          </tr>`,
      )}
    </tbody>
  </table>`;
}

function renderUsage(subject: string, rows: ReportRow[]): Html {
  const cells = [...rows, computeReportTotal(rows)].map((row) => [
    row.label,
    formatHours(row.totalMinutes),
    row.flightCount,
    formatChecklistShare(row),
  ]);
  return html`<h2>By ${subject.toLowerCase()}</h2>
    ${renderTable('usage', [subject, 'Hours', 'Flights', 'With a checklist'], cells)}`;
}

function renderCurrency({ currency, currentDate }: InsurerReport): Html {
  const { minimum, endDate, pilots } = currency;
  const periodText = `${CURRENCY_DAY_COUNT} days to ${formatCalendarDate(endDate)}`;
  const headers = ['Pilot', 'Certificate', 'Part 107 training', 'Last flight', periodText];
  const rows = pilots.map((pilot) => [
    pilot.name,
    pilot.certificateNumber ?? 'None entered',
    getTrainingStatus(pilot, currentDate).text,
    formatLastFlight(pilot),
    html`${describeUsage(pilot.recentUsage)}
    ${isBelowMinimum(pilot.recentUsage, minimum) && html`<div><b>Below minimum</b></div>`}`,
  ]);
  return html`<h2>Currency on ${formatCalendarDate(currentDate)}</h2>
    ${renderTable('currency', headers, rows)}
    <p class="muted">
      Company minimum: ${describeMinimum(minimum) ?? 'none set'}. Pilots enter their own training
      date and choose whether to share it.
    </p>`;
}

function renderAircraftStatus({ drone, alerts, taskStatuses }: AircraftReport): Cell {
  if (drone?.retired) return 'Retired';
  if (alerts.length === 0) return taskStatuses.length > 0 ? 'Nothing due' : 'No tasks set';
  return html`${alerts.map((alert) => html`<div><b>${describeAlert(alert)}</b></div>`)}`;
}

function describeRegistrationExpiry({ drone, currentDate }: AircraftReport): string {
  const expiryDate = drone?.registrationExpiryDate;
  if (!expiryDate) return 'No expiry date entered';
  return `${expiryDate < currentDate ? 'Expired' : 'Expires'} ${formatCalendarDate(expiryDate)}`;
}

function renderMaintenance({
  aircraft,
  currentDate,
  startDate = '',
  endDate,
}: InsurerReport): Html {
  const reports = aircraft.map((records) => buildCompanyAircraftReport(records, currentDate));
  const statusRows = reports.map((report) => [
    html`${report.reference.droneNickname}
      <div class="muted">${report.reference.droneModel}</div>`,
    html`${report.reference.registration}
      <div class="muted">${describeRegistrationExpiry(report)}</div>`,
    describeUsage(report.totalUsage),
    renderAircraftStatus(report),
  ]);
  const historyRows = reports.flatMap(({ reference, history }) =>
    history
      .filter(({ date }) => date >= startDate && date <= endDate)
      .map(({ date, kind, title, details }) => [
        reference.droneNickname,
        formatCalendarDate(date),
        HISTORY_KIND_LABELS[kind],
        html`${joinDetails(title.split('\n'))}
          <div class="note">${joinDetails(details)}</div>`,
      ]),
  );
  return html`<h2>Maintenance status on ${formatCalendarDate(currentDate)}</h2>
    ${renderTable('fleet', ['Company aircraft', 'Registration', 'Since new', 'Status'], statusRows)}
    <h2>Maintenance in the period</h2>
    ${renderTable('history', ['Company aircraft', 'Date', 'Record', 'Details'], historyRows)}`;
}

/** Returns the HTML document of a company's operations in one period. */
export function renderInsurerReport(report: InsurerReport): string {
  const { companyName, currentDate, planLapseDate } = report;
  const title = `Flight operations report: ${companyName}`;
  const total = computeReportTotal(report.pilotRows);
  const body = html`
    <h1>${title}</h1>
    <p><b>${describeReportPeriod(report)}</b> · Prepared ${formatCalendarDate(currentDate)}</p>
    ${planLapseDate && html`<p class="lapse">${describePlanLapse(planLapseDate)}</p>`}
    <div class="figures">
      <div><b>${formatHours(total.totalMinutes)}</b> Flight hours</div>
      <div><b>${total.flightCount}</b> Flights</div>
      <div><b>${formatChecklistShare(total)}</b> Flights with a checklist</div>
    </div>
    <p class="muted">
      From the entries that pilots tagged to the company, without simulator time. A flight has a
      checklist if its entry links to a completed one. Each figure is rounded separately.
    </p>
    ${renderUsage('Pilot', report.pilotRows)} ${renderUsage('Aircraft', report.aircraftRows)}
    ${renderUsage('Operation type', report.operationTypeRows)} ${renderCurrency(report)}
    ${renderMaintenance(report)}
    <p class="muted">Drone Pilot Checklist</p>
  `;
  return renderPrintDocument({ title, body, css: REPORT_CSS });
}
