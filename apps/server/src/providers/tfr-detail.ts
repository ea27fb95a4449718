import { SURFACE, type Altitude } from '@drone-pilot/domain/airspace/altitude';
import {
  isWashingtonProcedure,
  tfrSchema,
  type Tfr,
  type TfrArea,
} from '@drone-pilot/domain/airspace/tfr';
import { buildPolygon, computeCenter } from '@drone-pilot/domain/geometry/geometry';
import { decodeHTMLStrict } from 'entities';
import { compactPolygon } from '../features/airspace/normalization/source-geometry';
import { parseChartedAltitude } from '../features/airspace/normalization/source-values';
import { parseTextAreas } from './tfr-text/text-areas';
import { listTextPlaces } from './tfr-text/text-places';
import { parseXmlNotice, type XmlAreaGroup, type XmlNotice } from './tfr-xml';
import { convertSchedules } from './tfr-xml-schedule';

/** The code HEI is a height above the surface, and ALT an altitude above sea level. */
function convertAltitude(
  value: number | undefined,
  unit = 'FT',
  code: string | null,
): Altitude | null {
  return parseChartedAltitude(value, unit, code === 'HEI' ? 'SFC' : 'MSL');
}

function convertAreaGroup(
  notice: XmlNotice,
  { aseTFRArea: area, abdMergedArea }: XmlAreaGroup,
): TfrArea[] {
  return abdMergedArea.flatMap(({ Avx: vertices }) => {
    const [firstVertex] = vertices;
    if (!firstVertex) return [];
    const polygon = buildPolygon(
      vertices.map(({ geoLat, geoLong }) => ({ lat: geoLat, lon: geoLong })),
    );
    return {
      floor:
        convertAltitude(area.valDistVerLower, area.uomDistVerLower, area.codeDistVerLower) ??
        SURFACE,
      ceiling: convertAltitude(area.valDistVerUpper, area.uomDistVerUpper, area.codeDistVerUpper),
      schedules: convertSchedules(notice, area, firstVertex.geoLong),
      geometry: compactPolygon(polygon),
    };
  });
}

/** For a notice without an outline. Each area in its text gets every schedule of the notice. */
function locateByText(notice: XmlNotice, text: string): Pick<Tfr, 'areas' | 'places'> {
  // These notices describe Washington's rings, which are built in, and do not close the outer one.
  if (isWashingtonProcedure({ text, endsAt: notice.dateExpire })) {
    return { areas: [], places: listTextPlaces(text, [], notice.AffLocGroup[0]) };
  }
  const { areas, unusedCoordinates } = parseTextAreas(text);
  const noticeSchedule = {
    startsAt: notice.dateEffective,
    endsAt: notice.dateExpire,
    dailyWindow: null,
  };
  const scheduledAreas = areas.map((area) => {
    const schedules = notice.TfrNot.TFRAreaGroup.flatMap((group) =>
      convertSchedules(notice, group.aseTFRArea, computeCenter(area.geometry).lon),
    );
    return { ...area, schedules: schedules.length > 0 ? schedules : [noticeSchedule] };
  });
  const isFullyOutlined = areas.length > 0 && unusedCoordinates.length === 0;
  const places = isFullyOutlined
    ? []
    : listTextPlaces(text, unusedCoordinates, notice.AffLocGroup[0]);
  return { areas: scheduledAreas, ...(places.length > 0 && { places }) };
}

/** `codeType` is a section of 14 CFR, such as "91.141", a section of 49 USC, or "SPECIAL". */
function formatRegulation(codeType: string): string | null {
  if (/^\d+\./.test(codeType)) return `14 CFR ${codeType}`;
  return /^\d+$/.test(codeType) ? `49 USC ${codeType}` : null;
}

/** Parses the FAA's detail XML of one TFR. Throws if it cannot be read. */
export function parseTfrDetail(xml: string): Tfr {
  const notice = parseXmlNotice(xml);
  const { dateIndexYear, noSeqNo } = notice.NotUid;
  const [location] = notice.AffLocGroup;
  const areasByGroup = notice.TfrNot.TFRAreaGroup.map((group) => convertAreaGroup(notice, group));
  const areas = areasByGroup.flat();
  const isPartlyOutlined =
    areas.length > 0 && areasByGroup.some((groupAreas) => groupAreas.length === 0);
  // The FAA escapes the text twice.
  const text = decodeHTMLStrict(notice.txtDescrUSNS ?? notice.txtDescrTraditional ?? '');
  return tfrSchema.parse({
    id: `${dateIndexYear.slice(-1)}/${noSeqNo.padStart(4, '0')}`,
    title: [location?.txtNameCity, location?.txtNameUSState].filter(Boolean).join(', '),
    regulation: formatRegulation(notice.TfrNot.codeType ?? ''),
    text,
    startsAt: notice.dateEffective,
    endsAt: notice.dateExpire,
    ...(areas.length > 0 ? { areas } : locateByText(notice, text)),
    isParsed: !isPartlyOutlined,
  } satisfies Tfr);
}
