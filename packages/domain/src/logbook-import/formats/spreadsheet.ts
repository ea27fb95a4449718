import type { ImportFormat } from './import-format';

const MINUTE_AND_SECOND_WORDS = ['minutes', 'mins', 'min', 'seconds', 'secs', 'sec'];
const HOUR_WORDS = ['hours', 'hrs', 'hr'];
const UNIT_WORDS = [...MINUTE_AND_SECOND_WORDS, ...HOUR_WORDS];
const UNIT_SUFFIXES = [
  ...UNIT_WORDS,
  ...['in minutes', 'in seconds', 'in hours', 'decimal hours', 'm', 's', 'h'],
  ...['h:mm', 'hh:mm', 'h:mm:ss', 'hh:mm:ss', 'm:ss', 'mm:ss'],
];

function appendUnits(name: string): string[] {
  return UNIT_SUFFIXES.map((suffix) => `${name} ${suffix}`);
}

function listDurationHeaders(names: string[]): string[] {
  return names.flatMap((name) => [...appendUnits(name), name]);
}

const TOTAL_NAMES = [
  ...['Total Flight Duration', 'Total Duration', 'Total Flight Time'],
  ...['Total Time', 'Total Flight', 'Total'],
];

/** A "Total" column may be a running total, and "Hours" may be billed hours, so these come last. */
const FLIGHT_TIME_HEADERS = [
  ...listDurationHeaders(['Duration', 'Flight Duration', 'Flight Time', 'Flt Time', 'Air Time']),
  ...appendUnits('Time'),
  ...MINUTE_AND_SECOND_WORDS.flatMap((unit) => [`Flight ${unit}`, `Air ${unit}`, unit]),
  ...MINUTE_AND_SECOND_WORDS.flatMap((unit) => TOTAL_NAMES.map((name) => `${name} ${unit}`)),
  ...HOUR_WORDS.flatMap((unit) => [`Flight ${unit}`, `Air ${unit}`, unit]),
  ...listDurationHeaders(TOTAL_NAMES),
];

const FLIGHT_TYPE_HEADERS = ['Flight Type', 'Type of Flight', 'Mission Type', 'Type'];

/** A sheet that a pilot made. It is the format of any file that matches no signature. */
export const SPREADSHEET_FORMAT: ImportFormat = {
  name: 'Spreadsheet',
  signatures: [],
  headersByField: {
    date: ['Date', 'Flight Date', 'Date of Flight', 'Date Flown', 'Date/Time', 'Flight Date/Time'],
    totalMinutes: FLIGHT_TIME_HEADERS,
    wholeHours: FLIGHT_TIME_HEADERS,
    picMinutes: listDurationHeaders(['PIC Time', 'PIC', 'Pilot in Command']),
    remotePicMinutes: listDurationHeaders(['Remote PIC Time', 'Remote PIC', 'RPIC Time', 'RPIC']),
    simulatorMinutes: listDurationHeaders(['Simulator Time', 'Sim Time', 'Simulator', 'Sim']),
    // After the PIC times, which take a "PIC" column unless it holds names.
    pilotName: [
      ...['Pilot', 'Pilot Name', 'Remote Pilot', 'PIC Name', 'RPIC Name', 'Flown By'],
      ...['Pilot in Command', 'Remote Pilot in Command', 'Remote PIC', 'RPIC', 'PIC', 'Operator'],
    ],
    startTime: ['Start Time', 'Takeoff Time', 'Launch Time', 'Start', 'Takeoff', 'Time'],
    endTime: ['End Time', 'Landing Time', 'Stop Time', 'End', 'Landing'],
    locationName: [
      ...['Location', 'Location Name', 'Flight Location', 'Location/Site'],
      ...['Site', 'Site Name', 'Place', 'Address'],
    ],
    lat: ['Latitude', 'Lat'],
    lon: ['Longitude', 'Lon', 'Long', 'Lng'],
    position: [
      ...['Lat/Long', 'Lat/Lon', 'Lat/Lng', 'Latitude/Longitude', 'Coordinates', 'Coords'],
      ...['GPS', 'GPS Coordinates', 'GPS Coords', 'GPS Location', 'GPS Position'],
    ],
    // Before droneModel, which takes a "Drone Type" column only if it holds no drone types.
    droneType: ['Drone Type', 'Aircraft Type', 'UAS Type', 'Type'],
    droneModel: [
      ...['Drone Model', 'Aircraft Model', 'UAS Model', 'Model', 'Make/Model', 'Make and Model'],
      ...['Aircraft', 'Drone', 'UAS', 'UAV', 'Drone Type', 'Aircraft Type', 'UAS Type'],
    ],
    droneName: ['Drone Name', 'Aircraft Name', 'Nickname', 'Aircraft', 'Drone'],
    droneSerial: ['Drone Serial Number', 'Serial Number', 'Serial', 'S/N'],
    registration: [
      ...['Registration', 'Registration Number', 'Drone Registration', 'FAA Registration'],
      ...['Reg', 'Reg No', 'Tail Number', 'Aircraft ID'],
    ],
    flightCount: ['Flights', 'Number of Flights', '# of Flights', 'Flight Count', 'Landings'],
    operationType: ['Operation Type', 'Operation', 'Type of Operation', ...FLIGHT_TYPE_HEADERS],
    certificateNumber: ['Certificate Number', 'Certificate', 'Certificate No', 'Cert'],
    crewSize: ['Crew Size', 'Crew'],
    isSimulator: [
      ...['Simulator', 'Sim', 'Is Simulator', 'Simulator Flight', 'Real/Sim'],
      ...FLIGHT_TYPE_HEADERS,
    ],
    isNight: [
      ...listDurationHeaders(['Night', 'Night Time']),
      ...['Day/Night', 'Night Flight', 'Is Night'],
    ],
    jobReference: ['Job Reference', 'Job', 'Job Number', 'Case', 'Case Number', 'Project'],
    authorizationReference: ['Authorization Reference', 'Authorization', 'LAANC Reference'],
    notes: [
      ...['Notes', 'Note', 'Remarks', 'Notes/Remarks', 'Remarks/Notes'],
      ...['Comments', 'Comment', 'Description', 'Purpose'],
    ],
  },
};
