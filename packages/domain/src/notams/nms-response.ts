import { partition } from 'remeda';
import { z } from 'zod';
import { parseNmsRecord, type NotamRecord } from './nms-record';
import type { Notam } from './notam';
import { removeDuplicateNotams } from './notam-selection';
import { removeEffectiveTimes } from './notam-text';

/** Such as "SFC-7000FT" or "100FT AGL-FL180". */
const ALTITUDES_PATTERN = /\b(SFC|FL\d+|\d+FT( AGL)?)-(UNL|FL\d+|\d+FT( AGL)?)/g;

const responseSchema = z.object({
  status: z.literal('Success', {
    error: ({ input }) => `status must be Success, received ${String(input)}`,
  }),
  /** An empty result has no `geojson`. */
  data: z.object({ geojson: z.array(z.unknown()).default([]) }),
});

/** Returns the unparsed features of `response`. Throws unless it reports success. */
export function readNmsFeatures(response: unknown): unknown[] {
  return responseSchema.parse(response).data.geojson;
}

function removeCanceledRecords(records: NotamRecord[]): NotamRecord[] {
  const supersededKeys = new Set(
    records.flatMap(({ notam, supersededNumber }) =>
      supersededNumber ? `${notam.locationId} ${supersededNumber}` : [],
    ),
  );
  return records.filter(
    ({ notam, isCanceled }) =>
      !isCanceled && !supersededKeys.has(`${notam.locationId} ${notam.number}`),
  );
}

function getSubject({ locationId, text }: Notam): string {
  const body = text.startsWith(`${locationId} `) ? text.slice(locationId.length) : text;
  return removeEffectiveTimes(body).replace(ALTITUDES_PATTERN, '').replace(/[ .]/g, '');
}

/** An international copy may add the location, and omit the keyword, altitudes and schedule. */
function isCopyOf(copy: Notam, original: Notam): boolean {
  const fieldNames = ['locationId', 'startsAt', 'endsAt', 'schedule'] as const;
  if (fieldNames.some((name) => copy[name] !== original[name])) return false;
  return getSubject(original).includes(getSubject(copy));
}

/**
 * Parses a NOTAM Management Service response to its notices, without cancellations and duplicates.
 * An unreadable record becomes a notice with its raw text.
 */
export function parseNmsResponse(response: unknown, currentTime: Date): Notam[] {
  const records = readNmsFeatures(response).map((feature) => parseNmsRecord(feature, currentTime));
  const [internationalRecords, domesticRecords] = partition(
    removeCanceledRecords(records),
    (record) => record.isInternational,
  );
  const domesticNotams = domesticRecords.map((record) => record.notam);
  const internationalNotams = internationalRecords
    .map((record) => record.notam)
    .filter((notam) => !domesticNotams.some((original) => isCopyOf(notam, original)));
  return removeDuplicateNotams([...domesticNotams, ...internationalNotams]);
}
