import {
  buildDefect,
  buildServiceEntry,
  buildTask,
} from '@drone-pilot/test/support/builders/maintenance-builders';
import { describe, expect, it } from 'vitest';
import { describeAlert, isGrounded } from '../fleet/aircraft-alert';
import { computeAircraftStatus } from './aircraft-status';

function buildTaskWithUsage(overrides = {}, usage = {}) {
  return {
    ...buildTask(overrides),
    id: 'task',
    usage: { totalMinutes: 0, flightCount: 0, ...usage },
  };
}

function listAlerts(records, currentDate = '2026-05-01') {
  return computeAircraftStatus(
    { tasks: [], defects: [], serviceEntries: [], ...records },
    currentDate,
  ).alerts;
}

describe('a task', () => {
  it.each([
    [539, []],
    [540, ['Due soon: Replace propellers (1.0 h left)']],
    [599, ['Due soon: Replace propellers (1 min left)']],
    [600, ['Due: Replace propellers (limit reached)']],
    [690, ['Overdue: Replace propellers (1.5 h over)']],
  ])('of 10 hours after %i minutes gives %j', (totalMinutes, expectedTexts) => {
    const tasks = [buildTaskWithUsage({}, { totalMinutes })];
    expect(listAlerts({ tasks }).map(describeAlert)).toEqual(expectedTexts);
  });

  it.each([
    ['2026-02-25', undefined],
    ['2026-02-27', 'dueSoon'],
    ['2026-02-28', 'due'],
    ['2026-03-01', 'overdue'],
  ])('of one month from January 31 has on %s the level %s', (currentDate, expectedLevel) => {
    const tasks = [buildTaskWithUsage({ intervalMonths: 1, startDate: '2026-01-31' })];
    expect(listAlerts({ tasks }, currentDate)[0]?.level).toBe(expectedLevel);
  });

  it('is due by whichever interval ends first', () => {
    const intervals = { intervalFlights: 20, intervalMonths: 12 };
    const tasks = [buildTaskWithUsage(intervals, { totalMinutes: 590, flightCount: 22 })];
    expect(listAlerts({ tasks })).toMatchObject([{ text: 'Replace propellers (2 flights over)' }]);
  });

  it('restarts at the service entry with the latest date', () => {
    const serviceEntries = ['2026-04-20', '2026-02-01'].map((date) =>
      buildServiceEntry({ date, taskIds: ['task'] }),
    );
    const tasks = [buildTaskWithUsage({ intervalMonths: 1 })];
    expect(listAlerts({ tasks, serviceEntries })).toEqual([]);
  });

  it('ignores a service entry that does not name it', () => {
    const tasks = [buildTaskWithUsage({ intervalMonths: 1 })];
    expect(listAlerts({ tasks, serviceEntries: [buildServiceEntry()] })).toHaveLength(1);
  });
});

describe('an aircraft', () => {
  const defects = ['first', 'second'].map((id) => ({ ...buildDefect(), id }));

  it.each([
    [[], true],
    [['first'], true],
    [['first', 'second'], false],
  ])('with two defects of which %j are cleared is grounded: %s', (defectIds, expectedResult) => {
    const serviceEntries = [buildServiceEntry({ defectIds })];
    expect(isGrounded(listAlerts({ defects, serviceEntries }))).toBe(expectedResult);
  });

  it('lists its most severe alert first', () => {
    const alerts = listAlerts({
      defects: [buildDefect({ isGrounding: false }), buildDefect()],
      tasks: [buildTaskWithUsage({}, { totalMinutes: 700 })],
    });
    expect(alerts.map(({ level }) => level)).toEqual(['grounded', 'overdue', 'defect']);
  });
});
