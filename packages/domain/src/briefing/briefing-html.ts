import { html, type Html } from '../printing/html';
import {
  describeAltitudeLimit,
  describeFindingBasis,
  describeManualSite,
  getFindingLabel,
  UNCHECKED_TOPICS_TEXT,
  type Briefing,
} from './briefing';
import {
  AIRSPACE_STATUS_TONES,
  describeOutrankedAuthorization,
  describeUnknownFindings,
  describeWeatherMinimums,
  getSiteStatus,
} from './site-status';

/** The colors of the app's light theme. */
const TONE_STYLES = {
  danger: 'color: #ae231b; background: #fbe7e5; border: 1pt solid',
  warning: 'color: #784a00; background: #fff0cf; border: 1pt solid',
  neutral: 'color: #46585f; background: #eef2f3; border: 1pt dashed',
  accent: 'color: #0a5566; background: #d9eaee; border: 1pt solid',
};

function renderBanner(toneStyle: string, headline: string, detail: string | null): Html {
  return html`<p style="padding: 3pt 6pt; ${toneStyle}"><b>${headline}</b><br />${detail}</p>`;
}

/** The printed form of the app's `SiteStatusBanner`. */
export function renderSiteStatus(briefing: Briefing): Html {
  const { airspaceStatus, headline } = getSiteStatus(briefing);
  const toneStyle = TONE_STYLES[AIRSPACE_STATUS_TONES[airspaceStatus]];
  const authorizationText = describeOutrankedAuthorization(briefing);
  const weatherText = describeWeatherMinimums(briefing);
  return html`
    ${renderBanner(toneStyle, headline, describeUnknownFindings(briefing))}
    ${authorizationText !== null && renderBanner(TONE_STYLES.accent, authorizationText, null)}
    ${weatherText !== null && renderBanner(TONE_STYLES.danger, weatherText, null)}
  `;
}

/** Renders the briefing section of a run's document. Ages are as of the time of the briefing. */
export function renderBriefing(briefing: Briefing | null): Html {
  if (!briefing)
    return html`<h2>Site briefing</h2>
      <p>None: the site was not known.</p>`;

  const rows = briefing.findings.map(
    (finding) =>
      html`<tr>
        <th class="${finding.level}">${getFindingLabel(finding)}</th>
        <td><b>${finding.title}.</b> ${finding.detail}</td>
        <td class="regulation">${describeFindingBasis(finding, briefing)}</td>
      </tr>`,
  );
  return html`
    <h2>Site briefing</h2>
    ${renderSiteStatus(briefing)}
    <p>
      <b>Max height: ${briefing.altitudeLimit.limitFt} ft AGL.</b>
      ${describeAltitudeLimit(briefing.altitudeLimit)}
      <b>${describeManualSite(briefing)}</b>
    </p>
    <table>
      ${rows}
    </table>
    <p class="muted">${UNCHECKED_TOPICS_TEXT}</p>
  `;
}
