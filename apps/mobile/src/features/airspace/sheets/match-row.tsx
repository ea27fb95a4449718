import type { LayerStatuses } from '@drone-pilot/domain/airspace/airspace-layer';
import type { AirspaceMatch } from '@drone-pilot/domain/airspace/matches/airspace-match';
import { describeMatch } from '@drone-pilot/domain/airspace/matches/match-description';
import type { MatchLevel } from '@drone-pilot/domain/airspace/matches/match-level';
import { joinDetails } from '@drone-pilot/domain/values/text';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../ui/status/badge';
import { Text } from '../../../ui/text';
import { layoutStyles, type Tone } from '../../../ui/theme';
import { describeDataDate } from '../layer-status-text';
import { TfrText } from '../tfr-list/tfr-text';
import { SheetRow } from '../sheet-row';

const LEVEL_BADGES: Record<MatchLevel, { label: string; tone: Tone }> = {
  restricted: { label: 'Restricted', tone: 'danger' },
  actionNeeded: { label: 'Authorization', tone: 'warning' },
  caution: { label: 'Caution', tone: 'warning' },
  overhead: { label: 'Overhead', tone: 'accent' },
  information: { label: 'Information', tone: 'accent' },
};

interface MatchRowProps {
  match: AirspaceMatch;
  statuses: LayerStatuses;
  currentTime: Date;
}

export function MatchRow({ match, statuses, currentTime }: MatchRowProps): ReactNode {
  const { level, title, name, meaning, details, regulation, layer } = describeMatch(
    match,
    currentTime,
  );
  return (
    <SheetRow>
      <View style={[layoutStyles.wrappingRow, styles.heading]}>
        <Text role="heading" aria-level={3} variant="strong" style={styles.title}>
          {title}
        </Text>
        <Badge {...LEVEL_BADGES[level]} />
      </View>
      {name !== '' && (
        <Text variant="label" color="textMuted">
          {name}
        </Text>
      )}
      <Text>{meaning}</Text>
      {details.length > 0 && <Text variant="code">{details.join('\n')}</Text>}
      <Text variant="caption" color="textMuted">
        {joinDetails([regulation, describeDataDate(statuses, layer)])}
      </Text>
      {match.kind === 'tfr' && <TfrText tfr={match.tfr} />}
    </SheetRow>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', justifyContent: 'space-between' },
  title: { flexShrink: 1 },
});
