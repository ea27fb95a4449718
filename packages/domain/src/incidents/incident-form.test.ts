import { buildIncident } from '@drone-pilot/test/support/builders/incident-builders';
import { expect, it } from 'vitest';
import { convertIncidentToForm, getFormReportStatus, parseIncidentForm } from './incident-form';

const CURRENT_DATE = '2026-03-10';
const VALUES = convertIncidentToForm(buildIncident({ propertyDamageUsd: 100 }));

it.each([null, 0, 500.5])('round-trips the damage %j', (propertyDamageUsd) => {
  const fields = buildIncident({ propertyDamageUsd });

  expect(parseIncidentForm(convertIncidentToForm(fields), CURRENT_DATE)).toEqual({
    isValid: true,
    fields,
  });
});

it('reads a cost with a dollar sign and a thousands separator', () => {
  expect(
    parseIncidentForm({ ...VALUES, propertyDamageUsd: ' $1,250.50' }, CURRENT_DATE),
  ).toMatchObject({ fields: { propertyDamageUsd: 1250.5 } });
});

it.each([
  ['propertyDamageUsd', ''],
  ['propertyDamageUsd', '1.200'],
  ['propertyDamageUsd', '-5'],
  ['description', ' '],
  ['date', '2026-03-11'],
  ['reportFiledDate', '2026-03-06'],
  ['reportFiledDate', '2026-03-11'],
])('rejects the %s %j', (fieldName, value) => {
  expect(parseIncidentForm({ ...VALUES, [fieldName]: value }, CURRENT_DATE)).toHaveProperty([
    'fieldErrors',
    fieldName,
  ]);
});

it('treats a blank cost as unknown while the pilot types', () => {
  expect(getFormReportStatus({ ...VALUES, propertyDamageUsd: '' }, CURRENT_DATE).state).toBe(
    'mayBeRequired',
  );
});
