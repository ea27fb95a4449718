import { formatCoordinates } from '@drone-pilot/dev-server/fakes/fake-notam-source';
import { readBundledList } from '@drone-pilot/server/bundled-data';
import { buildNmsFeature } from '../support/builders/provider-report-builders';

const STATIONS = readBundledList('stations');
/** From west to east. Each stands for 5 degrees of longitude. */
const CENTER_IDS = 'ZOA ZLA ZLC ZAB ZDV ZFW ZKC ZAU ZID ZDC ZNY ZBW'.split(' ');

/** Returns notice `index` of a national set. One in 20 is a center's notice without a location. */
export function generateFeature(index: number, overrides = {}) {
  const { id: stationId, position } = STATIONS[index % STATIONS.length]!;
  const centerId = CENTER_IDS[Math.floor((position.lon + 125) / 5)] ?? 'ZAN';
  const coordinates = formatCoordinates(position);
  const airportTexts = [
    `TWY A${index} BTN RWY 10/28 AND TWY B CLSD`,
    `OBST TOWER LGT (ASR ${index}) ${coordinates} 545FT (242FT AGL) U/S`,
    `AIRSPACE UAS WI AN AREA DEFINED AS 2NM RADIUS OF ${coordinates} (COA ${index}) SFC-400FT AGL DLY 1400-0300`,
  ];
  const fields =
    index % 20 === 0
      ? { location: centerId, text: `AIRSPACE RANGE ${index} MOA ACT 500FT AGL-8000FT` }
      : { location: stationId.replace(/^K/, ''), text: airportTexts[index % 3] };
  return buildNmsFeature(
    {
      id: `NMS_ID_${index}`,
      number: `01/${index}`,
      classification: ['FDC', 'MIL'][index % 6] ?? 'DOM',
      affectedFir: centerId,
      ...fields,
      ...overrides,
    },
    {
      coordinates: [position.lon, position.lat],
      notamTranslation: [{ simpleText: `!${fields.location} 01/${index} ${fields.text}` }],
    },
  );
}
