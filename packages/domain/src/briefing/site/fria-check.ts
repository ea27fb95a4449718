import { isWithinPeriod } from '../../airspace/airspace-area';
import { joinDetails } from '../../values/text';
import { formatCalendarDate, getUtcDate } from '../../values/time';
import { getFlightWindow, type SiteInput } from '../briefing-input';
import { INFORMATION, listMatches, type SiteCheck, type SiteResult } from './site-check';

const MEANING =
  "A drone needs no Remote ID equipment inside this area. It isn't permission to fly, and every other rule still applies.";

function listFriaResults(input: SiteInput): SiteResult[] {
  const { startTime, endTime } = getFlightWindow(input);
  return listMatches(input, ['fria'])
    .filter(({ area }) => isWithinPeriod(area, startTime) && isWithinPeriod(area, endTime))
    .map(({ area: { name, endsAt } }) => {
      const expiry = endsAt && `Expires ${formatCalendarDate(getUtcDate(new Date(endsAt)))}`;
      return { ...INFORMATION, title: 'FRIA', detail: `${MEANING} ${joinDetails([name, expiry])}` };
    });
}

export const FRIA_CHECK: SiteCheck = {
  title: 'FRIAs',
  regulation: '14 CFR Part 89',
  layers: ['fria'],
  listResults: listFriaResults,
};
