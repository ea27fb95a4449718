import { parse as parseDuration } from 'iso8601-duration';
import { mapValues, range, round, unique } from 'remeda';
import { z } from 'zod';
import { HOUR_MS } from '../values/time';
import type { SiteForecast, SiteForecastHour } from './site-forecast';

/** A real grid has about 8 days. This bounds the work for a malformed one. */
const MAX_HOUR_COUNT = 10 * 24;
/** More cloud than this is a broken layer, which is a ceiling. */
const MAX_SCATTERED_COVER_PERCENT = 50;

const KM_PER_NM = 1.852;
const METERS_PER_FOOT = 0.3048;
const METERS_PER_SM = 1609.344;

const offsetTimestampSchema = z.iso.datetime({ offset: true });

const numericElementSchema = z
  .object({
    uom: z.string().optional(),
    values: z.array(z.object({ validTime: z.string(), value: z.number().nullable() })),
  })
  .nullish();

const weatherValueSchema = z.array(z.object({ weather: z.string().nullable() })).nullable();

const gridpointSchema = z.object({
  properties: z.object({
    updateTime: offsetTimestampSchema,
    windSpeed: numericElementSchema,
    windGust: numericElementSchema,
    windDirection: numericElementSchema,
    temperature: numericElementSchema,
    probabilityOfPrecipitation: numericElementSchema,
    probabilityOfThunder: numericElementSchema,
    skyCover: numericElementSchema,
    ceilingHeight: numericElementSchema,
    visibility: numericElementSchema,
    weather: z
      .object({ values: z.array(z.object({ validTime: z.string(), value: weatherValueSchema })) })
      .nullish(),
  }),
});

/** The key is the number of hours since the Unix epoch. */
type HourlyValues<Value> = Map<number, Value | null>;

/** Lists the epoch hours that an interval such as "2027-01-05T10:00:00+00:00/P1DT6H" overlaps. */
function listEpochHours(validTime: string): number[] {
  const [startText, durationText = ''] = validTime.split('/');
  const startHour = Date.parse(offsetTimestampSchema.parse(startText)) / HOUR_MS;
  // The library's own sum counts days in the local time zone.
  const { weeks = 0, days = 0, hours = 0, minutes = 0 } = parseDuration(durationText);
  const hourCount = Math.min((weeks * 7 + days) * 24 + hours + minutes / 60, MAX_HOUR_COUNT);
  return range(Math.floor(startHour), Math.ceil(startHour + hourCount));
}

function expandValues<Value>(
  values: { validTime: string; value: Value | null }[] = [],
): HourlyValues<Value> {
  return new Map(
    values.flatMap(({ validTime, value }) =>
      listEpochHours(validTime).map((epochHour) => [epochHour, value] as const),
    ),
  );
}

/** An element in another unit than `expectedUnit` has no values, so it can't be misread. */
function expandQuantities(
  element: z.infer<typeof numericElementSchema>,
  expectedUnit: string,
  convertValue: (value: number) => number,
): HourlyValues<number> {
  if (element?.uom !== `wmoUnit:${expectedUnit}`) return new Map();
  return expandValues(
    element.values.map(({ validTime, value }) => ({
      validTime,
      value: value === null ? null : convertValue(value),
    })),
  );
}

/** The provider forecasts whole knots and converts them. */
function convertToKnots(speedKmh: number): number {
  return Math.round(speedKmh / KM_PER_NM);
}

function listConsecutiveHours(elements: HourlyValues<unknown>[]): number[] {
  const epochHours = elements.flatMap((values) => [...values.keys()]);
  if (epochHours.length === 0) return [];
  const firstHour = Math.min(...epochHours);
  return range(firstHour, Math.min(Math.max(...epochHours) + 1, firstHour + MAX_HOUR_COUNT));
}

/** Parses the National Weather Service's raw grid data. Throws if `response` is malformed. */
export function parseNwsGridpoint(response: unknown): SiteForecast {
  const { properties } = gridpointSchema.parse(response);
  const elements = {
    windKt: expandQuantities(properties.windSpeed, 'km_h-1', convertToKnots),
    gustKt: expandQuantities(properties.windGust, 'km_h-1', convertToKnots),
    windDirection: expandValues(properties.windDirection?.values),
    temperatureC: expandQuantities(properties.temperature, 'degC', (degrees) => round(degrees, 2)),
    precipitationPercent: expandValues(properties.probabilityOfPrecipitation?.values),
    thunderPercent: expandValues(properties.probabilityOfThunder?.values),
    skyCoverPercent: expandValues(properties.skyCover?.values),
    ceilingFt: expandQuantities(properties.ceilingHeight, 'm', (meters) =>
      Math.round(meters / METERS_PER_FOOT),
    ),
    visibilitySm: expandQuantities(properties.visibility, 'm', (meters) =>
      round(meters / METERS_PER_SM, 2),
    ),
  };
  const weatherValues = expandValues(properties.weather?.values);

  function buildHour(epochHour: number): SiteForecastHour {
    const values = mapValues(elements, (hourlyValues) => hourlyValues.get(epochHour) ?? null);
    const weather = weatherValues.get(epochHour);
    // A negative ceiling is undocumented. It counts as "none" only where the sky cover agrees.
    const isCeilingNegative = values.ceilingFt !== null && values.ceilingFt < 0;
    return {
      startsAt: new Date(epochHour * HOUR_MS).toISOString(),
      ...values,
      ceilingFt: isCeilingNegative ? null : values.ceilingFt,
      hasNoCeiling:
        isCeilingNegative && (values.skyCoverPercent ?? Infinity) <= MAX_SCATTERED_COVER_PERCENT,
      weatherTypes: weather ? unique(weather.flatMap((entry) => entry.weather ?? [])) : null,
    };
  }

  return {
    issuedAt: new Date(properties.updateTime).toISOString(),
    hours: listConsecutiveHours([...Object.values(elements), weatherValues]).map(buildHour),
  };
}
