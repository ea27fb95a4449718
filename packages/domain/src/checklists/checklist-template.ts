import { z } from 'zod';
import { droneTypeSchema } from '../fleet/drone';
import { createTextSchema, shortTextSchema } from '../values/text';

export const SECTION_KEYS = [
  'visual',
  'controls',
  'battery',
  'environment',
  'crew',
  'risk',
  'imsafe',
] as const;
export type SectionKey = (typeof SECTION_KEYS)[number];

export const SECTION_TITLES: Record<SectionKey, string> = {
  visual: 'Visual inspection',
  controls: 'Controls',
  battery: 'Battery',
  environment: 'Environment',
  crew: 'Crew briefing',
  risk: 'Risk assessment',
  imsafe: 'IMSAFE',
};

export const itemKeySchema = z.string().regex(/^[a-z0-9-]{1,64}$/);

export const checklistItemSchema = z.object({
  key: itemKeySchema,
  text: createTextSchema(300),
  /** The section or part of 14 CFR behind the item. */
  regulation: shortTextSchema.optional(),
});
export type ChecklistItem = z.infer<typeof checklistItemSchema>;

const checklistSectionSchema = z.object({
  key: z.enum(SECTION_KEYS),
  title: shortTextSchema,
  items: z.array(checklistItemSchema).max(500),
});
export type ChecklistSection = z.infer<typeof checklistSectionSchema>;

export const checklistTemplateSchema = z.object({
  id: shortTextSchema,
  aircraftType: droneTypeSchema,
  version: z.int().min(1),
  sections: z.array(checklistSectionSchema).max(SECTION_KEYS.length),
});
export type ChecklistTemplate = z.infer<typeof checklistTemplateSchema>;
