import { startHttpFake } from './http-fake';

type Reports = { icaoId: string }[];

/** The Aviation Weather Center's Data API. It omits the stations that have no report. */
export function startAwcFake({ metars = [] as Reports, tafs = [] as Reports } = {}) {
  const reportsByPath: Record<string, Reports> = {
    '/api/data/metar': metars,
    '/api/data/taf': tafs,
  };
  return startHttpFake(({ url }) => {
    if (!reportsByPath[url.pathname]) return { statusCode: 404 };
    const { ids = '', format, ...otherParameters } = Object.fromEntries(url.searchParams);
    if (!/^\w+(,\w+)*$/.test(ids) || format !== 'json' || Object.keys(otherParameters).length > 0) {
      return { statusCode: 400, body: { status: 'error', error: 'Must specify station IDs' } };
    }
    const reports = reportsByPath[url.pathname].filter(({ icaoId }) =>
      ids.split(',').includes(icaoId),
    );
    return reports.length > 0 ? { body: reports.slice(0, 400) } : { statusCode: 204 };
  });
}
