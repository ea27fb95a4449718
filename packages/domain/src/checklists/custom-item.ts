import { z } from 'zod';
import { droneTypeSchema } from '../fleet/drone';
import type { SyncedRecord } from '../sync/record-stamp';
import { timestampSchema } from '../values/time';
import { checklistItemSchema, SECTION_KEYS } from './checklist-template';

/** An item that a pilot adds to one section of one aircraft type's checklist. */
export const customItemFieldsSchema = z.object({
  aircraftType: droneTypeSchema,
  sectionKey: z.enum(SECTION_KEYS),
  text: checklistItemSchema.shape.text.min(1, 'Enter what to check.'),
  createdAt: timestampSchema,
});

export type CustomItemFields = z.infer<typeof customItemFieldsSchema>;
export type CustomItem = SyncedRecord<CustomItemFields>;
