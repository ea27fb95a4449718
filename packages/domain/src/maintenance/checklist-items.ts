import { firstBy } from 'remeda';
import type { ChecklistRunFields } from '../checklists/checklist-run';
import type { ChecklistItem, ChecklistSection, SectionKey } from '../checklists/checklist-template';
import type { AircraftAlert } from '../fleet/aircraft-alert';

const AIRCRAFT_SECTION_KEYS: SectionKey[] = ['visual', 'controls', 'battery'];
const DOCUMENTS_ITEM_KEY = 'documents';
export const DEFAULT_ITEM_KEY = 'airframe';

type RunAnswers = Pick<ChecklistRunFields, 'sections' | 'answers'>;

export interface FailedItem extends ChecklistItem {
  note: string;
}

/** Lists the items about the aircraft's condition. IMSAFE, which is private, is never among them. */
export function listAircraftItems(sections: ChecklistSection[]): ChecklistItem[] {
  return sections
    .filter((section) => AIRCRAFT_SECTION_KEYS.includes(section.key))
    .flatMap((section) => section.items)
    .filter((item) => item.key !== DOCUMENTS_ITEM_KEY);
}

export function listFailedAircraftItems(run: RunAnswers): FailedItem[] {
  return listAircraftItems(run.sections).flatMap((item) => {
    const answer = run.answers[item.key];
    return answer?.result === 'fail' ? { ...item, note: answer.note } : [];
  });
}

export function isFailedAircraftItem(run: RunAnswers, itemKey: string): boolean {
  return listFailedAircraftItems(run).some(({ key }) => key === itemKey);
}

/** Lists the alerts beside the item `itemKey`. An alert without an item is beside the airframe's. */
export function listItemAlerts(alerts: AircraftAlert[], itemKey: string): AircraftAlert[] {
  return alerts.filter((alert) => (alert.checklistItemKey ?? DEFAULT_ITEM_KEY) === itemKey);
}

/** Returns the first four letters of each word, so that "props" matches "Propellers". */
function listWordStems(text: string): string[] {
  return text.toLowerCase().match(/\b[a-z]{4}/g) ?? [];
}

/** Returns the key of the item whose text has a word of `taskName` nearest to its start. */
export function suggestItemKey(taskName: string, items: ChecklistItem[]): string {
  const taskStems = listWordStems(taskName);
  const matches = items
    .map(({ key, text }) => ({
      key,
      wordIndex: listWordStems(text).findIndex((stem) => taskStems.includes(stem)),
    }))
    .filter(({ wordIndex }) => wordIndex >= 0);
  return firstBy(matches, ({ wordIndex }) => wordIndex)?.key ?? DEFAULT_ITEM_KEY;
}
