import { z } from 'zod';
import type { SyncedRecord } from '../records/record-stamp';
import { shortTextSchema } from '../values/text';
import { calendarDateSchema } from '../values/time';
import { WIND_UNITS, type WindUnit } from '../values/wind-speed';

/** An account has one profile, so every device writes it under the same record ID. */
export const PROFILE_ID = '00000000-0000-0000-0000-000000000000';

export const PILOT_CATEGORIES = ['part107', 'recreational'] as const;
type PilotCategory = (typeof PILOT_CATEGORIES)[number];

export const PILOT_CATEGORY_LABELS: Record<PilotCategory, string> = {
  part107: 'Part 107',
  recreational: 'Recreational',
};

export const profileFieldsSchema = z.object({
  displayName: shortTextSchema.min(1, 'Enter your name.'),
  certificateNumber: shortTextSchema.nullable(),
  pilotCategory: z.enum(PILOT_CATEGORIES, 'Choose a pilot category.'),
  /** Date of the last knowledge test or recurrent training (14 CFR 107.65). */
  trainingDate: calendarDateSchema.nullable().default(null),
  /** Null until the pilot chooses one. Read it with `getWindUnit`. */
  windUnit: z.enum(WIND_UNITS).nullable().default(null),
});

export type ProfileFields = z.infer<typeof profileFieldsSchema>;
export type Profile = SyncedRecord<ProfileFields>;

export function getWindUnit(profile: Pick<ProfileFields, 'pilotCategory' | 'windUnit'>): WindUnit {
  return profile.windUnit ?? (profile.pilotCategory === 'recreational' ? 'mph' : 'kt');
}
