import { round } from 'remeda';
import { formatWindSpeed, type WindUnit } from '../values/wind-speed';
import type { Conditions, Wind } from './conditions';
import { isCeilingKnown } from './flight-category';

const NOT_REPORTED = 'Not reported';

export function formatWind({ windDirection, windKt }: Wind, unit: WindUnit): string {
  if (windKt === null) return NOT_REPORTED;
  const speed = formatWindSpeed(windKt, unit);
  if (windDirection === 'variable') return `Variable ${speed}`;
  if (windKt === 0) return 'Calm';
  if (windDirection === null) return speed;
  return `${String(windDirection).padStart(3, '0')}° ${speed}`;
}

export function formatGusts({ windKt, gustKt }: Wind, unit: WindUnit): string {
  if (gustKt !== null) return formatWindSpeed(gustKt, unit);
  return windKt === null ? NOT_REPORTED : 'None';
}

export function formatVisibility({ visibilitySm }: Conditions): string {
  return visibilitySm === null ? NOT_REPORTED : `${round(visibilitySm, 2)} SM`;
}

export function formatCeiling({ ceilingFt, cloudLayers }: Conditions): string {
  if (ceilingFt !== null) return `${ceilingFt.toLocaleString('en-US')} ft`;
  return isCeilingKnown(cloudLayers) ? 'None' : NOT_REPORTED;
}

export function formatFahrenheit(temperatureC: number | null): string {
  return temperatureC === null ? NOT_REPORTED : `${Math.round(temperatureC * 1.8 + 32)}°F`;
}
