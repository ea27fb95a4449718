import { html, type Html } from '../printing/html';
import {
  describeAltitudeLimit,
  describeFindingBasis,
  describeManualSite,
  FINDING_LEVEL_LABELS,
  UNCHECKED_TOPICS_TEXT,
  type Briefing,
} from './briefing';

/** Renders the briefing section of a run's document. Ages are as of the time of the briefing. */
export function renderBriefing(briefing: Briefing | null): Html {
  if (!briefing)
    return html`<h2>Site briefing</h2>
      <p>None: the site was not known.</p>`;

  const rows = briefing.findings.map(
    (finding) =>
      html`<tr>
        <th class="${finding.level}">${FINDING_LEVEL_LABELS[finding.level]}</th>
        <td><b>${finding.title}.</b> ${finding.detail}</td>
        <td class="regulation">${describeFindingBasis(finding, briefing)}</td>
      </tr>`,
  );
  return html`
    <h2>Site briefing</h2>
    <p>
      <b>Lowest altitude limit: ${briefing.altitudeLimit.limitFt} ft AGL.</b>
      ${describeAltitudeLimit(briefing.altitudeLimit)}
      <b>${describeManualSite(briefing)}</b>
    </p>
    <table>
      ${rows}
    </table>
    <p class="muted">${UNCHECKED_TOPICS_TEXT}</p>
  `;
}
