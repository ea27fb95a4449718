import { isEmptyFinding, type Briefing, type Finding } from '@drone-pilot/domain/briefing/briefing';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { partition } from 'remeda';
import { FindingRows } from '../../components/briefing/finding-rows';
import { Text } from '../../ui/text';
import { createThemedStyles, SPACING } from '../../ui/theme';

/** The key of the checklist item that each topic informs. */
const ITEM_KEYS: Record<Finding['topic'], string> = {
  airspace: 'airspace',
  weather: 'weather',
  visibility: 'visibility',
  daylight: 'lighting',
  documents: 'documents',
};

/** The findings that inform the checklist item `itemKey`. They never answer it. */
export const ItemFindings = memo(function ItemFindings({
  briefing,
  itemKey,
}: {
  briefing: Briefing;
  itemKey: string;
}): ReactNode {
  const styles = useStyles();
  const findings = briefing.findings.filter((finding) => ITEM_KEYS[finding.topic] === itemKey);
  if (findings.length === 0) return null;

  const [emptyFindings, notableFindings] = partition(findings, isEmptyFinding);
  return (
    <View style={styles.panel}>
      <FindingRows briefing={briefing} findings={notableFindings} hasLinks />
      {emptyFindings.length > 0 && (
        <View style={styles.summary}>
          <Text variant="overline" color="textMuted">
            Briefing found nothing
          </Text>
          {emptyFindings.map(({ title, detail }) => (
            <Text key={title} variant="caption">
              <Text variant="label">{title}:</Text> {detail}
            </Text>
          ))}
        </View>
      )}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  panel: { borderLeftWidth: 3, borderLeftColor: colors.accent, backgroundColor: colors.background },
  summary: { gap: SPACING.xs, padding: SPACING.md },
}));
