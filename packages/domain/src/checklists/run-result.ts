import type { Briefing } from '../briefing/briefing';
import {
  AIRSPACE_STATUS_TONES,
  describeUnknownFindings,
  describeWeatherMinimums,
  getSiteStatus,
} from '../briefing/site-status';
import { sortBy } from 'remeda';
import { describeAlert, type AircraftAlert } from '../fleet/aircraft-alert';
import type { ChecklistRunFields } from './checklist-run';

/** Most severe first. 'neutral' is for what is unknown. */
const CONDITION_TONES = ['danger', 'warning', 'neutral'] as const;

interface UnresolvedCondition {
  tone: (typeof CONDITION_TONES)[number];
  text: string;
}

function listSiteConditions(briefing: Briefing | null): UnresolvedCondition[] {
  if (!briefing) return [{ tone: 'neutral', text: "Airspace unknown: the site wasn't known" }];

  const conditions: UnresolvedCondition[] = [];
  const { airspaceStatus: status, headline } = getSiteStatus(briefing);
  if (status === 'restricted' || status === 'authorizationRequired' || status === 'unknown') {
    conditions.push({ tone: AIRSPACE_STATUS_TONES[status], text: headline });
  }
  const unknownText = describeUnknownFindings(briefing);
  if (unknownText) conditions.push({ tone: 'neutral', text: unknownText });
  return conditions;
}

function listWeatherConditions({
  briefing,
  metarSnapshot,
}: Pick<ChecklistRunFields, 'briefing' | 'metarSnapshot'>): UnresolvedCondition[] {
  const findings = briefing?.findings ?? [];
  const conditions: UnresolvedCondition[] = findings
    .filter(({ topic, level }) => topic === 'weather' && level === 'actionNeeded')
    .map(({ title, detail }) => ({ tone: 'warning', text: `${title}. ${detail}` }));
  const minimumsText = describeWeatherMinimums({ findings });
  if (minimumsText) conditions.push({ tone: 'danger', text: minimumsText });
  if (metarSnapshot === null) {
    conditions.push({ tone: 'neutral', text: 'Weather unknown: no METAR' });
  } else if (findings.some(({ topic, level }) => topic === 'visibility' && level === 'unknown')) {
    conditions.push({ tone: 'neutral', text: 'Weather unknown: stale or incomplete METAR' });
  }
  return conditions;
}

/** A date that was never entered is an unknown finding, and no condition. */
function listDocumentConditions(briefing: Briefing | null): UnresolvedCondition[] {
  return (briefing?.findings ?? [])
    .filter(({ topic, level }) => topic === 'documents' && level === 'actionNeeded')
    .map(({ detail }) => ({ tone: 'warning', text: detail }));
}

/** A task that is only due soon needs no action before this flight. */
function listAircraftConditions(alerts: AircraftAlert[]): UnresolvedCondition[] {
  return alerts
    .filter(({ level }) => level !== 'dueSoon')
    .map((alert) => ({
      tone: alert.level === 'grounded' ? 'danger' : 'warning',
      text: describeAlert(alert),
    }));
}

/**
 * Lists the restrictions, weather hazards, aircraft alerts, invalid documents and unknowns at the
 * completion of `run`, most severe first. They never change its outcome, and are shown beside it.
 */
export function listUnresolvedConditions(
  run: Pick<ChecklistRunFields, 'outcome' | 'briefing' | 'metarSnapshot' | 'aircraftAlerts'>,
): UnresolvedCondition[] {
  if (run.outcome === 'inProgress') return [];
  const conditions = [
    ...listAircraftConditions(run.aircraftAlerts),
    ...listSiteConditions(run.briefing),
    ...listWeatherConditions(run),
    ...listDocumentConditions(run.briefing),
  ];
  return sortBy(conditions, ({ tone }) => CONDITION_TONES.indexOf(tone));
}
