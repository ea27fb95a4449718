import { isDeepEqual } from 'remeda';
import { getGridCellIndex } from '../../airspace/grid';
import { formatSiteTime } from '../../values/site-time';
import { describeAuthorization, isSameSite, type Authorization } from '../authorization';
import { getFlightWindow, LOOKAHEAD_MS, type SiteInput } from '../briefing-input';
import { formatSiteWindow, parseWindow } from '../flight-window';
import { INFORMATION, type SiteResult } from './site-check';

/** A pilot runs the checklist before the window opens, in order to take off when it does. */
function startsSoon({ window }: Authorization, input: SiteInput): boolean {
  const leadTimeMs = Date.parse(window.startsAt) - input.currentTime.getTime();
  return !input.window && leadTimeMs > 0 && leadTimeMs <= LOOKAHEAD_MS;
}

/** Completes "Your authorization …". Null if `authorization` covers the flight or starts soon. */
function describeMismatch(
  authorization: Authorization,
  input: SiteInput,
  isAboveCeiling: boolean,
): string | null {
  const { position, window } = authorization;
  if (!isSameSite(position, input.position)) return 'was entered for another site';

  const isSameCell = isDeepEqual(getGridCellIndex(position), getGridCellIndex(input.position));
  if (isAboveCeiling && !isSameCell) return 'was entered for the next grid cell';

  const { startTime, endTime } = parseWindow(window);
  const flight = getFlightWindow(input);
  const coversFlight = startTime <= flight.startTime && flight.endTime <= endTime;
  return coversFlight || startsSoon(authorization, input)
    ? null
    : `covers only ${formatSiteWindow(window, position)}`;
}

/**
 * Returns the controlled airspace result given the pilot's authorization. `requirement` is the
 * result without one, or null in uncontrolled airspace.
 */
export function applyAuthorization(
  requirement: SiteResult | null,
  input: SiteInput,
): SiteResult | null {
  const { authorization, position } = input;
  if (!authorization) return requirement;

  const { reference, heightFt, window } = authorization;
  const isAboveCeiling = heightFt > (requirement?.altitudeLimitFt ?? Infinity);
  const mismatch = describeMismatch(authorization, input, isAboveCeiling);
  if (mismatch) {
    const note = `Your authorization ${reference} ${mismatch}.`;
    return requirement && { ...requirement, detail: `${note} ${requirement.detail}` };
  }

  const formatTime = (timestamp: string): string =>
    formatSiteTime(timestamp, position, getFlightWindow(input).startTime);
  const heightText = `up to ${heightFt} ft${isAboveCeiling ? ' (above the pre-approved height)' : ''}`;
  const sentences = [
    describeAuthorization(authorization),
    requirement && `${requirement.title}.`,
    isAboveCeiling && 'That height takes a manual FAA approval here, so check it.',
    'It lifts no other restriction.',
  ];
  const result = {
    title: 'Your authorization',
    detail: sentences.filter(Boolean).join(' '),
    altitudeLimitFt: heightFt,
  };
  if (startsSoon(authorization, input)) {
    const headline = `Wait: your authorization starts at ${formatTime(window.startsAt)}, ${heightText}`;
    return (
      requirement && { ...result, level: 'actionNeeded', isAuthorizationPending: true, headline }
    );
  }
  const headline = `Your authorization: ${heightText} until ${formatTime(window.endsAt)}`;
  return { ...result, ...INFORMATION, isAuthorized: true, headline };
}
