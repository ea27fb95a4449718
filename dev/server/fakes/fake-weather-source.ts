import { HOUR_MS, MINUTE_MS, SECOND_MS, type Clock } from '@drone-pilot/domain/values/time';
import { parseAwcMetar } from '@drone-pilot/domain/weather/awc-metar';
import { parseAwcTaf } from '@drone-pilot/domain/weather/awc-taf';
import type { Metar } from '@drone-pilot/domain/weather/metar';
import type { Taf } from '@drone-pilot/domain/weather/taf';
import type {
  ProviderStation,
  WeatherSource,
} from '@drone-pilot/server/features/weather/weather-source';

const OBSERVATION_AGE_MS = 12 * MINUTE_MS;

/** They are not at airports, so the bundled list lacks them. */
const SAMPLE_STATIONS: ProviderStation[] = [
  {
    id: 'KNYC',
    name: 'New York City/Central Park',
    state: 'NY',
    position: { lat: 40.779, lon: -73.969 },
  },
  { id: 'KMWN', name: 'Mount Washington', state: 'NH', position: { lat: 44.27, lon: -71.303 } },
];

// Each value has the provider's field names, and in `groups` the same conditions as raw text.
const FAIR = {
  groups: '28008KT 10SM FEW045',
  wdir: 280,
  wspd: 8,
  visib: '10+',
  clouds: [{ cover: 'FEW', base: 4500 }],
};
const GUSTY = { ...FAIR, groups: '30018G32KT 10SM FEW045', wdir: 300, wspd: 18, wgst: 32 };
const MARGINAL = { ...FAIR, groups: '28008KT 10SM OVC022', clouds: [{ cover: 'OVC', base: 2200 }] };
const LOW_CEILING = {
  ...FAIR,
  groups: '28008KT 10SM BKN008',
  clouds: [{ cover: 'BKN', base: 800 }],
};
const FOG = {
  groups: '00000KT 1/4SM FG VV002',
  wdir: 0,
  wspd: 0,
  visib: 0.25,
  wxString: 'FG',
  clouds: [{ cover: 'OVX', base: 200 }],
};

/** Every other station reports FAIR. */
const CONDITIONS_BY_STATION: Record<string, { groups: string }> = {
  KMRY: MARGINAL,
  KHAF: LOW_CEILING,
  KACV: FOG,
  KMHV: GUSTY,
};

/** They follow two hours of the station's current conditions. */
const LATER_PERIODS = [
  { startHour: 2, endHour: 5, conditions: FAIR },
  { startHour: 5, endHour: 7, conditions: GUSTY },
  { startHour: 7, endHour: 10, conditions: MARGINAL },
  { startHour: 10, endHour: 24, conditions: LOW_CEILING },
];

/** Formats `timeMs` as DDHHMM in UTC. */
function formatDayTime(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(8, 16).replace(/\D/g, '');
}

export function createSampleMetar(stationId: string, currentMs: number): Metar {
  const conditions = CONDITIONS_BY_STATION[stationId] ?? FAIR;
  const observationMs = currentMs - OBSERVATION_AGE_MS;
  return parseAwcMetar({
    ...conditions,
    icaoId: stationId,
    rawOb: `METAR ${stationId} ${formatDayTime(observationMs)}Z ${conditions.groups} 16/09 A3002`,
    obsTime: Math.floor(observationMs / SECOND_MS),
    temp: 16,
    dewp: 9,
  });
}

function createTaf(stationId: string, currentMs: number): Taf {
  const issueMs = currentMs - (currentMs % HOUR_MS);
  const currentConditions = CONDITIONS_BY_STATION[stationId] ?? FAIR;
  const periods = [{ startHour: 0, endHour: 2, conditions: currentConditions }, ...LATER_PERIODS];
  const rawGroups = periods.map(
    ({ startHour, conditions }) =>
      `FM${formatDayTime(issueMs + startHour * HOUR_MS)} ${conditions.groups}`,
  );
  return parseAwcTaf({
    icaoId: stationId,
    rawTAF: `TAF ${stationId} ${formatDayTime(issueMs)}Z ${rawGroups.join(' ')}`,
    issueTime: new Date(issueMs).toISOString(),
    fcsts: periods.map(({ startHour, endHour, conditions }) => ({
      ...conditions,
      timeFrom: (issueMs + startHour * HOUR_MS) / SECOND_MS,
      timeTo: (issueMs + endHour * HOUR_MS) / SECOND_MS,
    })),
  });
}

/** Every station has a current METAR and TAF. */
export function createFakeWeatherSource(clock: Clock): WeatherSource {
  const getCurrentMs = (): number => clock.getCurrentTime().getTime();
  return {
    dataSource: 'sample',
    fetchMetars: (ids) => Promise.resolve(ids.map((id) => createSampleMetar(id, getCurrentMs()))),
    fetchTafs: (ids) => Promise.resolve(ids.map((id) => createTaf(id, getCurrentMs()))),
    fetchStations: () => Promise.resolve(SAMPLE_STATIONS),
  };
}
