import type { ImportFormat } from './import-format';

/** The flights table of a ForeFlight logbook. Its aircraft table is above the header row. */
export const FOREFLIGHT_FORMAT: ImportFormat = {
  name: 'ForeFlight logbook',
  signatures: [['Date', 'AircraftID', 'From', 'To', 'TotalTime']],
  headersByField: {
    date: ['Date'],
    totalMinutes: ['TotalTime'],
    picMinutes: ['PIC'],
    locationName: ['From'],
    registration: ['AircraftID'],
    isNight: ['Night'],
    notes: ['PilotComments'],
  },
  durationUnits: { numberUnit: 'hours', clockUnit: 'hours' },
  hasCrewedFlights: true,
};
