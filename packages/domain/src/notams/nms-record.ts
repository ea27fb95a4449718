import { chunk } from 'remeda';
import { positionSchema, type Position } from '../values/position';
import { normalizeText } from '../values/text';
import { parseNmsFeature, type NmsFeature } from './nms-feature';
import type { Notam, NotamCategory } from './notam';
import {
  computeEnclosingCircle,
  computeFilingMarginNm,
  findLocationInText,
  findReferencedArea,
  type AirportLookup,
} from './notam-location';
import { findScheduleInText } from './notam-schedule';
import { classifyNotamText, unwrapParagraphs, unwrapText } from './notam-text';

/** Airports such as ZPH and ZZV also start with Z, so the en route centers are listed. */
const CENTER_ID_PATTERN =
  /^Z(A[BKNPU]|BW|D[CV]|FW|H[NU]|ID|JX|KC|L[AC]|M[AEP]|NY|O[AB]|S[EU]|TL|UA|WY)$/;
const NATIONWIDE_LOCATION_IDS = ['FDC', 'GPS', 'ZZZ'];

/** EST after an end time means estimated, not Eastern time. */
const ESTIMATED_END_PATTERN = /\d{10} ?EST\b/;
/** Captures the number of the notice that a cancellation or a replacement supersedes. */
const SUPERSEDED_NUMBER_PATTERN = /\bNOTAM[CR] (\S+)/;

/** Keeps the ID of a record that has none within the size limit of a database index. */
const MAX_DERIVED_ID_LENGTH = 600;

/** A notice, with what the service says about its origin and its effect on other notices. */
export interface NotamRecord {
  notam: Notam;
  /** The record is a cancellation notice, or a notice that has been canceled. */
  isCanceled: boolean;
  /** Most international records of US locations copy a domestic one. */
  isInternational: boolean;
  /** The number, at the same location, of the notice that this one cancels or replaces. */
  supersededNumber: string | null;
  /** The en route center whose region contains the notice. Null if unknown or nationwide. */
  centerId: string | null;
}

function readCenterId({ notam: { location, affectedFir } }: NmsFeature): string | null {
  if (NATIONWIDE_LOCATION_IDS.includes(location)) return null;
  if (CENTER_ID_PATTERN.test(location)) return location;
  return affectedFir.replace(/^KZ/, 'Z') || null;
}

function readGeometryPositions({ geometry }: NmsFeature): Position[] {
  return (
    (geometry ? [geometry, ...geometry.geometries] : [])
      // The coordinates of a MultiPolygon, the deepest geometry, are nested three more levels.
      .flatMap(({ coordinates }) => chunk(coordinates.flat(3), 2))
      .flatMap(([lon, lat]) => positionSchema.safeParse({ lat, lon }).data ?? [])
      // The service sends [0, 0] for an unknown position.
      .filter(({ lat, lon }) => lat !== 0 || lon !== 0)
  );
}

function readFiledArea(
  feature: NmsFeature,
  category: NotamCategory,
  findAirport?: AirportLookup,
): Pick<Notam, 'filedArea' | 'referenceAirportId'> {
  const { location, text } = feature.notam;
  // The geometry of a center's notice is the center's own point, often 100 NM from the subject.
  if (CENTER_ID_PATTERN.test(location) || NATIONWIDE_LOCATION_IDS.includes(location)) {
    return findReferencedArea(unwrapText(text), findAirport);
  }

  const positions = readGeometryPositions(feature);
  const airportPosition = positions.length === 0 ? findAirport?.(location) : undefined;
  const marginNm = category === 'other' ? 0 : computeFilingMarginNm(unwrapText(text), location);
  return {
    filedArea: computeEnclosingCircle(airportPosition ? [airportPosition] : positions, marginNm),
  };
}

/** `scheduleField` can be absent, lack its hours, or read "Daily:1600-0500~DLY 1600-0500". */
function readSchedule(scheduleField: string, textVersions: string[]): string | null {
  const fieldSchedule = unwrapText(scheduleField).replace(/^.*~/, '');
  if (/\d{4}|\bS[RS]\b/.test(fieldSchedule)) return fieldSchedule;
  const textSchedules = textVersions.flatMap((text) => findScheduleInText(unwrapText(text)) ?? []);
  return textSchedules[0] ?? (fieldSchedule || null);
}

function readEnd(
  { notam: { effectiveEnd, cancelationDate, estimated } }: NmsFeature,
  textVersions: string[],
): Pick<Notam, 'endsAt' | 'isEndEstimated'> {
  const endsAt = effectiveEnd === 'PERM' ? null : effectiveEnd;
  const isEndEstimated =
    estimated.toLowerCase() === 'true' ||
    textVersions.some((text) => ESTIMATED_END_PATTERN.test(text));
  if (cancelationDate && (endsAt === null || isEndEstimated || cancelationDate < endsAt)) {
    return { endsAt: cancelationDate, isEndEstimated: false };
  }
  return { endsAt, isEndEstimated };
}

/**
 * Parses one feature of the NOTAM Management Service. An unreadable one becomes a notice with its
 * raw text. `findAirport` locates a notice that has no geometry.
 */
export function parseNmsRecord(
  value: unknown,
  currentTime: Date,
  findAirport?: AirportLookup,
): NotamRecord {
  const feature = parseNmsFeature(value);
  const { notam: fields, notamTranslation } = feature;
  const currentTimestamp = currentTime.toISOString();
  const textVersions = [
    ...notamTranslation.map(({ simpleText }) => simpleText),
    ...notamTranslation.map(({ formattedText }) => formattedText),
    fields.text,
  ].filter(Boolean);
  const fullText = unwrapParagraphs(textVersions[0] ?? JSON.stringify(value));
  const text = unwrapText(fields.text || fullText);
  const category = classifyNotamText(text);
  return {
    notam: {
      id: fields.id || normalizeText(fullText.slice(0, MAX_DERIVED_ID_LENGTH)),
      number: fields.number,
      locationId: fields.location,
      category,
      text,
      fullText,
      startsAt: fields.effectiveStart ?? currentTimestamp,
      ...readEnd(feature, textVersions),
      schedule: readSchedule(fields.schedule, textVersions),
      ...findLocationInText(text),
      ...readFiledArea(feature, category, findAirport),
      isUnreadable: !fields.text || !fields.effectiveStart || !fields.effectiveEnd,
    },
    isCanceled:
      fields.type === 'C' ||
      (fields.cancelationDate !== null && fields.cancelationDate <= currentTimestamp),
    isInternational: fields.classification === 'INTL',
    supersededNumber: SUPERSEDED_NUMBER_PATTERN.exec(text)?.[1] ?? null,
    centerId: readCenterId(feature),
  };
}
