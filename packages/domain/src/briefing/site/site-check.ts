import { isLayerStale, type AirspaceLayer } from '../../airspace/airspace-layer';
import type { AirspaceMatch } from '../../airspace/matches/airspace-match';
import { formatAge } from '../../values/time';
import type { Finding } from '../briefing';
import type { SiteInput } from '../briefing-input';
import { applyDataGap } from '../data-gap';

/** The part of a finding that depends on what is at the site. The check supplies the rest. */
export type SiteResult = Pick<Finding, 'level' | 'title' | 'detail'> & Partial<Finding>;

/** The fields of a result that restricts nothing. */
export const INFORMATION = { level: 'nothingFound', isInformational: true } as const;

export interface SiteCheck extends Pick<Finding, 'title' | 'regulation' | 'link'> {
  /** The check is unknown if one of these is missing or stale. */
  layers: AirspaceLayer[];
  /** The detail of the finding if there is no result. Without it, there is then no finding. */
  emptyDetail?: string;
  listResults: (input: SiteInput) => SiteResult[];
}

type MatchOf<Kind> = AirspaceMatch & { kind: Kind };

/** Returns the matches of `kinds` within `radiusNm` of the site, nearest first. */
export function listMatches<Kind extends AirspaceMatch['kind']>(
  { airspace }: SiteInput,
  kinds: readonly Kind[],
  radiusNm = 0,
): MatchOf<Kind>[] {
  return (airspace?.matches ?? []).filter(
    (match): match is MatchOf<Kind> =>
      match.distanceNm <= radiusNm && kinds.some((kind) => kind === match.kind),
  );
}

function describeLayerGap(
  { title, layers }: SiteCheck,
  { airspace, currentTime }: SiteInput,
): Pick<Finding, 'headline' | 'detail'> | null {
  for (const layer of layers) {
    const status = airspace?.layers[layer];
    if (!status) {
      return {
        headline: "Can't tell: airspace data is missing",
        detail: "This data isn't on this device yet. Connect to download it.",
      };
    }
    if (isLayerStale(layer, status, currentTime)) {
      return {
        headline: `Can't tell: ${title} last checked ${formatAge(status.checkedAt, currentTime)}`,
        detail: 'Stale. Connect to update it, or verify with the FAA.',
      };
    }
  }
  return null;
}

export function runSiteCheck(check: SiteCheck, input: SiteInput): Finding[] {
  const { layers, emptyDetail, listResults, ...labels } = check;
  const [dataTimestamp = null] = layers
    .flatMap((layer) => input.airspace?.layers[layer]?.checkedAt ?? [])
    .sort();
  const header = { topic: 'airspace', ...labels, dataTimestamp } as const;

  const findings = listResults(input).map((result): Finding => ({ ...header, ...result }));
  const hasAllLayers = layers.every((layer) => input.airspace?.layers[layer]);
  if (findings.length === 0 && emptyDetail && hasAllLayers) {
    findings.push({ ...header, level: 'nothingFound', detail: emptyDetail });
  }
  const gap = describeLayerGap(check, input);
  return applyDataGap(findings, gap && { ...header, ...gap });
}
