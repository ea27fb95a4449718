import { z } from 'zod';
import { itemKeySchema } from '../checklists/checklist-template';
import { aircraftReferenceSchema } from '../fleet/aircraft-reference';
import { idSchema } from '../values/id';
import { shortTextSchema } from '../values/text';
import { calendarDateSchema, timestampSchema } from '../values/time';

/** A fault of one aircraft. It is open for as long as no service entry names it. */
export const defectFieldsSchema = aircraftReferenceSchema.extend({
  date: calendarDateSchema,
  description: shortTextSchema.min(1, "Enter what's wrong."),
  /** The aircraft is grounded while the defect is open. */
  isGrounding: z.boolean(),
  /** The run and the failed item in which the defect was found. */
  checklistRunId: idSchema.nullable(),
  checklistItemKey: itemKeySchema.nullable(),
  createdAt: timestampSchema,
});

export type DefectFields = z.infer<typeof defectFieldsSchema>;
export type Defect = DefectFields & { id: string };
