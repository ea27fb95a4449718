import { SAMPLE_DATA_LABEL } from '../api/data-source';
import { formatUtcTimestamp } from './utc-timestamp';
import type { WeatherReport } from './weather-report';

/** Returns a run's `metarSnapshot`: the raw METAR, then one line for each reason to distrust it. */
export function createMetarSnapshot(
  { observation, source }: Pick<WeatherReport, 'observation' | 'source'>,
  isStale: boolean,
): string | null {
  if (!observation) return null;
  const { raw, observedAt } = observation.metar;
  const observationTime = observedAt ? formatUtcTimestamp(observedAt) : 'at an unknown time';
  const lines = [raw.trim()];
  if (isStale) lines.push(`Stale: observed ${observationTime}`);
  if (source === 'sample') lines.push(SAMPLE_DATA_LABEL);
  return lines.join('\n');
}
