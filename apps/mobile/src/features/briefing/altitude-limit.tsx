import {
  describeAltitudeLimit,
  describeManualSite,
  type Briefing,
} from '@drone-pilot/domain/briefing/briefing';
import { getSiteStatus } from '@drone-pilot/domain/briefing/site-status';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../ui/status/badge';
import { Text } from '../../ui/text';
import { layoutStyles } from '../../ui/theme';

export function AltitudeLimit({ briefing }: { briefing: Briefing }): ReactNode {
  const { limitFt, isUncertain } = briefing.altitudeLimit;
  const { airspaceStatus } = getSiteStatus(briefing);
  const needsAuthorization =
    airspaceStatus === 'authorizationRequired' || airspaceStatus === 'restricted';
  const manualSiteNote = describeManualSite(briefing);
  return (
    <View accessible>
      <Text variant="overline" color="textMuted">
        Lowest altitude limit
      </Text>
      <View style={[layoutStyles.wrappingRow, styles.figureRow]}>
        <Text variant="largeFigure" color={limitFt === 0 ? 'danger' : 'text'}>
          {limitFt} ft AGL
        </Text>
        {isUncertain && <Badge tone="unknown" label="May be lower" />}
        {needsAuthorization && limitFt > 0 && <Badge tone="warning" label="If authorized" />}
      </View>
      <Text variant="caption" color="textMuted">
        {describeAltitudeLimit(briefing.altitudeLimit)}
      </Text>
      {manualSiteNote !== null && (
        <Text variant="label" color="warning">
          {manualSiteNote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ figureRow: { alignItems: 'center' } });
