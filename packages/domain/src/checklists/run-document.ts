import { SAMPLE_DATA_LABEL } from '../api/data-source';
import { renderBriefing } from '../briefing/briefing-html';
import { html, renderPrintDocument, type Html } from '../printing/html';
import { formatLocalTimestamp } from '../values/time';
import {
  ANSWER_RESULT_LABELS,
  RUN_OUTCOME_LABELS,
  type AnswerResult,
  type ChecklistRun,
} from './checklist-run';
import type { ChecklistItem, ChecklistSection } from './checklist-template';
import { getCarriedOverTimestamp } from './recheck';
import { listRunDetails } from './run-details';
import { computeSectionResult } from './run-progress';

const RECORD_CSS = `
  header { display: flex; align-items: center; justify-content: space-between; margin-bottom: 6pt; }
  .outcome { padding: 3pt 14pt; border-radius: 3pt; color: #fff; font-size: 16pt; font-weight: bold; }
  .outcome.go { background: #17692f; }
  .outcome.noGo { background: #ae231b; }
  .sample { padding: 4pt 8pt; border: 1pt solid #784a00; background: #fff0cf; font-weight: bold; }
  body { font-size: 8pt; line-height: 1.25; }
  h2 { margin-top: 7pt; }
  th, td { padding-top: 1.5pt; padding-bottom: 1.5pt; }
  .value { white-space: pre-line; }
  th { width: 64pt; white-space: nowrap; }
  .items th { width: 30pt; }
  .fail, .restricted { color: #ae231b; }
  .regulation { color: #46585f; text-align: right; white-space: nowrap; }`;

export interface RunDocumentOptions {
  /** IMSAFE is health information. Without this, only the result of that section is shown. */
  includesImsafeAnswers: boolean;
}

function renderResult(result: AnswerResult | null | undefined): Html {
  return html`<th class="${result}">${result && ANSWER_RESULT_LABELS[result]}</th>`;
}

function renderItem(run: ChecklistRun, item: ChecklistItem): Html {
  const answer = run.answers[item.key];
  const carriedOverAt = getCarriedOverTimestamp(run, answer);
  return html`<tr>
    ${renderResult(answer?.result)}
    <td>
      ${item.text}
      ${carriedOverAt && html`<span class="muted">(carried over from ${formatLocalTimestamp(carriedOverAt)})</span>`}
      ${answer?.note && html`<div class="note">${answer.note}</div>`}
    </td>
    <td class="regulation">${item.regulation}</td>
  </tr>`;
}

function renderSection(
  run: ChecklistRun,
  section: ChecklistSection,
  options: RunDocumentOptions,
): Html {
  const rows =
    section.key === 'imsafe' && !options.includesImsafeAnswers
      ? html`<tr>
          ${renderResult(computeSectionResult(run, section))}
          <td>Pilot self-check. The individual answers are private.</td>
        </tr>`
      : section.items.map((item) => renderItem(run, item));
  return html`<h2>${section.title}</h2>
    <table class="items">
      ${rows}
    </table>`;
}

/** Returns the HTML document of a completed run, for a client or an insurer. */
export function renderRunDocument(run: ChecklistRun, options: RunDocumentOptions): string {
  const title = run.previousRunId ? 'Pre-flight record (recheck)' : 'Pre-flight record';
  const body = html`
    <header>
      <h1>${title}</h1>
      <div class="outcome ${run.outcome}">${RUN_OUTCOME_LABELS[run.outcome]}</div>
    </header>
    ${run.briefing?.hasSampleData && html`<p class="sample">${SAMPLE_DATA_LABEL}</p>`}
    <table>
      ${listRunDetails(run).map(
        ({ label, value }) =>
          html`<tr>
            <th>${label}</th>
            <td class="value">${value}</td>
          </tr>`,
      )}
    </table>
    ${run.sections.map((section) => renderSection(run, section, options))}
    ${renderBriefing(run.briefing)}
    <p class="muted">Drone Pilot Checklist · Record ${run.id}</p>
  `;
  return renderPrintDocument({ title, body, css: RECORD_CSS });
}
