import type { Period } from '@drone-pilot/domain/airspace/airspace-area';
import { SURFACE } from '@drone-pilot/domain/airspace/altitude';
import { buildCircle } from '@drone-pilot/domain/geometry/geometry';
import type { Tfr, TfrArea } from '@drone-pilot/domain/airspace/tfr';
import { SAMPLE_DATA_LABEL } from '@drone-pilot/domain/api/data-source';
import type { Position } from '@drone-pilot/domain/values/position';
import { DAY_MS, getUtcDate, type Clock } from '@drone-pilot/domain/values/time';
import type { TfrSource } from '@drone-pilot/server/features/airspace/tfr-source';

const RADIUS_NM = 1;

function buildSampleTfr(id: string, title: string, period: Period, centers: Position[]): Tfr {
  const areas = centers.map((center): TfrArea => ({
    floor: SURFACE,
    ceiling: { valueFt: 3000, reference: 'AGL' },
    schedules: [{ ...period, dailyWindow: null }],
    geometry: buildCircle(center, RADIUS_NM),
  }));
  const text = `${SAMPLE_DATA_LABEL}. FDC ${id} TEMPORARY FLIGHT RESTRICTIONS. UAS FLT OPS ARE PROHIBITED WI THE AREA DEFINED IN THIS NOTICE.`;
  return { id, title, regulation: '14 CFR 99.7', text, ...period, areas, isParsed: true };
}

function generateSampleTfrs(date: string): Tfr[] {
  const addDays = (dayCount: number): string =>
    new Date(Date.parse(date) + dayCount * DAY_MS).toISOString();
  return [
    buildSampleTfr(
      '9/0001',
      'Sample security TFR, Golden Gate',
      { startsAt: null, endsAt: addDays(30) },
      [{ lat: 37.8199, lon: -122.4783 }],
    ),
    buildSampleTfr(
      '9/0002',
      'Sample event TFR, Berkeley',
      { startsAt: addDays(2), endsAt: addDays(3) },
      [{ lat: 37.8716, lon: -122.2727 }],
    ),
    buildSampleTfr('9/0003', 'Sample nationwide notice', { startsAt: null, endsAt: null }, []),
    {
      ...buildSampleTfr(
        '9/0004',
        'Sample notice for a harbor',
        { startsAt: null, endsAt: addDays(30) },
        [],
      ),
      places: [{ name: 'Sample harbor', position: { lat: 38.1, lon: -122.27 }, radiusNm: 3 }],
    },
  ];
}

/** Serves an active TFR, an upcoming one and two without geometry. Their dates follow `clock`. */
export function createFakeTfrSource(clock: Clock): TfrSource {
  const getCurrentDate = (): string => getUtcDate(clock.getCurrentTime());
  return {
    dataSource: 'sample',
    fetchTfrList() {
      const date = getCurrentDate();
      return Promise.resolve(
        generateSampleTfrs(date).map(({ id, title }) => ({ id, title, revision: date })),
      );
    },
    fetchTfrDetail(id) {
      const tfr = generateSampleTfrs(getCurrentDate()).find((sampleTfr) => sampleTfr.id === id);
      return tfr ? Promise.resolve(tfr) : Promise.reject(new Error(`no sample TFR has id ${id}`));
    },
  };
}
