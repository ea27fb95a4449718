import { AIRSPACE_LAYERS } from '@drone-pilot/domain/airspace/airspace-layer';
import type { BriefingInput } from '@drone-pilot/domain/briefing/briefing-input';
import { computeBriefing } from '@drone-pilot/domain/briefing/compute-briefing';
import type { ChecklistRunFields } from '@drone-pilot/domain/checklists/checklist-run';
import { listItems } from '@drone-pilot/domain/checklists/run-progress';
import {
  attachSite,
  createRun,
  setRiskRating,
  updateAnswer,
  type SiteSnapshot,
} from '@drone-pilot/domain/checklists/run-transitions';
import type { Position } from '@drone-pilot/domain/values/position';
import { getSiteDate, parseSiteTime } from '@drone-pilot/domain/values/site-time';
import { DAY_MS, getUtcDate } from '@drone-pilot/domain/values/time';
import { roundPosition } from '@drone-pilot/domain/weather/area-report';
import { createMetarSnapshot } from '@drone-pilot/domain/weather/metar-snapshot';
import { fromKeys } from 'remeda';
import { createSampleMetar } from './fakes/fake-weather-source';

/** `position` must be outside the sample airspace, since the site's briefing finds none. */
export interface SampleSite {
  name: string;
  position: Position;
}

const STATION = { id: 'KOAK', name: 'Oakland', position: { lat: 37.7213, lon: -122.2208 } };

/** Returns noon at the sample sites, `dayOffset` days after `currentTime`. */
export function getSampleNoon(currentTime: Date, dayOffset: number): Date {
  const date = getSiteDate(new Date(currentTime.getTime() + dayOffset * DAY_MS), STATION.position);
  return parseSiteTime(`${date}T12:00`, STATION.position);
}

function createSiteSnapshot(
  { name, position }: SampleSite,
  input: Pick<BriefingInput, 'pilot' | 'drone' | 'currentTime'>,
): SiteSnapshot {
  const { currentTime } = input;
  const timestamp = currentTime.toISOString();
  const report = {
    source: 'sample',
    center: position,
    fetchedAt: timestamp,
    isFallback: false,
  } as const;
  const layerStatus = {
    source: 'sample',
    dataDate: getUtcDate(currentTime),
    checkedAt: timestamp,
  } as const;
  const metar = createSampleMetar(STATION.id, currentTime.getTime());
  const weather = { ...report, observation: { station: STATION, metar }, forecast: null };
  return {
    briefing: computeBriefing({
      ...input,
      position,
      weather,
      notams: { ...report, radiusNm: 5, notams: [] },
      airspace: {
        matches: [],
        layers: fromKeys(AIRSPACE_LAYERS, () => layerStatus),
        textOnlyTfrs: [],
      },
    }),
    areaPosition: roundPosition(position),
    metarSnapshot: createMetarSnapshot(weather, false),
    defaultSiteName: name,
  };
}

/** Returns a run at `site` that has every item passed and is ready to complete. */
export function createSampleRun(
  site: SampleSite,
  options: Parameters<typeof createRun>[0],
): ChecklistRunFields {
  const { profile, drone, currentTime } = options;
  const snapshot = createSiteSnapshot(site, { pilot: profile, drone, currentTime });
  const run = attachSite({ ...createRun(options), areaPosition: snapshot.areaPosition }, snapshot);
  return listItems(run).reduce(
    (answeredRun, { key }) =>
      updateAnswer(answeredRun, key, { result: 'pass', answeredAt: run.startedAt }),
    setRiskRating(run, { severity: 2, likelihood: 2 }),
  );
}
