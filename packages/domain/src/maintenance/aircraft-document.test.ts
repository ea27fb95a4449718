import {
  buildServiceEntry,
  buildTask,
} from '@drone-pilot/test/support/builders/maintenance-builders';
import { buildDrone } from '@drone-pilot/test/support/builders/record-builders';
import { expect, it } from 'vitest';
import { getAircraftReference } from '../fleet/aircraft-reference';
import { renderAircraftDocument } from './aircraft-document';
import { buildAircraftReport } from './aircraft-report';

const drone = buildDrone({ priorMinutes: 600, registrationExpiryDate: '2028-05-01' });
const usage = { totalMinutes: 690, flightCount: 20 };
const report = buildAircraftReport(
  {
    reference: getAircraftReference(drone),
    drone,
    loggedUsage: usage,
    lastFlightDate: '2026-12-30',
    tasks: [{ ...buildTask(), usage }],
    defects: [],
    serviceEntries: [buildServiceEntry({ work: '<b>Arm</b>', parts: 'Left arm' })],
    failedChecks: [],
  },
  '2027-01-05',
);

it.each(['21.5', 'Dec 30, 2026', 'May 1, 2028', '1.5 h over', 'Parts: Left arm'])(
  'contains %j',
  (expectedText) => {
    expect(renderAircraftDocument(report, 'kt')).toContain(expectedText);
  },
);

it("escapes the pilot's text", () => {
  expect(renderAircraftDocument(report, 'kt')).toContain('&#60;b&#62;Arm');
});

it("says that a deleted drone's totals omit its prior usage", () => {
  expect(renderAircraftDocument({ ...report, drone: null }, 'kt')).toContain('logged flights only');
});
