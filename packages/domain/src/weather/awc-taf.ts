import { pick } from 'remeda';
import { z } from 'zod';
import {
  awcConditionsSchema,
  deriveConditions,
  epochSecondsSchema,
  readCloudLayers,
  readVisibilitySm,
  readWind,
} from './awc-conditions';
import type { Conditions } from './conditions';
import type { Taf, TafPeriod } from './taf';

const awcGroupSchema = awcConditionsSchema.extend({
  timeFrom: epochSecondsSchema,
  timeTo: epochSecondsSchema,
  /** The end of a BECMG group's transition. */
  timeBec: epochSecondsSchema.nullish(),
  fcstChange: z.string().nullish(),
});
type AwcGroup = z.infer<typeof awcGroupSchema>;

const awcTafSchema = z.object({
  icaoId: z.string(),
  rawTAF: z.string(),
  issueTime: z.string().pipe(z.coerce.date()),
  fcsts: z.array(awcGroupSchema),
});

function readGroupConditions(group: AwcGroup, inherited: Conditions | null): Conditions {
  const wind = readWind(group);
  const isWindInherited = inherited !== null && wind.windKt === null;
  return deriveConditions({
    ...(isWindInherited ? pick(inherited, ['windDirection', 'windKt', 'gustKt']) : wind),
    visibilitySm: readVisibilitySm(group) ?? inherited?.visibilitySm ?? null,
    // In a TAF, `vertVis` is in feet.
    cloudLayers: readCloudLayers(group, group.vertVis ?? null) ?? inherited?.cloudLayers ?? null,
    weatherCodes: group.wxString ?? inherited?.weatherCodes ?? null,
  });
}

/** Parses one element of the Aviation Weather Center's TAF JSON. Throws if it is malformed. */
export function parseAwcTaf(report: unknown): Taf {
  const { icaoId, rawTAF, issueTime, fcsts } = awcTafSchema.parse(report);
  const periods: TafPeriod[] = [];
  let prevailingPeriod: TafPeriod | null = null;
  for (const group of fcsts) {
    // An FM group replaces all conditions. BECMG, TEMPO and PROB state only what changes.
    const change = group.fcstChange ?? 'FM';
    const period: TafPeriod = {
      startsAt: group.timeFrom,
      endsAt: group.timeTo,
      isTemporary: change !== 'FM' && change !== 'BECMG',
      ...readGroupConditions(group, change === 'FM' ? null : prevailingPeriod),
    };
    // The previous conditions can last until the transition ends.
    if (prevailingPeriod && group.timeBec) prevailingPeriod.endsAt = group.timeBec;
    if (!period.isTemporary) prevailingPeriod = period;
    periods.push(period);
  }
  return { stationId: icaoId, raw: rawTAF, issuedAt: issueTime.toISOString(), periods };
}
