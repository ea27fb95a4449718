import { describeManualSite, type Briefing } from '@drone-pilot/domain/briefing/briefing';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MaxHeightFigure } from '../../components/briefing/max-height-figure';
import { Text } from '../../ui/text';

/** The maximum height of a checklist's briefing, with a warning if its site was chosen manually. */
export function AltitudeLimit({ briefing }: { briefing: Briefing }): ReactNode {
  const manualSiteNote = describeManualSite(briefing);
  return (
    <View accessible>
      <MaxHeightFigure briefing={briefing} />
      {manualSiteNote !== null && (
        <Text variant="label" color="warning">
          {manualSiteNote}
        </Text>
      )}
    </View>
  );
}
