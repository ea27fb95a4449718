import { startHttpFake } from './http-fake';

export interface FakeTfr {
  id: string;
  modifiedAt: string;
  /** Null makes the detail request fail with 404. */
  xml: string | null;
}

const SQUARE_VERTICES = [
  ['38.0N', '077.1W'],
  ['38.0N', '077.0W'],
  ['38.1N', '077.0W'],
  ['38.1N', '077.1W'],
];

export function buildXmlElements(values: Record<string, string>) {
  return Object.entries(values)
    .map(([name, value]) => `<${name}>${value}</${name}>`)
    .join('');
}

/** Builds a `TFRAreaGroup`. An altitude is its code, value and unit. */
export function buildTfrAreaXml({
  floor = ['HEI', '0', 'FT'],
  scheduleXml = '',
  vertices = SQUARE_VERTICES,
} = {}) {
  const [codeDistVerLower, valDistVerLower, uomDistVerLower] = floor;
  const limitsXml = buildXmlElements({
    codeDistVerUpper: 'ALT',
    valDistVerUpper: '180',
    uomDistVerUpper: 'FL',
    codeDistVerLower,
    valDistVerLower,
    uomDistVerLower,
  });
  const verticesXml = vertices
    .map(([geoLat, geoLong]) => `<Avx>${buildXmlElements({ geoLat, geoLong })}</Avx>`)
    .join('');
  const outlineXml = verticesXml && `<abdMergedArea>${verticesXml}</abdMergedArea>`;
  return `<TFRAreaGroup><aseTFRArea>${limitsXml}${scheduleXml}</aseTFRArea>${outlineXml}</TFRAreaGroup>`;
}

/** Builds the XNOTAM document of TFR 7/`sequenceNumber`, with the BOM that the FAA sends. */
export function buildTfrXml({
  sequenceNumber = '42',
  noticeElements = {},
  areasXml = buildTfrAreaXml(),
} = {}) {
  const noticeXml = buildXmlElements({
    NotUid: buildXmlElements({
      dateIndexYear: '2027',
      noSeqNo: sequenceNumber,
      txtLocalName: 'Air show',
    }),
    TfrNot: `<codeType>91.145</codeType>${areasXml}`,
    txtDescrTraditional: 'TEMPORARY FLIGHT RESTRICTIONS',
    ...noticeElements,
  });
  return `\uFEFF<XNOTAM-Update version="0.1"><Group><Add><Not>${noticeXml}</Not></Add></Group></XNOTAM-Update>`;
}

/** Serves `state.tfrs` as tfr.faa.gov does. A test may change `state` between requests. */
export async function startTfrFake(tfrs: FakeTfr[]) {
  const state = { tfrs, isRefusing: false };
  const httpFake = await startHttpFake(({ url }) => {
    if (state.isRefusing) return { statusCode: 403, body: 'Access Denied' };
    if (url.pathname === '/tfrapi/getTfrList') {
      return {
        body: state.tfrs.map(({ id, modifiedAt }) => ({
          notam_id: id,
          type: 'HAZARDS',
          description: `Site ${id}`,
          mod_abs_time: modifiedAt,
        })),
      };
    }
    const tfr = state.tfrs.find(
      ({ id }) => url.pathname === `/download/detail_${id.replace('/', '_')}.xml`,
    );
    return tfr?.xml
      ? { headers: { 'content-type': 'text/xml' }, body: tfr.xml }
      : { statusCode: 404 };
  });
  return { ...httpFake, state };
}
