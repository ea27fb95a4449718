import { pick } from 'remeda';
import type { FlightLog } from '../logbook/flight-log';
import { parseFormFields, type FieldErrors, type FormResult } from '../values/form';
import { calendarDateSchema, FUTURE_DATE_MESSAGE, getLocalDate } from '../values/time';
import { incidentFieldsSchema, type IncidentFields } from './incident';
import { getReportStatus, type ReportStatus } from './safety-report';

export const DAMAGE_ANSWERS = ['none', 'known', 'unknown'] as const;
type DamageAnswer = (typeof DAMAGE_ANSWERS)[number];

export const DAMAGE_ANSWER_LABELS: Record<DamageAnswer, string> = {
  none: 'None',
  known: 'I know the cost',
  unknown: 'Not known yet',
};

const DOLLARS_PATTERN = /^\$?\s*((?:\d+|\d{1,3}(?:,\d{3})+)(?:\.\d{1,2})?)$/;

export interface IncidentFormValues extends Omit<IncidentFields, 'propertyDamageUsd'> {
  damageAnswer: DamageAnswer;
  /** As the pilot typed it. It applies only if `damageAnswer` is 'known'. */
  propertyDamageUsd: string;
}

/** `entry` is the flight that the incident is recorded from, or null. */
export function createIncidentForm(entry: FlightLog | null, currentTime: Date): IncidentFormValues {
  return {
    date: getLocalDate(currentTime),
    time: null,
    locationName: '',
    lat: null,
    lon: null,
    logId: entry?.id ?? null,
    droneId: null,
    droneModel: '',
    registration: '',
    description: '',
    hasSeriousInjury: false,
    hasLossOfConsciousness: false,
    injuryDetails: '',
    damageAnswer: 'unknown',
    propertyDamageUsd: '',
    damageDetails: '',
    isOutsidePart107: false,
    reportFiledDate: null,
    reportReference: '',
    createdAt: currentTime.toISOString(),
    ...(entry &&
      pick(entry, ['date', 'locationName', 'lat', 'lon', 'droneId', 'droneModel', 'registration'])),
  };
}

export function convertIncidentToForm(incident: IncidentFields): IncidentFormValues {
  const { propertyDamageUsd } = incident;
  if (propertyDamageUsd) {
    return { ...incident, damageAnswer: 'known', propertyDamageUsd: String(propertyDamageUsd) };
  }
  const damageAnswer = propertyDamageUsd === null ? 'unknown' : 'none';
  return { ...incident, damageAnswer, propertyDamageUsd: '' };
}

/** Returns null for unknown damage, and NaN, which the schema rejects, for text that is no amount. */
function parseDamageUsd(values: IncidentFormValues): number | null {
  if (values.damageAnswer === 'unknown') return null;
  if (values.damageAnswer === 'none') return 0;
  return Number(DOLLARS_PATTERN.exec(values.propertyDamageUsd.trim())?.[1]?.replaceAll(',', ''));
}

/** `currentDate` is today's date in the device's time zone. */
export function parseIncidentForm(
  values: IncidentFormValues,
  currentDate: string,
): FormResult<IncidentFields> {
  const { date, reportFiledDate } = values;
  const formErrors: FieldErrors = {};
  if (date > currentDate) formErrors.date = FUTURE_DATE_MESSAGE;
  if (reportFiledDate && reportFiledDate > currentDate) {
    formErrors.reportFiledDate = FUTURE_DATE_MESSAGE;
  }
  if (reportFiledDate && reportFiledDate < date) {
    formErrors.reportFiledDate = "The report can't be dated before the incident.";
  }
  const input = { ...values, propertyDamageUsd: parseDamageUsd(values) };
  return parseFormFields(incidentFieldsSchema, input, formErrors);
}

/** Returns the status of the answers so far. A cost that is not yet valid counts as unknown. */
export function getFormReportStatus(values: IncidentFormValues, currentDate: string): ReportStatus {
  const damageUsd = parseDamageUsd(values);
  const answers = {
    ...values,
    date: calendarDateSchema.safeParse(values.date).data ?? currentDate,
    propertyDamageUsd: Number.isNaN(damageUsd) ? null : damageUsd,
  };
  return getReportStatus(answers, currentDate);
}
