import { isEmptyFinding, type Finding } from '@drone-pilot/domain/briefing/briefing';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LevelBadge } from '../../../../components/briefing/level-badge';
import { Touchable } from '../../../../ui/controls/touchable';
import { RowContent } from '../../../../ui/row-content';
import { Text } from '../../../../ui/text';
import { createThemedStyles, layoutStyles, RADIUS, SPACING } from '../../../../ui/theme';
import { openBriefing } from '../../../briefing/briefing-route';
import { useRunController, useRunState } from '../state/run-context';

const MAX_FINDING_COUNT = 3;

/** The key of the checklist item that each topic informs. */
const ITEM_KEYS: Record<Finding['topic'], string> = {
  airspace: 'airspace',
  weather: 'weather',
  visibility: 'visibility',
  daylight: 'lighting',
  documents: 'documents',
};

/** The worst findings that inform the item `itemKey`. They never answer it. */
export function ItemFindings({ itemKey }: { itemKey: string }): ReactNode {
  const styles = useStyles();
  const { runId } = useRunController();
  const briefing = useRunState(({ site }) => site.briefing);
  const itemFindings = briefing?.findings.filter(({ topic }) => ITEM_KEYS[topic] === itemKey) ?? [];
  if (!briefing || itemFindings.length === 0) return null;

  const notableFindings = itemFindings.filter((finding) => !isEmptyFinding(finding));
  const findings = notableFindings.length > 0 ? notableFindings : itemFindings;
  const omittedCount = findings.length - MAX_FINDING_COUNT;
  return (
    <Touchable onPress={() => openBriefing(briefing, runId)} style={styles.panel}>
      {findings.slice(0, MAX_FINDING_COUNT).map((finding, index) => (
        <View key={index}>
          <View style={layoutStyles.row}>
            <RowContent trailing={<LevelBadge finding={finding} />}>
              <Text variant="label">{finding.title}</Text>
            </RowContent>
          </View>
          {index === 0 && <Text variant="caption">{finding.detail}</Text>}
        </View>
      ))}
      <Text variant="label" color="accent" style={styles.link}>
        {omittedCount > 0 ? `${omittedCount} more in the full briefing` : 'Full briefing'}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.background,
  },
  link: { textDecorationLine: 'underline' },
}));
