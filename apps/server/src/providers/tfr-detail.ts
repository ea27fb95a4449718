import { SURFACE, type Altitude } from '@drone-pilot/domain/airspace/altitude';
import { tfrSchema, type Tfr, type TfrArea } from '@drone-pilot/domain/airspace/tfr';
import { isDeepEqual } from 'remeda';
import { compactPolygon } from '../features/airspace/normalization/source-geometry';
import { parseChartedAltitude } from '../features/airspace/normalization/source-values';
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
    const closedVertices = isDeepEqual(vertices.at(-1), firstVertex)
      ? vertices
      : [...vertices, firstVertex];
    const ring = closedVertices.map(({ geoLong, geoLat }) => [geoLong, geoLat]);
    return {
      floor:
        convertAltitude(area.valDistVerLower, area.uomDistVerLower, area.codeDistVerLower) ??
        SURFACE,
      ceiling: convertAltitude(area.valDistVerUpper, area.uomDistVerUpper, area.codeDistVerUpper),
      schedules: convertSchedules(notice, area, firstVertex.geoLong),
      geometry: compactPolygon({ type: 'Polygon', coordinates: [ring] }),
    };
  });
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
  return tfrSchema.parse({
    id: `${dateIndexYear.slice(-1)}/${noSeqNo.padStart(4, '0')}`,
    title: [location?.txtNameCity, location?.txtNameUSState].filter(Boolean).join(', '),
    regulation: formatRegulation(notice.TfrNot.codeType ?? ''),
    // The FAA escapes quotation marks twice.
    text: (notice.txtDescrUSNS ?? notice.txtDescrTraditional ?? '').replaceAll('&quot;', '"'),
    startsAt: notice.dateEffective,
    endsAt: notice.dateExpire,
    areas,
    isParsed: !isPartlyOutlined,
  } satisfies Tfr);
}
