/** The units that the pilot can hide, in the order of the legend. */
export const LAYER_GROUPS = [
  'grid',
  'tfr',
  'restrictions',
  'controlled',
  'stadiums',
  'parks',
  'airports',
  'fria',
] as const;
export type LayerGroup = (typeof LAYER_GROUPS)[number];

export const LAYER_GROUP_LABELS: Record<LayerGroup, string> = {
  grid: 'LAANC grid',
  tfr: 'TFRs',
  restrictions: 'Restricted airspace',
  controlled: 'Controlled airspace',
  stadiums: 'Stadiums',
  parks: 'National park land',
  airports: 'Airports and heliports',
  fria: 'FRIAs',
};
