import type { Authorization } from '@drone-pilot/domain/briefing/authorization';
import { serializeWindow } from '@drone-pilot/domain/briefing/flight-window';
import { JOB_DEFAULTS, type JobFields } from '@drone-pilot/domain/jobs/job';
import { buildWindow, SITE_POSITION } from './briefing-builders';

/** The offsets are from TEST_TIMESTAMP, 10:00 AM at SITE_POSITION. */
export function buildStoredWindow(startOffsetMinutes: number, endOffsetMinutes: number) {
  return serializeWindow(buildWindow(startOffsetMinutes, endOffsetMinutes));
}

export function buildAuthorization(overrides: Partial<Authorization> = {}): Authorization {
  return {
    reference: 'LAANC-1',
    heightFt: 150,
    window: buildStoredWindow(-60, 120),
    position: SITE_POSITION,
    ...overrides,
  };
}

export function buildJob(overrides: Partial<JobFields> = {}): JobFields {
  return {
    ...JOB_DEFAULTS,
    name: 'Roof survey',
    position: SITE_POSITION,
    window: buildStoredWindow(0, 60),
    clientReference: 'PO-77',
    ...overrides,
  };
}
