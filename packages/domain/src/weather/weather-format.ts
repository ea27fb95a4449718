import { round } from 'remeda';
import type { Conditions, Wind } from './conditions';
import { isCeilingKnown } from './flight-category';

const NOT_REPORTED = 'Not reported';
const MPH_PER_KNOT = 1.15078;

export function formatWind({ windDirection, windKt }: Wind): string {
  if (windKt === null) return NOT_REPORTED;
  if (windDirection === 'variable') return `Variable ${windKt} kt`;
  if (windKt === 0) return 'Calm';
  if (windDirection === null) return `${windKt} kt`;
  return `${String(windDirection).padStart(3, '0')}° ${windKt} kt`;
}

export function formatGusts({ windKt, gustKt }: Wind): string {
  if (gustKt !== null) return `${gustKt} kt`;
  return windKt === null ? NOT_REPORTED : 'None';
}

export function formatSpeedMph(speedKt: number): string {
  return `${Math.round(speedKt * MPH_PER_KNOT)} mph`;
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
