import type { ImportFormat } from './import-format';

export const MYFLIGHTBOOK_FORMAT: ImportFormat = {
  name: 'MyFlightbook logbook',
  signatures: [
    ['Tail Number', 'Total Flight Time', 'Category/Class'],
    ['Tail Number', 'Total Flight Time', 'FS Day Landings'],
  ],
  headersByField: {
    date: ['Date'],
    totalMinutes: ['Total Flight Time'],
    picMinutes: ['PIC'],
    locationName: ['Route'],
    droneModel: ['Model'],
    registration: ['Tail Number'],
    isNight: ['Night'],
    notes: ['Comments'],
  },
  durationUnits: { numberUnit: 'hours', clockUnit: 'hours' },
  hasCrewedFlights: true,
};
