import { sortBy, uniqueBy } from 'remeda';
import { z } from 'zod';
import {
  awcConditionsSchema,
  deriveConditions,
  epochSecondsSchema,
  isClearSkyCode,
  readCloudLayers,
  readVisibilitySm,
  readWind,
} from './awc-conditions';
import { cloudLayerSchema, type CloudLayer } from './conditions';
import type { Metar } from './metar';

const REMARKS_AND_TREND_PATTERN = /\s(RMK|TEMPO|BECMG)\s[\s\S]*/;
const DROPPED_LAYER_PATTERN = /\b(FEW|SCT|BKN|OVC|VV)(000|\/\/\/)/g;

const awcMetarSchema = awcConditionsSchema.extend({
  icaoId: z.string(),
  rawOb: z.string(),
  obsTime: epochSecondsSchema.nullish(),
  cover: z.string().nullish(),
  temp: z.number().nullish(),
  dewp: z.number().nullish(),
});

/** The JSON omits a layer whose base is 000 or ///, so these are read from the raw report. */
function findDroppedLayers(observationText: string): CloudLayer[] {
  return [...observationText.matchAll(DROPPED_LAYER_PATTERN)].map(([, cover, base]) =>
    cloudLayerSchema.parse({ cover, baseFt: base === '000' ? 0 : null }),
  );
}

function readSky(report: z.infer<typeof awcMetarSchema>): CloudLayer[] | null {
  const observationText = report.rawOb.replace(REMARKS_AND_TREND_PATTERN, '');
  // In a METAR, `vertVis` is in hundreds of feet.
  const verticalVisibilityFt = typeof report.vertVis === 'number' ? report.vertVis * 100 : null;
  const decodedLayers = readCloudLayers(report, verticalVisibilityFt);
  const layers = [...(decodedLayers ?? []), ...findDroppedLayers(observationText)];
  if (layers.length > 0) {
    const uniqueLayers = uniqueBy(layers, ({ cover, baseFt }) => `${cover} ${baseFt}`);
    return sortBy(uniqueLayers, (layer) => layer.baseFt ?? Infinity);
  }
  if (report.cover === 'OVX') return [{ cover: 'VV', baseFt: null }];
  return [report.cover, ...observationText.split(' ')].some(isClearSkyCode) ? [] : decodedLayers;
}

/** Parses one element of the Aviation Weather Center's METAR JSON. Throws if it is malformed. */
export function parseAwcMetar(report: unknown): Metar {
  const fields = awcMetarSchema.parse(report);
  return {
    stationId: fields.icaoId,
    raw: fields.rawOb,
    observedAt: fields.obsTime ?? null,
    temperatureC: fields.temp ?? null,
    dewpointC: fields.dewp ?? null,
    ...deriveConditions({
      ...readWind(fields),
      visibilitySm: readVisibilitySm(fields),
      cloudLayers: readSky(fields),
      weatherCodes: fields.wxString ?? null,
    }),
  };
}
