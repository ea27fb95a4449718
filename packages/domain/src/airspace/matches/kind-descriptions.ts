import type { AirspaceKind } from '../airspace-record';

export interface KindDescription {
  label: string;
  /** What the pilot must do, or know, inside an area of this kind. */
  meaning: string;
  regulation: string;
}

function describeControlledAirspace(label: string): KindDescription {
  return {
    label,
    meaning: 'Controlled airspace. You need FAA authorization before you fly here.',
    regulation: '14 CFR 107.41',
  };
}

export const KIND_DESCRIPTIONS: Record<AirspaceKind, KindDescription> = {
  tfr: {
    label: 'Temporary flight restriction',
    meaning: "Don't fly here while it's in force, unless the notice allows your flight.",
    regulation: '14 CFR 107.47',
  },
  prohibited: {
    label: 'Prohibited area',
    meaning: "Don't fly here without permission from the agency in charge of the area.",
    regulation: '14 CFR 107.45',
  },
  security: {
    label: 'National security restriction',
    meaning: 'Drone flights are banned here at all hours.',
    regulation: '14 CFR 99.7',
  },
  restricted: {
    label: 'Restricted area',
    meaning: 'You need permission from the using or controlling agency to fly in it.',
    regulation: '14 CFR 107.45',
  },
  partTimeSecurity: {
    label: 'Part-time security restriction',
    meaning:
      "Drone flights are banned here while it's active. Its times change, so confirm them with the FAA before you fly.",
    regulation: '14 CFR 99.7',
  },
  classB: describeControlledAirspace('Class B'),
  classC: describeControlledAirspace('Class C'),
  classD: describeControlledAirspace('Class D'),
  classE2: describeControlledAirspace('Class E surface area'),
  grid: {
    label: 'LAANC grid',
    meaning:
      "The ceiling is the most the FAA approves without further coordination. It isn't permission to fly.",
    regulation: '14 CFR 107.41',
  },
  stadium: {
    label: 'Stadium',
    meaning:
      "No flights within 3 NM from 1 hour before to 1 hour after a major event. Games may not be in the TFR list, so check the venue's schedule.",
    regulation: '14 CFR 99.7',
  },
  fria: {
    label: 'FRIA',
    meaning:
      "A drone needs no Remote ID equipment inside this area. It isn't permission to fly, and every other rule still applies.",
    regulation: '14 CFR Part 89',
  },
};
