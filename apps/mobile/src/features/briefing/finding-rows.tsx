import {
  describeFindingBasis,
  type Briefing,
  type Finding,
} from '@drone-pilot/domain/briefing/briefing';
import type { Position } from '@drone-pilot/domain/values/position';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Linking, View } from 'react-native';
import { Text } from '../../ui/text';
import { createThemedStyles, layoutStyles, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/controls/touchable';
import { LevelBadge } from './level-badge';

const LAANC_PROVIDERS_URL = 'https://www.faa.gov/uas/getting_started/laanc';

const LINKS: Record<
  NonNullable<Finding['link']>,
  { label: string; openLink: (position: Position) => void }
> = {
  laancProviders: {
    label: 'LAANC providers (FAA)',
    openLink: () => void Linking.openURL(LAANC_PROVIDERS_URL),
  },
  tfrList: { label: 'TFRs without an outline', openLink: () => router.push('/tfrs') },
  notams: {
    label: 'Read the NOTAMs',
    openLink: (position) => router.push({ pathname: '/notams', params: position }),
  },
};

interface FindingRowsProps {
  briefing: Briefing;
  findings: Finding[];
  /** A stored briefing has no links, since they would open today's data. */
  hasLinks: boolean;
}

export function FindingRows({ briefing, findings, hasLinks }: FindingRowsProps): ReactNode {
  const styles = useStyles();
  return findings.map((finding, index) => {
    // Consecutive findings with the same link show it once, after the last of them.
    const link =
      hasLinks && finding.link && finding.link !== findings[index + 1]?.link
        ? LINKS[finding.link]
        : null;
    return (
      <View key={index} style={styles.row}>
        <View accessible style={styles.texts}>
          <View style={[layoutStyles.wrappingRow, styles.header]}>
            <Text variant="strong" style={styles.title}>
              {finding.title}
            </Text>
            <LevelBadge level={finding.level} />
          </View>
          <Text variant="caption">{finding.detail}</Text>
          <Text variant="code" color="textMuted">
            {describeFindingBasis(finding, briefing)}
          </Text>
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
  header: { alignItems: 'center', justifyContent: 'space-between' },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  link: { alignSelf: 'flex-start', marginBottom: -SPACING.md },
  linkLabel: { textDecorationLine: 'underline' },
}));
