import type { ImportFormat } from './import-format';

/** AirData's flight list. Its "Pilot-in-Command" column is a name, so it has no PIC time. */
export const AIRDATA_FORMAT: ImportFormat = {
  name: 'AirData flight list',
  signatures: [['Flight Date/Time', 'Air Seconds']],
  headersByField: {
    date: ['Flight Date/Time'],
    totalMinutes: ['Air Seconds'],
    locationName: ['Takeoff Address'],
    position: ['Takeoff Lat/Long'],
    droneModel: ['Drone Type'],
    droneName: ['Drone Name'],
    droneSerial: ['Drone Serial Number'],
    registration: ['Drone Registration Number'],
    pilotName: ['Pilot-in-Command'],
    certificateNumber: ['License Number'],
    isNight: ['Day/Night Flight'],
    title: ['Flight Title'],
    description: ['Flight Description'],
    notes: ['Add Additional Notes'],
  },
};
