import { isDeepEqual } from 'remeda';
import { getGridCellIndex } from '../../airspace/grid';
import { formatSiteTime } from '../../values/site-time';
import { describeAuthorization, isSameSite, type Authorization } from '../authorization';
import { getFlightWindow, type SiteInput } from '../briefing-input';
import { formatSiteWindow, parseWindow } from '../flight-window';
import { INFORMATION, type SiteResult } from './site-check';

/** Completes "Your authorization …". Returns null if `authorization` covers the flight. */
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
  return startTime <= flight.startTime && flight.endTime <= endTime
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

  const endText = formatSiteTime(window.endsAt, position, getFlightWindow(input).startTime);
  const sentences = [
    describeAuthorization(authorization),
    requirement && `${requirement.title}.`,
    isAboveCeiling && 'That height takes a manual FAA approval here, so check it.',
    'It lifts no other restriction.',
  ];
  return {
    ...INFORMATION,
    isAuthorized: true,
    title: 'Your authorization',
    headline: `Your authorization: up to ${heightFt} ft until ${endText}`,
    detail: sentences.filter(Boolean).join(' '),
    altitudeLimitFt: heightFt,
  };
}
