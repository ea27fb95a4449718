import { SAMPLE_DATA_LABEL } from '../api/data-source';
import { renderBriefing } from '../briefing/briefing-html';
import { html, renderPrintDocument, type Html } from '../printing/html';
import { ANSWER_RESULT_LABELS, RUN_OUTCOME_LABELS, type ChecklistRun } from './checklist-run';
import type { ChecklistItem, ChecklistSection } from './checklist-template';
import { getCarriedOverTimestamp } from './recheck';
import { formatRunTimestamp, listRunDetails } from './run-details';
import { computeSectionResult, listFailedItems } from './run-progress';
import { listUnresolvedConditions } from './run-result';

export const RECORD_CSS = `
  header { display: flex; align-items: center; justify-content: space-between; margin-bottom: 6pt; }
  .outcome { padding: 3pt 14pt; border-radius: 3pt; color: #fff; font-size: 16pt; font-weight: bold; }
  .outcome.go { background: #17692f; }
  .outcome.go.qualified { border: 1.5pt solid; background: none; color: #0f1d22; }
  .outcome.noGo { background: #ae231b; }
  .unresolved { padding: 4pt 8pt; border: 1.5pt solid; font-size: 9pt; font-weight: bold; }
  .unresolved.danger { background: #fbe7e5; color: #ae231b; }
  .unresolved.warning { background: #fff0cf; color: #784a00; }
  .unresolved.neutral { border-style: dashed; background: #eef2f3; color: #46585f; }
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
  /** The No-go run that this run rechecks. */
  previousRun?: ChecklistRun | null;
  /** Says which parts were removed from the run. */
  omissionText?: string;
}

const RESULT_LABELS = { ...ANSWER_RESULT_LABELS, partial: 'Partial' };

export function renderResult(result: keyof typeof RESULT_LABELS | null | undefined): Html {
  return html`<th class="${result}">${result && RESULT_LABELS[result]}</th>`;
}

function renderItem(run: ChecklistRun, item: ChecklistItem): Html {
  const answer = run.answers[item.key];
  const carriedOverAt = getCarriedOverTimestamp(run, answer);
  return html`<tr>
    ${renderResult(answer?.result)}
    <td>
      ${item.text}
      ${carriedOverAt && html`<span class="muted">(carried over from ${formatRunTimestamp(run, carriedOverAt)})</span>`}
      ${answer?.note && html`<div class="note">${answer.note}</div>`}
    </td>
    <td class="regulation">${item.regulation}</td>
  </tr>`;
}

function renderImsafeSummary(run: ChecklistRun, section: ChecklistSection): Html {
  const skippedCount = section.items.filter(({ key }) => run.answers[key]?.result === 'na').length;
  return html`<tr>
    ${renderResult(computeSectionResult(run, section))}
    <td>
      Pilot self-check.
      ${skippedCount > 0 && `${skippedCount} of ${section.items.length} items marked N/A.`} The
      individual answers are private.
    </td>
  </tr>`;
}

function renderRows(
  run: ChecklistRun,
  section: ChecklistSection,
  options: RunDocumentOptions,
): Html[] {
  return section.key === 'imsafe' && !options.includesImsafeAnswers
    ? [renderImsafeSummary(run, section)]
    : section.items.map((item) => renderItem(run, item));
}

function renderItemTable(title: string, rows: Html[]): Html {
  return html`<h2>${title}</h2>
    <table class="items">
      ${rows}
    </table>`;
}

function renderEarlierFailures(previousRun: ChecklistRun, options: RunDocumentOptions): Html {
  const rows = previousRun.sections.flatMap((section) => {
    const items = listFailedItems({ ...previousRun, sections: [section] });
    return items.length > 0 ? renderRows(previousRun, { ...section, items }, options) : [];
  });
  return renderItemTable(`Failed before, in record ${previousRun.id}`, rows);
}

export function renderHeader(run: ChecklistRun, title: string): Html {
  const conditions = listUnresolvedConditions(run);
  const tone = conditions[0]?.tone;
  return html`<header>
      <h1>${title}</h1>
      <div class="outcome ${run.outcome} ${tone && 'qualified'}">
        ${RUN_OUTCOME_LABELS[run.outcome]}
      </div>
    </header>
    ${tone && html`<p class="unresolved ${tone}">Unresolved at completion${conditions.map(({ text }) => html`<br />${text}`)}</p>`}
    ${run.briefing?.hasSampleData && html`<p class="sample">${SAMPLE_DATA_LABEL}</p>`}`;
}

export function renderDetailTable(details: { label: string; value: string }[]): Html {
  return html`<table>
    ${details.map(
      ({ label, value }) =>
        html`<tr>
          <th>${label}</th>
          <td class="value">${value}</td>
        </tr>`,
    )}
  </table>`;
}

function getRecordTitle(run: ChecklistRun): string {
  return run.previousRunId ? 'Pre-flight record (recheck)' : 'Pre-flight record';
}

/** Renders every detail, answer and finding of a completed run. It needs RECORD_CSS. */
export function renderRunRecord(run: ChecklistRun, options: RunDocumentOptions): Html {
  return html`
    ${renderHeader(run, getRecordTitle(run))} ${renderDetailTable(listRunDetails(run))}
    ${options.omissionText && html`<p class="muted">${options.omissionText}</p>`}
    ${options.previousRun && renderEarlierFailures(options.previousRun, options)}
    ${run.sections.map((section) => renderItemTable(section.title, renderRows(run, section, options)))}
    ${renderBriefing(run.briefing)}
    <p class="muted">Drone Pilot Checklist · Record ${run.id}</p>
  `;
}

/** Returns the HTML document of a completed run, for a client or an insurer. */
export function renderRunDocument(run: ChecklistRun, options: RunDocumentOptions): string {
  const body = renderRunRecord(run, options);
  return renderPrintDocument({ title: getRecordTitle(run), body, css: RECORD_CSS });
}
