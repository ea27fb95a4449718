import { overlapsWindow } from '../../airspace/airspace-area';
import { isLayerStale } from '../../airspace/airspace-layer';
import type { StadiumEvent } from '../../airspace/venue';
import { formatSiteTime, getSiteDate } from '../../values/site-time';
import { formatCalendarDate, HOUR_MS } from '../../values/time';
import { getFlightWindow, getLookaheadWindow, type SiteInput } from '../briefing-input';
import { INFORMATION, listMatches, type SiteCheck, type SiteResult } from './site-check';

/** A listed end is nominal: overtime and weather delays extend a game. */
export const MAX_OVERRUN_MS = 3 * HOUR_MS;
const RULE_TEXT = 'No flights within 3 NM from 1 hour before to 1 hour after a major event.';

type StadiumResult = Omit<SiteResult, 'title'>;

function assessUnknownSchedule(venueName: string, reason: string): StadiumResult {
  return {
    level: 'caution',
    headline: `Check first: events at ${venueName}`,
    detail: `${RULE_TEXT} ${reason}, so check the venue's schedule.`,
  };
}

/** Returns null if `event` is not near the time of the flight. */
function assessEvent(
  event: StadiumEvent,
  venueName: string,
  input: SiteInput,
): StadiumResult | null {
  const { startTime, endTime } = getLookaheadWindow(input);
  const overrunStartTime = new Date(startTime.getTime() - MAX_OVERRUN_MS);
  if (!overlapsWindow(event, { startTime: overrunStartTime, endTime })) return null;

  const { position, currentTime } = input;
  if (!event.isTimeAnnounced) {
    const date = getSiteDate(event.startsAt, position);
    const day =
      date === getSiteDate(currentTime, position) ? 'today' : `on ${formatCalendarDate(date)}`;
    return {
      level: 'caution',
      headline: `Check first: game ${day} at ${venueName}`,
      detail: `${event.name} is ${day}, time not announced. Look it up before you fly. ${RULE_TEXT}`,
    };
  }
  const start = formatSiteTime(event.startsAt, position, currentTime);
  const end = formatSiteTime(event.endsAt, position, currentTime);
  const detail = `Closed for ${event.name} from ${start} to about ${end}. ${RULE_TEXT}`;
  if (overlapsWindow(event, getFlightWindow(input))) {
    const headline = `Don't fly here: event at ${venueName} until about ${end}`;
    return { level: 'restricted', headline, detail, altitudeLimitFt: 0 };
  }
  if (new Date(event.startsAt) > startTime) {
    return { level: 'caution', headline: `Check first: stadium closure from ${start}`, detail };
  }
  return {
    level: 'caution',
    headline: `Check first: event at ${venueName} may be running over`,
    detail: `Confirm that it ended over an hour ago. ${detail}`,
  };
}

function describeNextEvent(event: StadiumEvent, { position, currentTime }: SiteInput): string {
  const time = event.isTimeAnnounced
    ? `closed from ${formatSiteTime(event.startsAt, position, currentTime)}`
    : `${formatCalendarDate(getSiteDate(event.startsAt, position))}, time not announced`;
  return `Next listed event: ${event.name}, ${time}. ${RULE_TEXT}`;
}

function hasCurrentEventList({ airspace, currentTime }: SiteInput): boolean {
  const feedStatus = airspace?.layers['stadium-events'];
  return feedStatus ? !isLayerStale('stadium-events', feedStatus, currentTime) : false;
}

/** Returns the time from which a stadium at the site may have unlisted events. It can be infinite. */
export function findEventListEndMs(input: SiteInput): number {
  const endTimesMs = listMatches(input, ['venue', 'stadium']).map((match) => {
    const lastEvent = match.kind === 'venue' ? match.area.events.at(-1) : undefined;
    return lastEvent && hasCurrentEventList(input) ? Date.parse(lastEvent.startsAt) : -Infinity;
  });
  return Math.min(...endTimesMs);
}

function assessVenue(venueName: string, events: StadiumEvent[], input: SiteInput): StadiumResult {
  const results = events.flatMap((event) => assessEvent(event, venueName, input) ?? []);
  const eventResult = results.find(({ level }) => level === 'restricted') ?? results.at(-1);
  if (eventResult) return eventResult;

  if (!hasCurrentEventList(input)) {
    return assessUnknownSchedule(venueName, 'This device has no current event list');
  }
  const nextEvent = events.find(
    ({ startsAt }) => new Date(startsAt) > getFlightWindow(input).endTime,
  );
  return nextEvent
    ? { ...INFORMATION, detail: describeNextEvent(nextEvent, input) }
    : assessUnknownSchedule(venueName, "The FAA's list may lack this venue's events");
}

function listStadiumResults(input: SiteInput): SiteResult[] {
  return listMatches(input, ['venue', 'stadium']).map((match) => {
    const title = match.area.name;
    if (match.kind === 'stadium') return { title, ...assessVenue(title, [], input) };
    const dataTimestamp = input.airspace?.layers['stadium-events']?.checkedAt ?? null;
    return { title, dataTimestamp, ...assessVenue(title, match.area.events, input) };
  });
}

export const STADIUM_CHECK: SiteCheck = {
  title: 'Stadiums',
  regulation: '14 CFR 99.7',
  // Without current events, each stadium is a caution, and no other site is affected.
  layers: ['stadiums'],
  emptyDetail: 'None within 3 NM.',
  listResults: listStadiumResults,
};
