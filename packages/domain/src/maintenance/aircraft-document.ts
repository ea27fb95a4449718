import type { BatteryWithStatistics } from '../batteries/battery-statistics';
import { renderBatteryTable } from '../batteries/battery-table';
import { ALERT_LEVEL_LABELS, describeAlert } from '../fleet/aircraft-alert';
import { html, renderPrintDocument, type Html } from '../printing/html';
import { formatHours } from '../values/duration';
import { formatCalendarDate } from '../values/time';
import type { WindUnit } from '../values/wind-speed';
import { HISTORY_KIND_LABELS, type HistoryEvent } from './aircraft-history';
import { describeRemoval, listAircraftDetails, type AircraftReport } from './aircraft-report';
import { createDefectAlert } from './aircraft-status';
import { describeTaskInterval } from './maintenance-task';
import { describeLastDone, type TaskStatus } from './task-status';

const AIRCRAFT_CSS = `
  .details th { width: 80pt; }
  .defect { padding: 4pt 8pt; border: 1.5pt solid #ae231b; color: #ae231b; font-weight: bold; }`;

function renderDetails(report: AircraftReport, windUnit: WindUnit): Html {
  const { totalUsage, lastFlightDate } = report;
  const details = [
    ...listAircraftDetails(report, windUnit),
    { label: 'Total hours', value: formatHours(totalUsage.totalMinutes) },
    { label: 'Total flights', value: totalUsage.flightCount },
    {
      label: 'Last flight',
      value: lastFlightDate ? formatCalendarDate(lastFlightDate) : 'None logged',
    },
  ];
  return html`<table class="details">
    ${details.map(
      ({ label, value }) =>
        html`<tr>
          <th>${label}</th>
          <td>${value}</td>
        </tr>`,
    )}
  </table>`;
}

function renderTask(status: TaskStatus): Html {
  const { task, level, remainderText } = status;
  return html`<tr>
    <th>${task.name}</th>
    <td>${describeTaskInterval(task)}</td>
    <td class="nowrap">${describeLastDone(status)}</td>
    <td class="nowrap">
      ${level !== 'notDue' && html`<b>${ALERT_LEVEL_LABELS[level]}:</b>`} ${remainderText}
    </td>
  </tr>`;
}

function renderTasks(taskStatuses: TaskStatus[]): Html {
  return html`<h2>Maintenance tasks</h2>
    <table>
      ${taskStatuses.map(renderTask)}
    </table>
    <p class="muted">The operator sets these intervals.</p>`;
}

function renderEvent({ kind, date, title, details }: HistoryEvent): Html {
  return html`<tr>
    <td class="nowrap" style="width: 80pt">${formatCalendarDate(date)}</td>
    <th class="nowrap" style="width: 70pt">${HISTORY_KIND_LABELS[kind]}</th>
    <td>
      ${title.split('\n').map((line) => html`<div>${line}</div>`)}
      ${details.map((detail) => html`<div class="note">${detail}</div>`)}
    </td>
  </tr>`;
}

/** It needs only the base CSS, so any print document can include it. */
export function renderAircraftHistory(history: HistoryEvent[]): Html {
  return html`<h2>Aircraft history</h2>
    ${history.length === 0 && html`<p class="muted">Nothing recorded.</p>`}
    <table>
      ${history.map(renderEvent)}
    </table>`;
}

/** Returns the HTML document of an aircraft, for an insurer or an inspector. */
export function renderAircraftDocument(
  report: AircraftReport,
  windUnit: WindUnit,
  batteries: BatteryWithStatistics[] = [],
): string {
  const { reference, openDefects, taskStatuses, history } = report;
  const title = `Aircraft record: ${reference.droneNickname}`;
  const defectTexts = openDefects.map(createDefectAlert).map(describeAlert);
  const body = html`
    <h1>${title}</h1>
    <p class="muted">As of ${formatCalendarDate(report.currentDate)}. ${describeRemoval(report)}</p>
    ${defectTexts.map((text) => html`<p class="defect">${text}</p>`)}
    ${renderDetails(report, windUnit)} ${taskStatuses.length > 0 && renderTasks(taskStatuses)}
    ${batteries.length > 0 && renderBatteryTable(batteries)} ${renderAircraftHistory(history)}
    <p class="muted">Drone Pilot Checklist</p>
  `;
  return renderPrintDocument({ title, body, css: AIRCRAFT_CSS });
}
