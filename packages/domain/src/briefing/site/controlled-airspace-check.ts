import { capitalize, unique } from 'remeda';
import { CONTROLLED_KINDS } from '../../airspace/airspace-area';
import type { GridCell } from '../../airspace/grid';
import { joinDetails } from '../../values/text';
import { formatCalendarDate } from '../../values/time';
import type { SiteInput } from '../briefing-input';
import { applyAuthorization } from './authorization-rule';
import { listMatches, type SiteCheck, type SiteResult } from './site-check';

const CLASS_LABELS = {
  classB: 'Class B',
  classC: 'Class C',
  classD: 'Class D',
  classE2: 'Class E surface area',
};

const MANUAL_REQUEST_LINK = {
  label: 'Manual request (FAADroneZone)',
  url: 'https://faadronezone-access.faa.gov',
};

type Request = Omit<SiteResult, 'level'>;

/** Without a grid cell, the FAA has not pre-approved any altitude. */
function describeRequestWithoutCell({ airspace }: SiteInput): Request {
  if (!airspace?.layers['facility-map']) {
    return {
      title: 'grid ceiling unknown',
      headline: 'Authorization needed. Grid ceiling unknown.',
      detail: 'Get FAA authorization before you fly.',
      link: 'laancProviders',
    };
  }
  return {
    title: 'no grid ceiling',
    headline: 'Authorization needed. No LAANC here.',
    detail: 'No height is pre-approved here. Send the FAA a manual request well before you fly.',
    externalLink: MANUAL_REQUEST_LINK,
  };
}

function describeRequest({ ceilingFt, hasLaanc }: GridCell, { pilot }: SiteInput): Request {
  const title = `grid ceiling ${ceilingFt} ft`;
  if (!hasLaanc) {
    return {
      title,
      headline: `Authorization needed. No LAANC here, ${title}.`,
      detail:
        "Send the FAA a manual request well before you fly. The ceiling isn't permission to fly.",
      externalLink: MANUAL_REQUEST_LINK,
    };
  }
  if (ceilingFt === 0) {
    return {
      title,
      headline: 'Authorization needed. No instant LAANC approval.',
      detail:
        pilot.pilotCategory === 'part107'
          ? 'No height is pre-approved here. Request further coordination through a LAANC provider, days ahead.'
          : 'No height is pre-approved here. Choose a site with a higher ceiling.',
      link: 'laancProviders',
    };
  }
  return {
    title,
    headline: `Authorization needed. LAANC up to ${ceilingFt} ft.`,
    detail: `Get authorization from a LAANC provider before you fly. The ceiling is the most the FAA approves without further coordination, and isn't permission to fly.`,
    link: 'laancProviders',
  };
}

/** One authorization covers the grid cell and every class at the site, so they are one result. */
function findRequirement(input: SiteInput): SiteResult | null {
  const classMatches = listMatches(input, CONTROLLED_KINDS);
  const cell = listMatches(input, ['grid'])[0]?.cell;
  if (classMatches.length === 0 && !cell) return null;

  const kind = CONTROLLED_KINDS.find((name) => classMatches.some((match) => match.kind === name));
  const request = cell ? describeRequest(cell, input) : describeRequestWithoutCell(input);
  const facts = unique([
    ...classMatches.map(({ area }) => area.name),
    ...classMatches.map(({ area }) => area.timesOfUse && `Times of use: ${area.timesOfUse}`),
    cell?.airportId,
    cell?.airportName,
    cell?.effectiveDate && `Grid effective ${formatCalendarDate(cell.effectiveDate)}`,
  ]);
  return {
    ...request,
    level: 'actionNeeded',
    title: kind ? `${CLASS_LABELS[kind]}, ${request.title}` : capitalize(request.title),
    detail: `${request.detail} ${joinDetails(facts)}`,
    altitudeLimitFt: cell?.ceilingFt ?? 0,
  };
}

function listControlledResults(input: SiteInput): SiteResult[] {
  const result = applyAuthorization(findRequirement(input), input);
  return result ? [result] : [];
}

export const CONTROLLED_AIRSPACE_CHECK: SiteCheck = {
  title: 'Controlled airspace',
  regulation: '14 CFR 107.41',
  layers: ['class-airspace', 'facility-map'],
  emptyDetail: 'No Class B, C, D or E surface area at this site.',
  listResults: listControlledResults,
};
