import { z } from 'zod';
import type { ChecklistRun } from '../checklists/checklist-run';
import { customItemFieldsSchema } from '../checklists/custom-item';
import { getAircraftReference } from '../fleet/aircraft-reference';
import { droneFieldsSchema } from '../fleet/drone';
import { buildAircraftReport, type AircraftReport } from '../maintenance/aircraft-report';
import { listClearableDefects } from '../maintenance/aircraft-status';
import { defectFieldsSchema } from '../maintenance/defect';
import { listFailedChecks } from '../maintenance/failed-checks';
import { maintenanceTaskFieldsSchema } from '../maintenance/maintenance-task';
import { serviceEntryFieldsSchema } from '../maintenance/service-entry';
import { findIntervalStart } from '../maintenance/task-status';
import { idSchema } from '../values/id';
import { calendarDateSchema, formatAge, formatCalendarDate, timestampSchema } from '../values/time';
import { companySchema } from './company';
import { sharedRunSchema } from './company-run';

const STAMP_SHAPE = { id: idSchema, updatedAt: timestampSchema, changeId: idSchema };

export const flightUsageSchema = z.object({ totalMinutes: z.int(), flightCount: z.int() });

/** Every usage sums the real flights in the company log, of all pilots. */
export const companyAircraftSchema = z.object({
  drone: droneFieldsSchema.extend(STAMP_SHAPE),
  tasks: z.array(
    z.object({ ...maintenanceTaskFieldsSchema.shape, id: idSchema, usage: flightUsageSchema }),
  ),
  defects: z.array(defectFieldsSchema.extend({ id: idSchema })),
  serviceEntries: z.array(serviceEntryFieldsSchema.extend({ id: idSchema })),
  loggedUsage: flightUsageSchema,
  lastFlightDate: calendarDateSchema.nullable(),
});
export type CompanyAircraft = z.infer<typeof companyAircraftSchema>;

/** What the owner reads of one aircraft. */
export const aircraftDetailsSchema = companyAircraftSchema.extend({
  /** The latest page of its No-go company runs. */
  noGoRuns: z.array(sharedRunSchema.extend({ pilotId: idSchema })),
});
export type AircraftDetails = z.infer<typeof aircraftDetailsSchema>;

/** What every member reads. Devices store it, so a new property needs a default. */
export const companyFleetSchema = z.object({
  company: companySchema,
  /** Later flights are in no usage until the plan is active again. */
  planLapseDate: calendarDateSchema.nullable(),
  /** By nickname. See `omitPastHistory`. */
  aircraft: z.array(companyAircraftSchema),
  checklistItems: z.array(customItemFieldsSchema.extend(STAMP_SHAPE)),
});
export type CompanyFleet = z.infer<typeof companyFleetSchema>;

/** The read-only copy on a member's device. `receivedAt` is from that device's clock. */
export const companyCopySchema = companyFleetSchema.extend({ receivedAt: timestampSchema });
export type CompanyCopy = z.infer<typeof companyCopySchema>;

/** Keeps the open defects and each task's last service entry, which give the same status. */
export function omitPastHistory(aircraft: CompanyAircraft): CompanyAircraft {
  const { tasks, serviceEntries } = aircraft;
  const startTimestamps = tasks.map((task) => findIntervalStart(task, serviceEntries)?.createdAt);
  return {
    ...aircraft,
    defects: listClearableDefects(aircraft, null),
    serviceEntries: serviceEntries.filter(({ createdAt }) => startTimestamps.includes(createdAt)),
  };
}

export function findCompanyAircraft(
  fleet: CompanyFleet | null | undefined,
  droneId: string | null | undefined,
): CompanyAircraft | undefined {
  return fleet?.aircraft.find(({ drone }) => drone.id === droneId);
}

export function describePlanLapse(planLapseDate: string): string {
  return `The company's plan has lapsed, so flights after ${formatCalendarDate(planLapseDate)} aren't counted.`;
}

export function describeCopyAge(
  { receivedAt, planLapseDate }: CompanyCopy,
  currentTime: Date,
): string {
  const ageText = `Company data updated ${formatAge(receivedAt, currentTime)}.`;
  return planLapseDate ? `${ageText} ${describePlanLapse(planLapseDate)}` : ageText;
}

export function buildCompanyAircraftReport(
  aircraft: CompanyAircraft,
  currentDate: string,
  noGoRuns: ChecklistRun[] = [],
): AircraftReport {
  const reference = getAircraftReference(aircraft.drone);
  return buildAircraftReport(
    { ...aircraft, reference, failedChecks: noGoRuns.flatMap(listFailedChecks) },
    currentDate,
  );
}
