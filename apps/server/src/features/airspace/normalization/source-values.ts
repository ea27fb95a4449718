import type { Altitude } from '@drone-pilot/domain/airspace/altitude';
import { z } from 'zod';

const FEET_PER_FLIGHT_LEVEL = 100;

/** Trimmed text, or null if it is absent or blank. */
export const optionalTextSchema = z
  .string()
  .nullish()
  .transform((text) => text?.trim() || null);

/** A number, which some layers write as text. */
export const numericSchema = z.union([
  z.number(),
  z
    .string()
    .trim()
    .regex(/^-?\d+(\.\d+)?$/)
    .transform(Number),
]);

/** Epoch milliseconds from the service, or text from an export. Null if absent or unreadable. */
export const optionalTimestampSchema = z
  .union([z.number(), z.string()])
  .nullish()
  .transform((value) => {
    const time = new Date(value ?? NaN);
    return Number.isNaN(time.getTime()) ? null : time.toISOString();
  });

/**
 * Converts the fields `*_VAL`, `*_UOM` and `*_CODE`. The code SFC means "above the surface", also
 * with a value other than 0. A negative value is the source's sentinel for no limit.
 */
export function parseChartedAltitude(
  value: number | null | undefined,
  unit: string | null,
  code: string | null,
): Altitude | null {
  if (typeof value !== 'number' || value < 0) return null;
  if (unit === 'FL') return { valueFt: value * FEET_PER_FLIGHT_LEVEL, reference: 'MSL' };
  return { valueFt: value, reference: code === 'SFC' ? 'AGL' : 'MSL' };
}

/** Converts text such as "2,000' MSL". Returns null for any other text, such as "Surface". */
export function parseAltitudeText(text: string | null): Altitude | null {
  const [, digits, reference] = /^(\d[\d,]*)'? *(AGL|MSL)$/.exec(text ?? '') ?? [];
  if (!digits) return null;
  return {
    valueFt: Number(digits.replaceAll(',', '')),
    reference: reference === 'AGL' ? 'AGL' : 'MSL',
  };
}
