import { selectDifferences } from '../records/field-differences';
import { formatCount } from '../values/text';
import { formatCalendarDate } from '../values/time';
import type { DefectFields } from './defect';
import type { ServiceEntryFields } from './service-entry';

export function describeServiceDifferences(
  version: ServiceEntryFields,
  entry: ServiceEntryFields,
): string[] {
  return selectDifferences(version, entry, {
    date: `Date: ${formatCalendarDate(version.date)}`,
    work: `Work done: ${version.work}`,
    parts: `Parts: ${version.parts || 'none'}`,
    performedBy: `Done by: ${version.performedBy || 'not recorded'}`,
    taskIds: `Completed ${formatCount(version.taskIds.length, 'task')}`,
    defectIds: `Cleared ${formatCount(version.defectIds.length, 'defect')}`,
  });
}

export function describeDefectDifferences(version: DefectFields, defect: DefectFields): string[] {
  return selectDifferences(version, defect, {
    date: `Date: ${formatCalendarDate(version.date)}`,
    description: `What's wrong: ${version.description}`,
    isGrounding: `Grounds the drone: ${version.isGrounding ? 'yes' : 'no'}`,
  });
}
