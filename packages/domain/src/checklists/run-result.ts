import type { Briefing } from '../briefing/briefing';
import {
  AIRSPACE_STATUS_TONES,
  describeUnknownFindings,
  describeWeatherMinimums,
  getSiteStatus,
} from '../briefing/site-status';
import { sortBy } from 'remeda';
import type { ChecklistRunFields } from './checklist-run';

/** Most severe first. 'neutral' is for what is unknown. */
const CONDITION_TONES = ['danger', 'warning', 'neutral'] as const;

export interface UnresolvedCondition {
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
  const weatherText = describeWeatherMinimums(briefing);
  if (weatherText) conditions.push({ tone: 'danger', text: weatherText });
  const unknownText = describeUnknownFindings(briefing);
  if (unknownText) conditions.push({ tone: 'neutral', text: unknownText });
  return conditions;
}

/**
 * Lists the restrictions and unknowns at the completion of `run`, most severe first. They never
 * change its outcome, and are shown wherever that is.
 */
export function listUnresolvedConditions(
  run: Pick<ChecklistRunFields, 'outcome' | 'briefing' | 'metarSnapshot'>,
): UnresolvedCondition[] {
  if (run.outcome === 'inProgress') return [];
  const conditions = listSiteConditions(run.briefing);
  if (run.metarSnapshot === null)
    conditions.push({ tone: 'neutral', text: 'Weather unknown: no METAR' });
  return sortBy(conditions, ({ tone }) => CONDITION_TONES.indexOf(tone));
}
