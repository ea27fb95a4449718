import { randomUUID } from 'node:crypto';
import { buildNmsResponse } from '../support/builders/provider-report-builders';
import { startHttpFake, type FakeRequest, type FakeResponse } from './http-fake';

export const NMS_CREDENTIALS = { clientId: 'test-client', clientSecret: 'test-secret' };

function createErrorResponse(statusCode: number, message: string) {
  return { statusCode, body: { status: String(statusCode), message } };
}

/** The NOTAM Management Service. It answers each valid radius query with `queryResponse`. */
export async function startNmsFake(queryResponse: FakeResponse = { body: buildNmsResponse([]) }) {
  const validAuthorizations = new Set<string | undefined>();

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
    if (!validAuthorizations.has(headers.authorization))
      return createErrorResponse(401, 'invalid token');
    const hasArea = ['latitude', 'longitude', 'radius'].every((name) => url.searchParams.has(name));
    if (!hasArea || headers.nmsresponseformat !== 'GEOJSON')
      return createErrorResponse(400, 'invalid query');
    return queryResponse;
  }

  const fake = await startHttpFake((request) => {
    if (request.url.pathname === '/v1/auth/token') return issueToken(request);
    if (request.url.pathname === '/nmsapi/v1/notams') return answerQuery(request);
    return createErrorResponse(404, 'unknown path');
  });
  return { ...fake, revokeTokens: () => validAuthorizations.clear() };
}
