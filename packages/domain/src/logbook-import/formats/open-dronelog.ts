import { DAY_MS, getUtcDate } from '../../values/time';
import type { ImportFormat, Takeoff } from './import-format';

const MINUTES_PER_DAY = 1440;
const MINUTES_PER_DEGREE = 4;

/** How far a time zone, with daylight saving time, can be from the solar time of a site in it. */
const MAX_SOLAR_DIFFERENCE_MINUTES = 150;

/** Hawaii and the territories are south of this latitude and have no daylight saving time. */
const MIN_DAYLIGHT_SAVING_LATITUDE = 24;

/** From the second Sunday of March until the first Sunday of November (15 U.S.C. 260a). */
function isUsDaylightSavingDate(date: string): boolean {
  const time = new Date(date);
  const lastSunday = getUtcDate(new Date(time.getTime() - time.getUTCDay() * DAY_MS));
  const monthAndDay = lastSunday.slice('YYYY-'.length);
  return monthAndDay >= '03-08' && monthAndDay < '11-01';
}

/** The file names no zone. This is the device's, unless the longitude of `takeoff` excludes it. */
function estimateUtcOffsetMinutes({ date, lat, lon }: Takeoff): number {
  const deviceOffsetMinutes = -new Date(date).getTimezoneOffset();
  if (lat === null || lon === null) return deviceOffsetMinutes;
  const solarOffsetMinutes = lon * MINUTES_PER_DEGREE;
  if (Math.abs(deviceOffsetMinutes - solarOffsetMinutes) <= MAX_SOLAR_DIFFERENCE_MINUTES) {
    return deviceOffsetMinutes;
  }
  const isDaylightSaving = lat >= MIN_DAYLIGHT_SAVING_LATITUDE && isUsDaylightSavingDate(date);
  return (Math.round(solarOffsetMinutes / 60) + (isDaylightSaving ? 1 : 0)) * 60;
}

/** "Date" is in UTC while "Takeoff Time" is local, so a US evening flight is dated a day late. */
function getLocalDate(takeoff: Takeoff): string {
  if (takeoff.minuteOfDay === null) return takeoff.date;
  const utcMinutes = takeoff.minuteOfDay - estimateUtcOffsetMinutes(takeoff);
  const dayDifference = Math.floor(utcMinutes / MINUTES_PER_DAY);
  return getUtcDate(new Date(Date.parse(takeoff.date) - Math.sign(dayDifference) * DAY_MS));
}

export const OPEN_DRONELOG_FORMAT: ImportFormat = {
  name: 'Open DroneLog summary',
  signatures: [['Aircraft Name', 'Aircraft SN', 'Date', 'Takeoff Time', 'Duration']],
  headersByField: {
    date: ['Date'],
    startTime: ['Takeoff Time'],
    totalMinutes: ['Duration'],
    lat: ['Takeoff Lat'],
    lon: ['Takeoff Lon'],
    droneName: ['Aircraft Name'],
    droneSerial: ['Aircraft SN'],
    notes: ['Notes'],
  },
  getLocalDate,
};
