import { formatPosition } from '../values/position';
import { joinDetails } from '../values/text';
import { formatCalendarDate, formatTimeOfDay } from '../values/time';
import type { IncidentFields } from './incident';

function describeDamage(amountUsd: number | null): string {
  if (amountUsd === null) return 'Not known yet';
  if (amountUsd === 0) return 'None';
  const minimumFractionDigits = Number.isInteger(amountUsd) ? 0 : 2;
  return `$${amountUsd.toLocaleString('en-US', { minimumFractionDigits })}`;
}

/** Lists the fields of an incident for its screen and its document. A blank one has the value ''. */
export function listIncidentDetails(incident: IncidentFields): { label: string; value: string }[] {
  const { lat, lon, reportFiledDate } = incident;
  const coordinates = lat !== null && lon !== null && formatPosition({ lat, lon });
  return [
    {
      label: 'When',
      value: joinDetails([
        formatCalendarDate(incident.date),
        incident.time && formatTimeOfDay(incident.time),
      ]),
    },
    { label: 'Where', value: joinDetails([incident.locationName, coordinates]) },
    { label: 'Aircraft', value: joinDetails([incident.droneModel, incident.registration]) },
    { label: 'Description', value: incident.description },
    { label: 'Serious injury', value: incident.hasSeriousInjury ? 'Yes' : 'No' },
    { label: 'Unconscious', value: incident.hasLossOfConsciousness ? 'Yes' : 'No' },
    { label: 'Injuries', value: incident.injuryDetails },
    {
      label: 'Damage cost',
      value: `${describeDamage(incident.propertyDamageUsd)} (drone excluded)`,
    },
    { label: 'Damage', value: incident.damageDetails },
    { label: 'Operation', value: incident.isOutsidePart107 ? 'Not under Part 107' : 'Part 107' },
    { label: 'Report filed', value: reportFiledDate ? formatCalendarDate(reportFiledDate) : '' },
    { label: 'FAA reference', value: incident.reportReference },
  ];
}

/** Returns a line such as "Serious injury: No" for each detail that differs from `incident`. */
export function describeIncidentDifferences(
  version: IncidentFields,
  incident: IncidentFields,
): string[] {
  const currentDetails = listIncidentDetails(incident);
  return listIncidentDetails(version)
    .filter(({ value }, index) => value !== currentDetails[index]?.value)
    .map(({ label, value }) => `${label}: ${value || 'none'}`);
}
