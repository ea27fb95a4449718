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
