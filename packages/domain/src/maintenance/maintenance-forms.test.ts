import {
  buildDefect,
  buildServiceEntry,
  buildTask,
} from '@drone-pilot/test/support/builders/maintenance-builders';
import { TEST_TIMESTAMP } from '@drone-pilot/test/support/test-clock';
import { expect, it } from 'vitest';
import {
  convertTaskToForm,
  parseDefectForm,
  parseServiceEntryForm,
  parseTaskForm,
} from './maintenance-forms';

const CURRENT_TIME = new Date(TEST_TIMESTAMP);

it.each([
  ['name', ' '],
  ['intervalHours', ''],
  ['intervalFlights', '0'],
  ['intervalMonths', '1.5'],
  ['startDate', '2027-02-01'],
])('rejects a task with %s of %j', (fieldName, text) => {
  const values = { ...convertTaskToForm(buildTask()), [fieldName]: text };
  expect(parseTaskForm(values, CURRENT_TIME)).toHaveProperty(['fieldErrors', fieldName]);
});

it.each([
  ['work', ''],
  ['date', '2027-02-01'],
])('rejects a service entry with %s of %j', (fieldName, text) => {
  const values = buildServiceEntry({ [fieldName]: text });
  expect(parseServiceEntryForm(values, CURRENT_TIME)).toHaveProperty(['fieldErrors', fieldName]);
});

it.each([
  ['description', ''],
  ['date', '2027-02-01'],
])('rejects a defect with %s of %j', (fieldName, text) => {
  const values = buildDefect({ [fieldName]: text });
  expect(parseDefectForm(values, CURRENT_TIME)).toHaveProperty(['fieldErrors', fieldName]);
});
