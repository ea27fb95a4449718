import type { Assessment, SiteInput } from './briefing-input';

/** Rates weather that leaves a Part 107 flight only `limitFt` of altitude (14 CFR 107.51). */
export function assessWeatherLimit(
  limitFt: number,
  detail: string,
  { pilotCategory }: SiteInput['pilot'],
): Assessment {
  // The weather minimums of Part 107 do not bind recreational flyers (49 USC 44809).
  if (pilotCategory !== 'part107') return { level: 'caution', detail };
  return { level: limitFt === 0 ? 'restricted' : 'caution', detail, altitudeLimitFt: limitFt };
}

export function describeVisibilityRule({ pilotCategory }: SiteInput['pilot']): string {
  return pilotCategory === 'part107'
    ? 'Part 107 needs 3 SM from where you stand.'
    : 'Fly only if you can keep the drone in sight.';
}

/** Continues a text about a cloud that leaves a Part 107 flight `limitFt` of altitude. */
export function describeCloudRule(limitFt: number, { pilotCategory }: SiteInput['pilot']): string {
  return pilotCategory === 'part107'
    ? `Staying 500 ft below it leaves about ${limitFt} ft.`
    : 'Stay below it and keep the drone in sight.';
}
