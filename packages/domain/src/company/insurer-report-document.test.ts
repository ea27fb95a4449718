import {
  buildDefect,
  buildServiceEntry,
} from '@drone-pilot/test/support/builders/maintenance-builders';
import { buildChange, buildDrone } from '@drone-pilot/test/support/builders/record-builders';
import { expect, it } from 'vitest';
import type { InsurerReport } from './insurer-report';
import { renderInsurerReport } from './insurer-report-document';

const USAGE = { totalMinutes: 90, flightCount: 1000 };
const REPORT: InsurerReport = {
  companyName: 'Ridge <b>Survey',
  currentDate: '2027-01-05',
  startDate: '2026-04-05',
  endDate: '2026-12-31',
  planLapseDate: null,
  pilotRows: [{ label: 'Test pilot', ...USAGE, checklistFlightCount: 999 }],
  aircraftRows: [],
  operationTypeRows: [],
  currency: {
    minimum: { minimumFlightCount: null, minimumHours: 2 },
    currentDate: '2027-01-05',
    endDate: '2027-01-05',
    pilots: [
      {
        id: 'pilot',
        name: 'Test pilot',
        certificateNumber: null,
        sharesTrainingDate: false,
        trainingExpiryDate: null,
        lastFlightDate: null,
        recentUsage: USAGE,
      },
    ],
  },
  aircraft: [
    {
      drone: { ...buildChange(), ...buildDrone() },
      tasks: [],
      defects: [{ ...buildDefect(), id: 'defect' }],
      serviceEntries: [
        { ...buildServiceEntry({ date: '2026-04-04', work: 'Earlier work' }), id: 'earlier' },
        { ...buildServiceEntry({ date: '2026-04-05', work: 'Work in the period' }), id: 'later' },
      ],
      loggedUsage: USAGE,
      lastFlightDate: null,
    },
  ],
};

it.each([
  'Apr 5, 2026 to Dec 31, 2026',
  '<b>1.5</b> Flight hours',
  '<b>99%</b> Flights with a checklist',
  'not shared',
  'Below minimum',
  'Grounded: Cracked arm',
  'Work in the period',
])('contains %s', (expectedText) => {
  expect(renderInsurerReport(REPORT)).toContain(expectedText);
});

it('omits maintenance outside the period', () => {
  expect(renderInsurerReport(REPORT)).not.toContain('Earlier work');
});

it('escapes the company name', () => {
  expect(renderInsurerReport(REPORT)).not.toContain('<b>Survey');
});

it('states a plan lapse', () => {
  expect(renderInsurerReport({ ...REPORT, planLapseDate: '2026-11-01' })).toContain(
    'flights after Nov 1, 2026',
  );
});
