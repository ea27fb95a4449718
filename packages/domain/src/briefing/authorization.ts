import { z } from 'zod';
import { computeDistanceNm, positionSchema, type Position } from '../values/position';
import { shortTextSchema } from '../values/text';
import { MAX_DRONE_ALTITUDE_FT } from '../airspace/altitude';
import type { Briefing } from './briefing';
import { formatSiteWindow, storedWindowSchema } from './flight-window';

/** Two positions within this distance are one site. It is half the height of a grid cell. */
const SITE_RADIUS_NM = 0.25;

/** An FAA airspace authorization as the pilot entered it. The app cannot verify it. */
export const authorizationSchema = z.object({
  reference: shortTextSchema.min(1, "Enter the authorization's reference."),
  /** Feet AGL. */
  heightFt: z
    .int(`Enter the approved height, from 1 to ${MAX_DRONE_ALTITUDE_FT} ft.`)
    .min(1)
    .max(MAX_DRONE_ALTITUDE_FT),
  window: storedWindowSchema,
  /** The site for which it was entered. */
  position: positionSchema,
});
export type Authorization = z.infer<typeof authorizationSchema>;

export function isSameSite(first: Position, second: Position): boolean {
  return computeDistanceNm(first, second) <= SITE_RADIUS_NM;
}

export function describeAuthorization(authorization: Authorization): string {
  const { reference, heightFt, window, position } = authorization;
  return `${reference}, up to ${heightFt} ft, ${formatSiteWindow(window, position)}. Entered by the pilot.`;
}

/** Returns whether the pilot's authorization covered the site of `briefing`, then or soon after. */
export function isAuthorizationApplied(briefing: Briefing | null): boolean {
  return (briefing?.findings ?? []).some(
    (finding) => finding.isAuthorized === true || finding.isAuthorizationPending === true,
  );
}
