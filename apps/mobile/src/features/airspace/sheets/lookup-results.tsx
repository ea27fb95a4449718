import type { AirspaceLookup } from '@drone-pilot/domain/airspace/matches/airspace-match';
import { getCoverageWarning } from '@drone-pilot/domain/airspace/coverage/data-coverage';
import { describeMatch } from '@drone-pilot/domain/airspace/matches/match-description';
import { rankMatches } from '@drone-pilot/domain/airspace/matches/match-level';
import type { Position } from '@drone-pilot/domain/values/position';
import { joinDetails } from '@drone-pilot/domain/values/text';
import type { ReactNode } from 'react';
import { unique } from 'remeda';
import { Text } from '../../../ui/text';
import { UnknownNotice } from '../../../ui/status/unknown-notice';
import { useCurrentTime } from '../../../ui/use-current-time';
import { AirspaceDataNotices } from '../airspace-data-notices';
import { hasSampleLayer, listMissingLayers, listStaleWarnings } from '../layer-status-text';
import { MatchRow } from './match-row';
import { SheetRow } from '../sheet-row';

/** Lists every match, including those of hidden layers. */
export function LookupResults({
  position,
  lookup,
}: {
  position: Position;
  lookup: AirspaceLookup;
}): ReactNode {
  const currentTime = useCurrentTime();
  const { layers: statuses } = lookup;
  const matches = rankMatches(lookup.matches, currentTime);
  const titles = matches.map((match) => describeMatch(match, currentTime).title);
  const hasAllLayers = listMissingLayers(statuses).length === 0;
  const coverageWarning = getCoverageWarning(position);
  const isComplete = hasAllLayers && coverageWarning === null;
  const hasNotices =
    !isComplete || hasSampleLayer(statuses) || listStaleWarnings(statuses, currentTime).length > 0;
  return (
    <>
      {matches.length > 1 && (
        <SheetRow>
          <Text variant="strong">{joinDetails(unique(titles))}</Text>
        </SheetRow>
      )}
      {hasNotices && (
        <SheetRow>
          {coverageWarning !== null && <UnknownNotice message={coverageWarning} />}
          <AirspaceDataNotices statuses={statuses} />
        </SheetRow>
      )}
      {matches.map((match, index) => (
        <MatchRow key={index} match={match} statuses={statuses} currentTime={currentTime} />
      ))}
      {matches.length === 0 && isComplete && (
        <SheetRow>
          <Text role="heading" aria-level={3} variant="strong">
            Nothing found at this point
          </Text>
          <Text>
            This isn't a clearance. NOTAMs, TFRs without an outline, park rules and local laws can
            still apply.
          </Text>
        </SheetRow>
      )}
    </>
  );
}
