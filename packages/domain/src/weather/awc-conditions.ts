import { round } from 'remeda';
import { z } from 'zod';
import { SECOND_MS } from '../values/time';
import { cloudLayerSchema, type CloudLayer, type Conditions, type Wind } from './conditions';
import { computeCeilingFt, computeFlightCategory } from './flight-category';

const CLEAR_SKY_CODES = ['CLR', 'SKC', 'CAVOK', 'NSC', 'NCD'];
const DECIMAL_PATTERN = /^(\d*\.?\d+)\+?$/;
const FRACTION_PATTERN = /^(?:(\d+) )?(\d+)\/([1-9]\d*)$/;
const METRIC_MILE_RATIO = 1600 / 1609.344;

export const epochSecondsSchema = z
  .number()
  .transform((seconds) => new Date(seconds * SECOND_MS).toISOString());

/** The fields that the Aviation Weather Center's METARs and TAF periods share. */
export const awcConditionsSchema = z.object({
  wdir: z.union([z.number(), z.string()]).nullish(),
  wspd: z.number().nullish(),
  wgst: z.number().nullish(),
  visib: z.union([z.number(), z.string()]).nullish(),
  wxString: z.string().nullish(),
  vertVis: z.number().nullish(),
  clouds: z.array(z.object({ cover: z.string().nullish(), base: z.number().nullish() })).nullish(),
});
type AwcConditions = z.infer<typeof awcConditionsSchema>;

export function isClearSkyCode(code: string | null | undefined): boolean {
  return CLEAR_SKY_CODES.includes(code ?? '');
}

export function readWind({ wdir, wspd, wgst }: AwcConditions): Wind {
  const degrees = typeof wdir === 'number' ? wdir : null;
  return {
    windDirection: wdir === 'VRB' ? 'variable' : degrees,
    windKt: wspd ?? null,
    gustKt: wgst ?? null,
  };
}

/**
 * A report in meters uses 1,600 m for a mile, and the provider divides by 1,609 m. The resulting
 * 2.98 for 3 SM would be below the minimum of Part 107 and in the wrong flight category.
 */
function correctMetricConversion(visibilitySm: number): number {
  const wholeMiles = Math.round(visibilitySm);
  return round(wholeMiles * METRIC_MILE_RATIO, 2) === visibilitySm ? wholeMiles : visibilitySm;
}

/** Reads a number, "10+" or "1 1/2". Any other text, such as "", means not reported. */
export function readVisibilitySm({ visib }: AwcConditions): number | null {
  const decimalMatch = DECIMAL_PATTERN.exec(String(visib));
  if (decimalMatch) return correctMetricConversion(Number(decimalMatch[1]));

  const fractionMatch = FRACTION_PATTERN.exec(String(visib));
  if (!fractionMatch) return null;
  const [, wholeMiles = '0', numerator, denominator] = fractionMatch;
  return Number(wholeMiles) + Number(numerator) / Number(denominator);
}

/** The unit of `vertVis` differs between METARs and TAFs, so the caller converts it to feet. */
export function readCloudLayers(
  { clouds }: AwcConditions,
  verticalVisibilityFt: number | null,
): CloudLayer[] | null {
  const layers = (clouds ?? []).flatMap(({ cover, base = null }): CloudLayer | [] => {
    if (cover === 'OVX') return { cover: 'VV', baseFt: base ?? verticalVisibilityFt };
    return cloudLayerSchema.safeParse({ cover, baseFt: base }).data ?? [];
  });
  if (layers.length > 0) return layers;
  if (verticalVisibilityFt !== null) return [{ cover: 'VV', baseFt: verticalVisibilityFt }];
  return clouds?.some(({ cover }) => isClearSkyCode(cover)) ? [] : null;
}

/** Adds the ceiling and the category, which are computed and never copied from the provider. */
export function deriveConditions(reported: Omit<Conditions, 'ceilingFt' | 'category'>): Conditions {
  return {
    ...reported,
    ceilingFt: computeCeilingFt(reported.cloudLayers),
    category: computeFlightCategory(reported.visibilitySm, reported.cloudLayers),
  };
}
