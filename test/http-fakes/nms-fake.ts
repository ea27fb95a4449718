import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { DAY_MS, MINUTE_MS, type Clock } from '@drone-pilot/domain/values/time';
import { buildNmsFeature, buildNmsResponse } from '../support/builders/provider-report-builders';
import { startHttpFake, type FakeRequest, type FakeResponse } from './http-fake';

export const NMS_CREDENTIALS = { clientId: 'test-client', clientSecret: 'test-secret' };
export const TOKEN_PATH = '/v1/auth/token';
export const QUERY_PATH = '/nmsapi/v1/notams';
export const CONTENT_PATH = '/nmsapi/v1/content/';

/** A bulk file lacks the changes of this long before its request. */
export const BULK_AGE_MS = 45 * MINUTE_MS;

const CLASSIFICATION_CODES: Record<string, string> = {
  DOMESTIC: 'DOM',
  FDC: 'FDC',
  MILITARY: 'MIL',
};

export type NmsTestFeature = ReturnType<typeof buildNmsFeature>;

function createErrorResponse(statusCode: number, message: string) {
  return { statusCode, body: { status: String(statusCode), message } };
}

/** The NOTAM Management Service. It serves the features given to `publishFeatures`. */
export async function startNmsFake(clock: Clock) {
  const validAuthorizations = new Set<string | undefined>();
  const changes: { timeMs: number; feature: NmsTestFeature }[] = [];
  /** Each authorized query. A delta has no `classification`. */
  const pulls: { timeMs: number; classification: string | null }[] = [];
  /** Replaces the response of a path. */
  const stubbedResponses = new Map<string, FakeResponse>();
  const refusedClassifications = new Set<string>();
  const getCurrentMs = () => clock.getCurrentTime().getTime();

  /** Returns the latest version of each feature that changed in the interval. */
  function listFeatures(startMs = 0, endMs = Infinity) {
    const entries = changes
      .filter(({ timeMs }) => timeMs >= startMs && timeMs <= endMs)
      .map(({ feature }) => [feature.properties.coreNOTAMData.notam.id, feature] as const);
    return [...new Map(entries).values()];
  }

  function issueToken({ method, headers, body }: FakeRequest) {
    const credentials = btoa(`${NMS_CREDENTIALS.clientId}:${NMS_CREDENTIALS.clientSecret}`);
    if (headers.authorization !== `Basic ${credentials}`)
      return createErrorResponse(401, 'invalid client');
    if (method !== 'POST' || body !== 'grant_type=client_credentials') {
      return createErrorResponse(400, 'invalid grant');
    }
    const token = randomUUID();
    validAuthorizations.add(`Bearer ${token}`);
    return { body: { access_token: token, expires_in: '1799', token_type: 'BearerToken' } };
  }

  function answerQuery({ url, headers }: FakeRequest) {
    if (headers.nmsresponseformat !== 'GEOJSON') return createErrorResponse(400, 'invalid format');
    const {
      classification,
      allowRedirect,
      lastUpdatedDate = '',
    } = Object.fromEntries(url.searchParams);
    if (classification && allowRedirect === 'false') {
      if (refusedClassifications.has(classification)) return createErrorResponse(403, 'forbidden');
      return { body: { status: 'Success', data: { url: `/v1/content/${classification}` } } };
    }
    const sinceMs = Date.parse(lastUpdatedDate);
    if (!/T\d\d:\d\d:\d\dZ$/.test(lastUpdatedDate) || getCurrentMs() - sinceMs > DAY_MS) {
      return createErrorResponse(400, 'invalid lastUpdatedDate');
    }
    return { body: buildNmsResponse(listFeatures(sinceMs)) };
  }

  function serveBulkFile(classification: string) {
    const features = listFeatures(0, getCurrentMs() - BULK_AGE_MS).filter((feature) => {
      const { notam } = feature.properties.coreNOTAMData;
      return (
        notam.classification === CLASSIFICATION_CODES[classification] &&
        !('cancelationDate' in notam)
      );
    });
    // No real file is empty. A cancellation notice changes no search result.
    const cancellation = buildNmsFeature({ id: `${classification} cancellation`, type: 'C' });
    return { body: gzipSync(JSON.stringify(features.length > 0 ? features : [cancellation])) };
  }

  const fake = await startHttpFake((request) => {
    const { pathname, searchParams } = request.url;
    const stubbedResponse = stubbedResponses.get(pathname);
    if (pathname === TOKEN_PATH) return stubbedResponse ?? issueToken(request);
    if (!validAuthorizations.has(request.headers.authorization))
      return createErrorResponse(401, 'invalid token');
    if (pathname.startsWith(CONTENT_PATH))
      return stubbedResponse ?? serveBulkFile(pathname.slice(CONTENT_PATH.length));
    if (pathname !== QUERY_PATH) return createErrorResponse(404, 'unknown path');
    pulls.push({ timeMs: getCurrentMs(), classification: searchParams.get('classification') });
    return stubbedResponse ?? answerQuery(request);
  });
  return {
    ...fake,
    pulls,
    stubbedResponses,
    refusedClassifications,
    listFeatures,
    revokeTokens: () => validAuthorizations.clear(),
    publishFeatures(features: NmsTestFeature[]) {
      for (const feature of features) changes.push({ timeMs: getCurrentMs(), feature });
    },
  };
}
