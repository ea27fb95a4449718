import { isLayerStale, type AirspaceLayer } from '../airspace/airspace-layer';
import type { AirspaceMatch } from '../airspace/matches/airspace-match';
import { LAYER_BY_KIND } from '../airspace/airspace-record';
import { classifyFloor } from '../airspace/altitude';
import { getCoverageWarning } from '../airspace/coverage/data-coverage';
import { describeMatch } from '../airspace/matches/match-description';
import { rankMatches } from '../airspace/matches/match-level';
import { findNextActiveTime } from '../airspace/tfr-schedule';
import { formatCount, joinDetails } from '../values/text';
import type { Finding } from './briefing';
import { applyStaleness, LOOKAHEAD_MS, type BriefingInput } from './briefing-input';

interface AirspaceSubject extends Pick<Finding, 'title' | 'regulation' | 'link'> {
  layers: AirspaceLayer[];
  /** The detail of the finding if nothing is found. */
  emptyDetail: string;
}

function listMatches(
  { airspace, currentTime }: BriefingInput,
  layers: AirspaceLayer[],
): AirspaceMatch[] {
  const matches = rankMatches(airspace?.matches ?? [], currentTime);
  return matches.filter(
    (match) =>
      layers.includes(LAYER_BY_KIND[match.kind]) &&
      (match.kind === 'tfr' || match.distanceNm === 0),
  );
}

/** Takes the level and the reading of the floor from the map's description of `match`. */
function convertMatch(match: AirspaceMatch, { airspace, currentTime }: BriefingInput): Finding {
  const { level, title, name, meaning, details, regulation, layer } = describeMatch(
    match,
    currentTime,
  );
  const finding: Finding = {
    topic: 'airspace',
    level: 'caution',
    title,
    detail: `${meaning} ${joinDetails([name, ...details])}`,
    regulation,
    dataTimestamp: airspace?.layers[layer]?.checkedAt ?? null,
  };
  if (match.distanceNm > 0)
    return { ...finding, title: `${title}, ${match.distanceNm.toFixed(1)} NM away` };
  if (match.kind === 'grid')
    return { ...finding, level: 'actionNeeded', altitudeLimitFt: match.cell.ceilingFt };
  if (level === 'restricted')
    return { ...finding, level, altitudeLimitFt: Math.max(0, match.area.floor.valueFt) };
  return level === 'actionNeeded' ? { ...finding, level } : finding;
}

/** Adds "unknown" to `findings` unless current data covers the site, else "nothing found" if it is empty. */
function addCoverageFinding(
  findings: Finding[],
  input: BriefingInput,
  subject: AirspaceSubject,
): Finding[] {
  const { layers, emptyDetail, ...labels } = subject;
  const statuses = layers.flatMap((layer) => {
    const status = input.airspace?.layers[layer];
    return status ? [{ ...status, isStale: isLayerStale(layer, status, input.currentTime) }] : [];
  });
  const [dataTimestamp = null] = statuses.map((status) => status.checkedAt).sort();
  const header = { topic: 'airspace', ...labels, dataTimestamp } as const;

  const coverageWarning = getCoverageWarning(input.position);
  if (coverageWarning) {
    return [...findings, { ...header, level: 'unknown', detail: coverageWarning }];
  }
  if (statuses.length < layers.length) {
    return [
      ...findings,
      { ...header, level: 'unknown', detail: "This data isn't on this device yet." },
    ];
  }
  const isStale = statuses.some((status) => status.isStale);
  if (findings.length === 0) {
    return [
      { ...header, ...applyStaleness({ level: 'nothingFound', detail: emptyDetail }, isStale) },
    ];
  }
  return isStale
    ? [...findings, { ...header, level: 'unknown', detail: 'Stale. There may be others.' }]
    : findings;
}

function checkAreas(input: BriefingInput, subject: AirspaceSubject): Finding[] {
  const findings = listMatches(input, subject.layers).map((match) => convertMatch(match, input));
  return addCoverageFinding(findings, input, subject);
}

function isActiveWithinLookahead(match: AirspaceMatch, currentTime: Date): boolean {
  const activeTime =
    match.kind === 'tfr' ? findNextActiveTime(match.area.schedules, currentTime) : null;
  return activeTime !== null && activeTime.getTime() - currentTime.getTime() <= LOOKAHEAD_MS;
}

export function checkTfrs(input: BriefingInput): Finding[] {
  const labels = { title: 'TFRs', regulation: '14 CFR 107.47', link: 'tfrList' } as const;
  const findings = listMatches(input, ['tfr'])
    .filter((match) => isActiveWithinLookahead(match, input.currentTime))
    .map((match): Finding => ({ ...convertMatch(match, input), link: labels.link }));

  const unparsedCount = input.airspace?.textOnlyTfrs.filter((tfr) => !tfr.isParsed).length ?? 0;
  if (unparsedCount > 0) {
    findings.push({
      ...labels,
      topic: 'airspace',
      level: 'unknown',
      title: 'Unreadable TFRs',
      detail: `${formatCount(unparsedCount, 'TFR')} couldn't be read and may cover this site.`,
      dataTimestamp: input.airspace?.layers.tfr?.checkedAt ?? null,
    });
  }
  const emptyDetail = 'None mapped within 1 NM in the next 2 hours. Some TFRs have no outline.';
  return addCoverageFinding(findings, input, { ...labels, layers: ['tfr'], emptyDetail });
}

/** Without terrain data, a restriction over the site with an MSL floor may start at any height. */
export function hasMslFloor({ airspace, currentTime }: BriefingInput): boolean {
  return (airspace?.matches ?? []).some(
    (match) =>
      match.kind !== 'grid' &&
      match.distanceNm === 0 &&
      classifyFloor(match.area.floor) === 'msl' &&
      (match.kind !== 'tfr' || isActiveWithinLookahead(match, currentTime)),
  );
}

export function checkSpecialUseAreas(input: BriefingInput): Finding[] {
  return checkAreas(input, {
    title: 'Prohibited and restricted areas',
    regulation: '14 CFR 107.45',
    layers: ['special-use'],
    emptyDetail: 'None at this site.',
  });
}

export function checkSecurityRestrictions(input: BriefingInput): Finding[] {
  return checkAreas(input, {
    title: 'Security restrictions',
    regulation: '14 CFR 99.7',
    layers: ['security-restrictions', 'security-restrictions-part-time'],
    emptyDetail: 'None at this site.',
  });
}

export function checkStadiums(input: BriefingInput): Finding[] {
  return checkAreas(input, {
    title: 'Stadiums',
    regulation: '14 CFR 99.7',
    layers: ['stadiums'],
    emptyDetail: 'None within 3 NM.',
  });
}

export function checkControlledAirspace(input: BriefingInput): Finding[] {
  const findings = checkAreas(input, {
    title: 'Controlled airspace',
    regulation: '14 CFR 107.41',
    layers: ['class-airspace', 'facility-map'],
    emptyDetail: 'No Class B, C, D or E surface area at this site.',
  });
  const hasGridCell = listMatches(input, ['facility-map']).length > 0;
  const isGridLoaded = Boolean(input.airspace?.layers['facility-map']);
  return findings.map((finding) => {
    if (finding.level !== 'actionNeeded') return finding;
    if (hasGridCell) return { ...finding, link: 'laancProviders' };
    // Without a grid cell, the FAA has not pre-approved any altitude.
    return {
      ...finding,
      link: 'laancProviders',
      title: `${finding.title}, ${isGridLoaded ? 'no grid ceiling' : 'grid ceiling unknown'}`,
      altitudeLimitFt: 0,
    };
  });
}
