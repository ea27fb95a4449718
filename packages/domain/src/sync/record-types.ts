import { z } from 'zod';
import { checklistRunFieldsSchema, type ChecklistRunFields } from '../checklists/checklist-run';
import { customItemFieldsSchema, type CustomItemFields } from '../checklists/custom-item';
import { droneFieldsSchema, type DroneFields } from '../fleet/drone';
import { flightLogFieldsSchema, type FlightLogFields } from '../logbook/flight-log';
import { profileFieldsSchema, type ProfileFields } from '../profile/profile';

/** In push order: the small tables come before the logbook. */
export const RECORD_TYPES = ['profile', 'drone', 'customItem', 'run', 'log'] as const;
export type RecordType = (typeof RECORD_TYPES)[number];

export interface FieldsByRecordType {
  profile: ProfileFields;
  drone: DroneFields;
  customItem: CustomItemFields;
  run: ChecklistRunFields;
  log: FlightLogFields;
}

export const FIELD_SCHEMAS: { [Type in RecordType]: z.ZodType<FieldsByRecordType[Type]> } = {
  profile: profileFieldsSchema,
  drone: droneFieldsSchema,
  customItem: customItemFieldsSchema,
  run: checklistRunFieldsSchema,
  // Compiled, because an import or a push validates thousands of entries.
  log: z.compile(flightLogFieldsSchema),
};
