import type { DroneFields } from '../fleet/drone';
import { DAY_MS, formatCalendarDate, getLocalDate } from '../values/time';
import type { Finding } from './briefing';
import type { Assessment, BriefingInput } from './briefing-input';
import { computeTrainingExpiryDate } from './training-expiry';

const WARNING_DAY_COUNT = 60;
/** Only a recreational drone of 0.55 lb or less needs no registration. */
const MAX_EXEMPT_WEIGHT_GRAMS = 249;

type Pilot = BriefingInput['pilot'];

function assessExpiry(subject: string, expiryDate: string, currentTime: Date): Assessment {
  const remainingDayCount =
    (Date.parse(expiryDate) - Date.parse(getLocalDate(currentTime))) / DAY_MS;
  const dateText = formatCalendarDate(expiryDate);
  if (remainingDayCount < 0)
    return { level: 'actionNeeded', detail: `${subject} lapsed after ${dateText}.` };
  if (remainingDayCount <= WARNING_DAY_COUNT)
    return { level: 'caution', detail: `${subject} lapses after ${dateText}.` };
  return { level: 'nothingFound', detail: `${subject} is current through ${dateText}.` };
}

/** Returns null if the pilot has no training date, or needs none. */
function assessTrainingExpiry(
  { pilotCategory, trainingDate }: Pilot,
  currentTime: Date,
): Assessment | null {
  if (pilotCategory !== 'part107' || trainingDate === null) return null;
  return assessExpiry(
    'Your Part 107 training',
    computeTrainingExpiryDate(trainingDate),
    currentTime,
  );
}

/** Returns null if the drone has no expiry date. */
function assessRegistrationExpiry(drone: DroneFields, currentTime: Date): Assessment | null {
  if (drone.registrationExpiryDate === null) return null;
  return assessExpiry(
    `The registration of ${drone.nickname}`,
    drone.registrationExpiryDate,
    currentTime,
  );
}

export function checkTraining({ pilot, currentTime }: BriefingInput): Finding[] {
  if (pilot.pilotCategory !== 'part107') return [];
  const assessment = assessTrainingExpiry(pilot, currentTime) ?? {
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

function assessRegistration({ pilot, drone, currentTime }: BriefingInput): Assessment {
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
    assessRegistrationExpiry(drone, currentTime) ?? {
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
  const assessments = [
    assessTrainingExpiry(pilot, currentTime),
    ...drones.map((drone) => assessRegistrationExpiry(drone, currentTime)),
  ];
  return assessments
    .filter((assessment) => assessment !== null)
    .filter(({ level }) => level !== 'nothingFound');
}
