import { MPH_PER_KNOT, type WindUnit } from '../values/wind-speed';
import type { DroneType } from './drone';
import { createWindLimitValues, type DroneFormValues } from './drone-form';

const KNOTS_PER_METER_PER_SECOND = 3600 / 1852;

interface ModelSuggestion {
  name: string;
  type: DroneType;
  weightGrams: number;
  maxWindMetersPerSecond: number;
}

/** The makers' published figures, the most common models first. docs/fleet.md has the sources. */
const MODEL_ROWS = [
  ['DJI Mini 4 Pro', 'multirotor', 249, 10.7], // dji.com/mini-4-pro/specs
  ['DJI Air 3S', 'multirotor', 724, 12], // dji.com/air-3s/specs
  ['DJI Mavic 3 Pro', 'multirotor', 958, 12], // dji.com/mavic-3-pro/specs
  ['DJI Matrice 4E', 'multirotor', 1219, 12], // enterprise.dji.com/matrice-4-series/specs
  ['DJI Mini 4K', 'multirotor', 246, 10.7], // dji.com/mini-2-se/specs
  ['DJI Mini 3 Pro', 'multirotor', 249, 10.7], // dji.com/mini-3-pro/specs
  ['DJI Mini 2', 'multirotor', 249, 10.5], // dji.com/mini-2/specs
  ['DJI Mini 2 SE', 'multirotor', 246, 10.7], // dji.com/mini-2-se/specs
  ['DJI Air 3', 'multirotor', 720, 12], // dji.com/air-3/specs
  ['DJI Air 2S', 'multirotor', 595, 10.7], // dji.com/air-2s/specs
  ['DJI Mavic 4 Pro', 'multirotor', 1063, 12], // dji.com/mavic-4-pro/specs
  ['DJI Mavic 3 Classic', 'multirotor', 895, 12], // dji.com/mavic-3-classic/specs
  ['DJI Mavic 3 Enterprise', 'multirotor', 915, 12], // enterprise.dji.com/mavic-3-enterprise/specs
  ['DJI Mavic 3 Thermal', 'multirotor', 920, 12], // enterprise.dji.com/mavic-3-enterprise/specs
  ['DJI Matrice 4T', 'multirotor', 1219, 12], // enterprise.dji.com/matrice-4-series/specs
  ['DJI Matrice 30', 'multirotor', 3770, 12], // enterprise.dji.com/matrice-30/specs
  ['DJI Matrice 30T', 'multirotor', 3770, 12], // enterprise.dji.com/matrice-30/specs
  ['DJI Matrice 350 RTK', 'multirotor', 6470, 12], // enterprise.dji.com/matrice-350-rtk/specs
  ['Autel EVO Nano+', 'multirotor', 249, 10.5], // autelrobotics.com/faq/evo-nano
  ['Skydio X10', 'multirotor', 2490, 12.52], // skydio.com/x10/technical-specs
] as const;

const MODELS = MODEL_ROWS.map(
  ([name, type, weightGrams, maxWindMetersPerSecond]): ModelSuggestion => ({
    name,
    type,
    weightGrams,
    maxWindMetersPerSecond,
  }),
);

function normalizeName(name: string): string {
  return name.toLowerCase().replace(/[\s-]/g, '');
}

/** Lists the models whose name contains `text`, ignoring letter case, spaces and hyphens. */
export function listModelSuggestions(text: string): ModelSuggestion[] {
  return MODELS.filter(({ name }) => normalizeName(name).includes(normalizeName(text)));
}

/** The wind limit is rounded down, so that it never exceeds the maker's. */
export function convertModelToForm(
  { name, type, weightGrams, maxWindMetersPerSecond }: ModelSuggestion,
  windUnit: WindUnit,
): Partial<DroneFormValues> {
  const limitKt = maxWindMetersPerSecond * KNOTS_PER_METER_PER_SECOND;
  const limit = Math.floor(windUnit === 'mph' ? limitKt * MPH_PER_KNOT : limitKt);
  return {
    model: name,
    type,
    weightGrams: String(weightGrams),
    ...createWindLimitValues(String(limit), windUnit),
  };
}
