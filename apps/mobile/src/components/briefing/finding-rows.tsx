import {
  describeFindingBasis,
  type Briefing,
  type Finding,
} from '@drone-pilot/domain/briefing/briefing';
import { mergeMissingDataFindings } from '@drone-pilot/domain/briefing/data-gap';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RowContent } from '../../ui/row-content';
import { Text } from '../../ui/text';
import { createThemedStyles, layoutStyles, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/controls/touchable';
import { getFindingLink } from './finding-link';
import { LevelBadge } from './level-badge';

interface FindingRowsProps {
  briefing: Pick<Briefing, 'createdAt' | 'position'>;
  findings: Finding[];
  /** A stored briefing has no links, since they would open today's data. */
  hasLinks: boolean;
  /** False where FindingSources has them. An unknown finding always gives the age of its data. */
  hasCitations?: boolean;
}

export function FindingRows({
  briefing,
  findings,
  hasLinks,
  hasCitations = true,
}: FindingRowsProps): ReactNode {
  const styles = useStyles();
  const rows = hasCitations ? findings : mergeMissingDataFindings(findings);
  const links = hasLinks ? rows.map(getFindingLink) : [];
  return rows.map((finding, index) => {
    // Consecutive findings with the same link show it once, after the last of them.
    const link = links[index]?.label !== links[index + 1]?.label && links[index];
    return (
      <View key={index} style={styles.row}>
        <View accessible style={styles.texts}>
          <View style={layoutStyles.row}>
            <RowContent trailing={<LevelBadge finding={finding} />}>
              <Text role="heading" aria-level={3} variant="strong">
                {finding.title}
              </Text>
            </RowContent>
          </View>
          <Text variant="caption">{finding.detail}</Text>
          {(hasCitations || (finding.level === 'unknown' && finding.dataTimestamp !== null)) && (
            <Text variant="code" color="textMuted">
              {describeFindingBasis(finding, briefing)}
            </Text>
          )}
        </View>
        {link && (
          <Touchable
            role="link"
            onPress={() => link.openLink(briefing.position)}
            style={styles.link}
          >
            <Text variant="label" color="accent" style={styles.linkLabel}>
              {link.label}
            </Text>
          </Touchable>
        )}
      </View>
    );
  });
}

const useStyles = createThemedStyles((colors) => ({
  row: { padding: SPACING.md, borderBottomWidth: 1, borderBottomColor: colors.rule },
  texts: { gap: SPACING.xs },
  link: { alignSelf: 'flex-start', marginBottom: -SPACING.md },
  linkLabel: { textDecorationLine: 'underline' },
}));
