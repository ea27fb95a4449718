import { isVesselStandoffArea, overlapsWindow } from '../../airspace/airspace-area';
import { formatVerticalLimits } from '../../airspace/altitude';
import { formatPeriod } from '../../airspace/tfr-schedule';
import { joinDetails } from '../../values/text';
import { getFlightWindow, type SiteInput } from '../briefing-input';
import { assessRestriction } from './restriction';
import { listMatches, type SiteCheck, type SiteResult } from './site-check';

/** Such as "R-2508" or "P-56A". */
const DESIGNATOR_PATTERN = /^[PR]-\w+/;

const AREA_TEXTS = {
  prohibited: {
    title: 'Prohibited area',
    instruction: "Don't fly here without permission from the agency in charge of the area.",
  },
  restricted: {
    title: 'Restricted area',
    instruction: 'Get permission from the using or controlling agency before you fly in it.',
  },
  security: {
    title: 'National security restriction',
    instruction: 'Drone flights are banned here at all hours.',
  },
  partTimeSecurity: {
    title: 'Part-time security restriction',
    instruction:
      "Drone flights are banned here while it's active. Its times change, so confirm them with the FAA before you fly.",
  },
};

const VESSEL_STANDOFF_TEXTS = {
  title: 'Security restriction near naval vessels',
  instruction:
    'Drone flights are banned within 3,000 ft of any Navy, Coast Guard or Customs and Border Protection vessel here, even in port.',
};

function listAreaResults(input: SiteInput, kinds: (keyof typeof AREA_TEXTS)[]): SiteResult[] {
  const { position } = input;
  return listMatches(input, kinds).map(({ kind, area }) => {
    const isStandoff = isVesselStandoffArea(area);
    const { title, instruction } = isStandoff ? VESSEL_STANDOFF_TEXTS : AREA_TEXTS[kind];
    const isInForce = !isStandoff && overlapsWindow(area, getFlightWindow(input));
    const subject = title.toLowerCase();
    const result = assessRestriction(
      { floor: area.floor, subject, instruction, isInForce },
      position,
    );
    const facts = joinDetails([
      area.name,
      formatVerticalLimits(area),
      area.timesOfUse && `Times of use: ${area.timesOfUse}`,
      area.endsAt && `Last announced: ${formatPeriod(area, position)}`,
      area.agency && `Agency: ${area.agency}`,
    ]);
    const designator = DESIGNATOR_PATTERN.exec(area.name)?.[0];
    return {
      ...result,
      title: designator ? `${title} ${designator}` : title,
      detail: `${result.detail} ${facts}`,
    };
  });
}

export const SPECIAL_USE_CHECK: SiteCheck = {
  title: 'Prohibited and restricted areas',
  regulation: '14 CFR 107.45',
  layers: ['special-use'],
  emptyDetail: 'None at this site.',
  listResults: (input) => listAreaResults(input, ['prohibited', 'restricted']),
};

export const SECURITY_CHECK: SiteCheck = {
  title: 'Security restrictions',
  regulation: '14 CFR 99.7',
  layers: ['security-restrictions', 'security-restrictions-part-time'],
  emptyDetail: 'None at this site.',
  listResults: (input) => listAreaResults(input, ['security', 'partTimeSecurity']),
};
