import { z } from 'zod';
import { aircraftReferenceSchema } from '../fleet/aircraft-reference';
import { idSchema } from '../values/id';
import { createTextSchema, MAX_NOTES_LENGTH, shortTextSchema } from '../values/text';
import { calendarDateSchema, timestampSchema } from '../values/time';

const idListSchema = z.array(idSchema).max(500);

/** Work that was done on one aircraft. */
export const serviceEntryFieldsSchema = aircraftReferenceSchema.extend({
  date: calendarDateSchema,
  work: createTextSchema(MAX_NOTES_LENGTH).min(1, 'Enter the work that was done.'),
  parts: createTextSchema(MAX_NOTES_LENGTH),
  performedBy: shortTextSchema,
  /** The tasks whose next interval starts with this entry. */
  taskIds: idListSchema,
  /** The defects that this entry clears. */
  defectIds: idListSchema,
  createdAt: timestampSchema,
});

export type ServiceEntryFields = z.infer<typeof serviceEntryFieldsSchema>;
export type ServiceEntry = ServiceEntryFields & { id: string };
