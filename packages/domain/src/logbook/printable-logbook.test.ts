import { buildLog, buildProfile } from '@drone-pilot/test/support/builders/record-builders';
import { expect, it } from 'vitest';
import { renderLogbookDocument } from './printable-logbook';

function renderDocument(overrides) {
  return renderLogbookDocument({
    profile: buildProfile(),
    entries: [buildLog()],
    filter: {},
    currentDate: '2027-01-05',
    ...overrides,
  });
}

function renderText(overrides) {
  return renderDocument(overrides).replace(/(<[^>]*>|\s)+/g, ' ');
}

it('names the pilot and the certificate', () => {
  expect(renderText({})).toContain(
    'Logbook of Test pilot Part 107 · Remote pilot certificate 4000001',
  );
});

it('totals real and simulator time separately', () => {
  const entries = [
    buildLog({ totalMinutes: 90, remotePicMinutes: 60 }),
    buildLog({ isSimulator: true }),
  ];
  expect(renderText({ entries })).toContain('Flight hours 1.5 PIC hours 1.0 Simulator hours 0.5');
});

it('lists the oldest entry first', () => {
  const entries = [buildLog({ date: '2026-05-01' }), buildLog({ date: '2026-04-01' })];
  expect(renderText({ entries })).toMatch(/Apr 1, 2026.*May 1, 2026/);
});

it('lists the flights of one day by start time', () => {
  const entries = [
    buildLog({ startTime: '15:00', createdAt: '2026-03-08T01:00:00.000Z' }),
    buildLog({ startTime: '08:30', createdAt: '2026-03-08T02:00:00.000Z' }),
  ];
  expect(renderText({ entries })).toMatch(/08:30.*15:00/);
});

it.each([
  [{ companyTag: { companyId: null, label: 'Personal' } }, 'Personal'],
  [{}, 'Whole logbook'],
  [{ startDate: '2026-01-01', endDate: '2026-12-31' }, 'Jan 1, 2026 to Dec 31, 2026'],
  [{ startDate: '2026-01-01', droneType: 'vtol' }, 'From Jan 1, 2026 · VTOL hybrid'],
  [{ endDate: '2026-12-31', searchText: 'roof' }, 'Through Dec 31, 2026 · “roof”'],
])('states the filter %j', (filter, expectedText) => {
  expect(renderText({ filter })).toContain(`${expectedText} · 1 entry`);
});

it.each([
  'locationName',
  'droneModel',
  'registration',
  'jobReference',
  'authorizationReference',
  'notes',
])('escapes markup in %s', (fieldName) => {
  expect(renderDocument({ entries: [buildLog({ [fieldName]: '<img>' })] })).toContain(
    '&#60;img&#62;',
  );
});
