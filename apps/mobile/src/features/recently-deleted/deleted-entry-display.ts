import { joinDetails } from '@drone-pilot/domain/values/text';
import { formatCalendarDate } from '@drone-pilot/domain/values/time';
import type { DeletedEntry } from '@drone-pilot/local-store/records/earlier-version-repository';
import type { Href } from 'expo-router';

/** The record types that keep earlier versions. */
export const RESTORABLE_TYPES = ['log', 'serviceEntry', 'defect', 'incident'] as const;
export type RestorableEntry = DeletedEntry<(typeof RESTORABLE_TYPES)[number]>;

interface DeletedEntryDisplay {
  title: string;
  subtitle?: string;
  restoredMessage: string;
  href: Href;
}

export function getDeletedEntryDisplay(entry: RestorableEntry): DeletedEntryDisplay {
  const params = { id: entry.id };
  const dateText = formatCalendarDate(entry.fields.date);
  switch (entry.recordType) {
    case 'log':
      return {
        title: joinDetails([entry.fields.locationName, dateText]),
        restoredMessage: 'The entry is back in your logbook.',
        href: { pathname: '/log-entry', params },
      };
    case 'serviceEntry':
      return {
        title: joinDetails(['Service', entry.fields.droneNickname, dateText]),
        subtitle: entry.fields.work,
        restoredMessage: "The service entry is back in the drone's history.",
        href: { pathname: '/service-entry', params },
      };
    case 'incident':
      return {
        title: joinDetails(['Incident', entry.fields.locationName, dateText]),
        subtitle: entry.fields.description,
        restoredMessage: 'The incident is back in your records.',
        href: { pathname: '/incident', params },
      };
    case 'defect':
      return {
        title: joinDetails(['Defect', entry.fields.droneNickname, dateText]),
        subtitle: entry.fields.description,
        restoredMessage: "The defect is back in the drone's history.",
        href: { pathname: '/defect', params },
      };
  }
}
