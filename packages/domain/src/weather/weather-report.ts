import { z } from 'zod';
import { positionSchema } from '../values/position';
import { SECOND_MS } from '../values/time';
import { areaReportSchema } from './area-report';
import { metarSchema } from './metar';
import { tafSchema } from './taf';

/** After this long without a response, the app shows its cached report. */
export const WEATHER_TIMEOUT_MS = 8 * SECOND_MS;
export const MAX_STATION_DISTANCE_NM = 100;

const stationSchema = z.object({ id: z.string(), name: z.string(), position: positionSchema });
export type Station = z.infer<typeof stationSchema>;

const observationSchema = z.object({ station: stationSchema, metar: metarSchema });
const forecastSchema = z.object({ station: stationSchema, taf: tafSchema });

export const weatherReportSchema = areaReportSchema.extend({
  /** Null if no station within MAX_STATION_DISTANCE_NM has a report. */
  observation: observationSchema.nullable(),
  /** Null if no nearby station has a TAF, or if the TAF request failed. */
  forecast: forecastSchema.nullable(),
  /** The reports of further stations that can be nearer to the position before its rounding. */
  otherObservations: z.array(observationSchema).optional(),
  otherForecasts: z.array(forecastSchema).optional(),
  /** The stations that can be nearer than that of `observation`, and have no METAR. */
  silentStations: z.array(stationSchema).optional(),
});
export type WeatherReport = z.infer<typeof weatherReportSchema>;
