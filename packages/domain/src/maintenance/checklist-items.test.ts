import { expect, it } from 'vitest';
import { getBuiltInTemplate } from '../checklists/built-in-templates';
import { listAircraftItems, suggestItemKey } from './checklist-items';

it.each([
  ['Replace props', 'propellers'],
  ['Clean motors', 'motors'],
  ['Update firmware', 'navigation'],
  ['Battery storage charge', 'battery-condition'],
  ['Annual inspection', 'airframe'],
])('suggests for the task %j the item %s', (taskName, expectedKey) => {
  const items = listAircraftItems(getBuiltInTemplate('multirotor').sections);
  expect(suggestItemKey(taskName, items)).toBe(expectedKey);
});
