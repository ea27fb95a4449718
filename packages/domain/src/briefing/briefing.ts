import { z } from 'zod';
import { positionSchema } from '../values/position';
import { createTextSchema, joinDetails } from '../values/text';
import { formatAge, timestampSchema } from '../values/time';
import { storedWindowSchema } from './flight-window';

/** Most severe first. */
export const FINDING_LEVELS = [
  'restricted',
  'actionNeeded',
  'caution',
  'unknown',
  'nothingFound',
] as const;
export type FindingLevel = (typeof FINDING_LEVELS)[number];

const FINDING_LEVEL_LABELS: Record<FindingLevel, string> = {
  restricted: 'Restricted',
  actionNeeded: 'Action needed',
  caution: 'Caution',
  unknown: 'Unknown',
  nothingFound: 'Nothing found',
};

/** The first that applies is the status of a site. */
export const AIRSPACE_STATUSES = [
  'restricted',
  'authorizationRequired',
  'unknown',
  'authorized',
  'caution',
  'nothingFound',
] as const;
export type AirspaceStatus = (typeof AIRSPACE_STATUSES)[number];

export const UNCHECKED_TOPICS_TEXT =
  'Not checked: state, local and other land rules, people, obstacles, and airspace outside the US. This briefing is not an authorization.';

const findingTextSchema = createTextSchema(5000);

const findingSchema = z.object({
  topic: z.enum(['airspace', 'weather', 'visibility', 'daylight', 'documents']),
  level: z.enum(FINDING_LEVELS),
  title: findingTextSchema,
  detail: findingTextSchema,
  /** The regulation behind the rule, such as "14 CFR 107.41". */
  regulation: findingTextSchema,
  /** When the data was observed or read from its source. Null if there is none or it cannot age. */
  dataTimestamp: timestampSchema.nullable(),
  /** Feet AGL, if the finding limits the altitude at the site. */
  altitudeLimitFt: z.number().optional(),
  link: z.enum(['laancProviders', 'tfrList', 'notams']).optional(),
  /** The TFR whose text the finding links to. It takes precedence over `link`. */
  tfrId: findingTextSchema.optional(),
  /** The NOTAM that the finding links to. */
  notam: z.object({ id: findingTextSchema, name: findingTextSchema }).optional(),
  externalLink: z.object({ label: findingTextSchema, url: findingTextSchema }).optional(),
  /** The site's headline if this finding ranks first. By default, that is built from `title`. */
  headline: findingTextSchema.optional(),
  /** With level `nothingFound`: something is there, such as a FRIA, but it restricts nothing. */
  isInformational: z.boolean().optional(),
  /** The pilot's own authorization covers this controlled airspace. */
  isAuthorized: z.boolean().optional(),
  /** The pilot's own authorization is for this controlled airspace, and its window opens soon. */
  isAuthorizationPending: z.boolean().optional(),
});
export type Finding = z.infer<typeof findingSchema>;

/** Returns whether `finding` only records that a check had no result. */
export function isEmptyFinding({ level, isInformational }: Finding): boolean {
  return level === 'nothingFound' && !isInformational;
}

export function getFindingLabel({ topic, level, isInformational, isAuthorized }: Finding): string {
  if (isAuthorized) return 'Authorized';
  if (isInformational) return 'Information';
  // Fair weather and a valid document are good news. An empty airspace check is only an absence.
  return level === 'nothingFound' && topic !== 'airspace' ? 'OK' : FINDING_LEVEL_LABELS[level];
}

const siteStatusSchema = z.object({
  airspaceStatus: z.enum(AIRSPACE_STATUSES),
  headline: findingTextSchema,
});
export type SiteStatus = z.infer<typeof siteStatusSchema>;

/**
 * A completed run stores its briefing and syncs it to older apps, which reject an unknown enum
 * value. Extend this schema only with optional fields.
 */
export const briefingSchema = z.object({
  createdAt: timestampSchema,
  position: positionSchema,
  /** Set if `position` is that of a station or place that the pilot chose, not of the device. */
  manualSiteName: findingTextSchema.optional(),
  /** The time that was briefed. Without it, that is `createdAt`. */
  window: storedWindowSchema.optional(),
  /** Read it with `getSiteStatus`. */
  siteStatus: siteStatusSchema.optional(),
  /** Most severe first. */
  findings: z.array(findingSchema).max(500),
  /** The lowest limit among the findings and the 400 ft of 14 CFR 107.51. */
  altitudeLimit: z.object({
    limitFt: z.number(),
    reason: findingTextSchema,
    /** True if unknown airspace, terrain or weather could set a lower limit. */
    isUncertain: z.boolean(),
  }),
  hasSampleData: z.boolean(),
});
export type Briefing = z.infer<typeof briefingSchema>;

export function describeAltitudeLimit({ reason, isUncertain }: Briefing['altitudeLimit']): string {
  return `Set by: ${reason}.${isUncertain ? ' Some data is missing or old, so the real limit may be lower.' : ''}`;
}

/** Returns null unless `briefing` is for a manually chosen site. */
export function describeManualSite({ manualSiteName }: Briefing): string | null {
  if (!manualSiteName) return null;
  return `For ${manualSiteName}, chosen manually. The airspace at the takeoff point may differ.`;
}

/** Formats the regulation of `finding` and the age that its data had when `briefing` was made. */
export function describeFindingBasis(
  { regulation, dataTimestamp }: Finding,
  briefing: Pick<Briefing, 'createdAt'>,
): string {
  const age = dataTimestamp && formatAge(dataTimestamp, new Date(briefing.createdAt));
  return joinDetails([regulation, age && `data ${age}`]);
}
