import {
  buildDrone,
  buildLog,
  buildProfile,
  buildRun,
} from '@drone-pilot/test/support/builders/record-builders';
import { expect, it } from 'vitest';
import { canLinkRun, createFlightTimer } from './create-flight-timer';

const CURRENT_TIME = new Date('2027-01-06T09:05:00');
const RUN = { ...buildRun({ siteName: 'Bridge', droneModel: 'eBee X' }), id: 'run-1' };

function createEntry(sources, currentTime = CURRENT_TIME) {
  const defaultSources = {
    profile: buildProfile(),
    run: null,
    lastEntry: null,
    drones: [],
    activeCompanyId: null,
  };
  return createFlightTimer({ ...defaultSources, ...sources }, currentTime).entry;
}

it('dates the entry by the first takeoff rather than by the run', () => {
  expect(createEntry({ run: RUN })).toMatchObject({ date: '2027-01-06', startTime: '09:05' });
});

it("gives the start time in the zone of the run's site", () => {
  const run = { ...RUN, briefing: { position: { lat: 39.74, lon: -104.99 } } };
  expect(createEntry({ run }, new Date('2027-01-06T16:05Z')).startTime).toBe('09:05');
});

it('copies the last entry of the same day, apart from its notes, if there is no run', () => {
  const lastEntry = buildLog({ date: '2027-01-06', locationName: 'Quarry', notes: 'Gusty' });
  expect(createEntry({ lastEntry })).toMatchObject({ locationName: 'Quarry', notes: '' });
});

it('takes only the aircraft from an entry of an earlier day', () => {
  const lastEntry = buildLog({
    date: '2027-01-05',
    droneModel: 'Mavic 3',
    lat: 37.5,
    lon: -122.25,
    jobReference: 'JOB-1',
    companyId: 'company-1',
    operationType: 'publicCoa',
    crewSize: 3,
  });
  expect(createEntry({ lastEntry, activeCompanyId: 'company-1' })).toEqual({
    ...createEntry({}),
    droneModel: 'Mavic 3',
  });
});

it.each([
  ['tags a company aircraft from an earlier day', '2027-01-05', 'company-1'],
  ["keeps a company aircraft untagged, as in the day's last entry", '2027-01-06', null],
])('%s', (_title, date, expectedCompanyId) => {
  const entry = createEntry({
    lastEntry: buildLog({ date, droneId: 'drone-1', companyId: null }),
    drones: [{ ...buildDrone(), id: 'drone-1', company: { id: 'company-1' } }],
    activeCompanyId: 'company-1',
  });
  expect(entry.companyId).toBe(expectedCompanyId);
});

it.each([
  ['run', { ...RUN, droneId: 'drone-1' }],
  ['lastEntry', buildLog({ date: '2027-01-06', droneId: 'drone-1' })],
])('does not take a retired drone from %s', (sourceName, source) => {
  const drones = [{ ...buildDrone({ retired: true }), id: 'drone-1' }];
  expect(createEntry({ [sourceName]: source, drones })).toMatchObject({
    droneId: null,
    droneModel: '',
  });
});

it('prefers a new run to the last entry', () => {
  expect(createEntry({ run: RUN, lastEntry: buildLog({ jobReference: 'JOB-1' }) })).toMatchObject({
    checklistRunId: 'run-1',
    locationName: 'Bridge',
    droneModel: 'eBee X',
    jobReference: '',
  });
});

it('continues the job of an entry that has the same run', () => {
  const lastEntry = buildLog({ checklistRunId: 'run-1', jobReference: 'JOB-1' });
  expect(createEntry({ run: RUN, lastEntry })).toMatchObject({
    checklistRunId: 'run-1',
    jobReference: 'JOB-1',
  });
});

it('counts time in the PIC field if the last entry did', () => {
  expect(createEntry({ lastEntry: buildLog({ picMinutes: 30 }) })).toMatchObject({
    picMinutes: '0',
    remotePicMinutes: '',
  });
});

it.each([
  ['go', '2027-01-06T06:00', true],
  ['go', '2027-01-05T18:00', false],
  ['noGo', '2027-01-06T09:00', false],
])('canLinkRun for a %s run completed at %s is %s', (outcome, localTime, expectedResult) => {
  const completedAt = new Date(localTime).toISOString();
  expect(canLinkRun({ outcome, completedAt }, CURRENT_TIME)).toBe(expectedResult);
});
