import { buildNwsGridpoint } from '../support/builders/forecast-builders';
import { startHttpFake, type FakeResponse } from './http-fake';

const POINT_PATH_PATTERN = /^\/points\/(-?\d+(?:\.\d{1,4})?),(-?\d+(?:\.\d{1,4})?)$/;
const CELLS_PER_DEGREE = 40;

export function buildNwsProblem(statusCode: number, title: string): FakeResponse {
  return {
    statusCode,
    headers: { 'content-type': 'application/problem+json' },
    body: { title, status: statusCode },
  };
}

/** The National Weather Service's points and grid data. It covers the western hemisphere. */
export function startNwsFake(
  getGridResponse = (): FakeResponse | Promise<FakeResponse> => ({ body: buildNwsGridpoint() }),
) {
  return startHttpFake(({ url, headers }) => {
    if (!headers['user-agent']) return buildNwsProblem(403, 'Forbidden');
    if (/^\/gridpoints\/TST\/\d+,\d+$/.test(url.pathname)) return getGridResponse();

    const [, lat, lon] = POINT_PATH_PATTERN.exec(url.pathname)?.map(Number) ?? [];
    if (lat === undefined) return buildNwsProblem(400, 'Invalid Parameter');
    if (lon > 0) return buildNwsProblem(404, 'Data Unavailable For Requested Point');
    const cell = [lon + 180, lat + 90].map((degrees) => Math.floor(degrees * CELLS_PER_DEGREE));
    return {
      headers: { 'content-type': 'application/geo+json' },
      body: {
        properties: { forecastGridData: `http://${headers.host}/gridpoints/TST/${cell.join()}` },
      },
    };
  });
}
