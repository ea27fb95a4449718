import { sortBy } from 'remeda';
import { z } from 'zod';
import { droneTypeSchema } from '../fleet/drone';
import type { SyncedRecord } from '../records/record-stamp';
import { timestampSchema } from '../values/time';
import { checklistItemSchema, SECTION_KEYS, type ChecklistTemplate } from './checklist-template';
import { RISK_ACCEPTANCE_ITEM_KEY } from './risk';

/** An item that a pilot adds to one section of one aircraft type's checklist. */
export const customItemFieldsSchema = z.object({
  aircraftType: droneTypeSchema,
  sectionKey: z.enum(SECTION_KEYS),
  text: checklistItemSchema.shape.text.min(1, 'Enter what to check.'),
  createdAt: timestampSchema,
});

export type CustomItemFields = z.infer<typeof customItemFieldsSchema>;
export type CustomItem = SyncedRecord<CustomItemFields>;

export function createCustomItemForm(currentTime: Date): CustomItemFields {
  return {
    aircraftType: 'multirotor',
    sectionKey: 'visual',
    text: '',
    createdAt: currentTime.toISOString(),
  };
}

/** Appends the `customItems` of the template's aircraft type. The risk acceptance item stays last. */
export function addCustomItems(
  template: ChecklistTemplate,
  customItems: CustomItem[],
): ChecklistTemplate {
  const sections = template.sections.map((section) => {
    const addedItems = customItems
      .filter(
        (item) => item.aircraftType === template.aircraftType && item.sectionKey === section.key,
      )
      .map((item) => ({ key: item.id, text: item.text }));
    const items = sortBy(
      [...section.items, ...addedItems],
      (item) => item.key === RISK_ACCEPTANCE_ITEM_KEY,
    );
    return { ...section, items };
  });
  return { ...template, sections };
}
