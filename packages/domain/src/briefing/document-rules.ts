import type { DroneFields } from '../fleet/drone';
import { getSiteDate } from '../values/site-time';
import { DAY_MS, formatCalendarDate, getLocalDate } from '../values/time';
import type { Finding } from './briefing';
import type { Assessment, BriefingInput } from './briefing-input';
import { computeTrainingExpiryDate } from './training-expiry';

const WARNING_DAY_COUNT = 60;
/** Only a recreational drone of 0.55 lb or less needs no registration. */
const MAX_EXEMPT_WEIGHT_GRAMS = 249;

type Pilot = BriefingInput['pilot'];

interface ReferenceDates {
  currentDate: string;
  /** The last date on which the document must be valid. */
  flightDate: string;
}

function getReferenceDates({ currentTime, window, position }: BriefingInput): ReferenceDates {
  const currentDate = getLocalDate(currentTime);
  if (!window) return { currentDate, flightDate: currentDate };
  // A window that ends at midnight does not reach into the next day.
  const lastTime = new Date(Math.max(window.startTime.getTime(), window.endTime.getTime() - 1));
  return { currentDate, flightDate: getSiteDate(lastTime, position) };
}

function assessExpiry(subject: string, expiryDate: string, dates: ReferenceDates): Assessment {
  const remainingDayCount = (Date.parse(expiryDate) - Date.parse(dates.flightDate)) / DAY_MS;
  const dateText = formatCalendarDate(expiryDate);
  if (remainingDayCount < 0) {
    const detail =
      expiryDate < dates.currentDate
        ? `${subject} lapsed after ${dateText}.`
        : `${subject} lapses after ${dateText}, before this flight.`;
    return { level: 'actionNeeded', detail };
  }
  if (remainingDayCount <= WARNING_DAY_COUNT)
    return { level: 'caution', detail: `${subject} lapses after ${dateText}.` };
  return { level: 'nothingFound', detail: `${subject} is current through ${dateText}.` };
}

/** Assesses a document on `currentDate`, without a planned flight. */
export function assessCurrentExpiry(
  subject: string,
  expiryDate: string,
  currentDate: string,
): Assessment {
  return assessExpiry(subject, expiryDate, { currentDate, flightDate: currentDate });
}

/** Returns null if the pilot has no training date, or needs none. */
function assessTrainingExpiry(
  { pilotCategory, trainingDate }: Pilot,
  dates: ReferenceDates,
): Assessment | null {
  if (pilotCategory !== 'part107' || trainingDate === null) return null;
  return assessExpiry('Your Part 107 training', computeTrainingExpiryDate(trainingDate), dates);
}

/** Returns null if the drone has no expiry date. */
function assessRegistrationExpiry(drone: DroneFields, dates: ReferenceDates): Assessment | null {
  if (drone.registrationExpiryDate === null) return null;
  return assessExpiry(`The registration of ${drone.nickname}`, drone.registrationExpiryDate, dates);
}

export function checkTraining(input: BriefingInput): Finding[] {
  if (input.pilot.pilotCategory !== 'part107') return [];
  const assessment = assessTrainingExpiry(input.pilot, getReferenceDates(input)) ?? {
    level: 'unknown',
    detail: 'Your profile has no date for your last test or training.',
  };
  return [
    {
      topic: 'documents',
      title: 'Training',
      regulation: '14 CFR 107.65',
      dataTimestamp: null,
      ...assessment,
    },
  ];
}

function assessRegistration(input: BriefingInput): Assessment {
  const { pilot, drone } = input;
  if (!drone) return { level: 'unknown', detail: 'No fleet drone chosen.' };
  if (pilot.pilotCategory === 'recreational' && drone.weightGrams <= MAX_EXEMPT_WEIGHT_GRAMS) {
    return {
      level: 'nothingFound',
      detail: `${drone.nickname} is under 250 g and needs none for recreation.`,
    };
  }
  if (drone.registration === '') {
    return {
      level: 'actionNeeded',
      detail: `${drone.nickname} must be registered, and has no number in Fleet.`,
    };
  }
  return (
    assessRegistrationExpiry(drone, getReferenceDates(input)) ?? {
      level: 'unknown',
      detail: `${drone.nickname} has no expiry date in Fleet.`,
    }
  );
}

export function checkRegistration(input: BriefingInput): Finding[] {
  return [
    {
      topic: 'documents',
      title: 'Registration',
      regulation: '14 CFR Part 48',
      dataTimestamp: null,
      ...assessRegistration(input),
    },
  ];
}

/** Lists the training and the registrations that have lapsed or lapse within 60 days. */
export function listExpiryWarnings(
  pilot: Pilot,
  drones: DroneFields[],
  currentTime: Date,
): Assessment[] {
  const currentDate = getLocalDate(currentTime);
  const dates = { currentDate, flightDate: currentDate };
  const assessments = [
    assessTrainingExpiry(pilot, dates),
    ...drones.map((drone) => assessRegistrationExpiry(drone, dates)),
  ];
  return assessments
    .filter((assessment) => assessment !== null)
    .filter(({ level }) => level !== 'nothingFound');
}
