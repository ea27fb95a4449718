import { startHttpFake, type FakeResponse } from './http-fake';

export const ARCGIS_LAST_EDIT_TIMESTAMP = '2026-12-24T09:00:00.000Z';

/** ArcGIS sends this with HTTP 200. */
export function buildQuotaErrorBody(code: number) {
  return {
    error: {
      code,
      message: 'Unable to perform query. Too many requests.',
      details: ['API calls quota exceeded! Retry after 60 sec.'],
    },
  };
}

/** Serves each list as an ArcGIS feature service. A query first consumes `queuedResponses`. */
export async function startArcGisFake(
  featuresByService: Record<string, object[]>,
  maxRecordCount = 2,
) {
  const queuedResponses: FakeResponse[] = [];
  const httpFake = await startHttpFake(({ url: { pathname, searchParams } }) => {
    const [, serviceName = '', operation] =
      /^\/(\w+)\/FeatureServer\/\d(\/query)?$/.exec(pathname) ?? [];
    const features = featuresByService[serviceName];
    if (!features) return { body: { error: { code: 400, message: 'Invalid URL', details: [] } } };
    if (!operation) {
      return {
        body: {
          maxRecordCount,
          editingInfo: { dataLastEditDate: Date.parse(ARCGIS_LAST_EDIT_TIMESTAMP) },
        },
      };
    }

    const startIndex = Number(searchParams.get('resultOffset'));
    const endIndex =
      startIndex + Math.min(Number(searchParams.get('resultRecordCount')), maxRecordCount);
    const hasGeometry = searchParams.get('returnGeometry') !== 'false';
    const body = {
      type: 'FeatureCollection',
      ...(endIndex < features.length && { properties: { exceededTransferLimit: true } }),
      features: features
        .slice(startIndex, endIndex)
        .map((feature) => (hasGeometry ? feature : { ...feature, geometry: null })),
    };
    return queuedResponses.shift() ?? { body };
  });
  return { ...httpFake, queuedResponses };
}
