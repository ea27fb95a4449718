import type { FindingLevel } from '@drone-pilot/domain/briefing/briefing';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { STATUS_ICONS } from '../../components/briefing/site-figure';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { layoutStyles, SPACING } from '../../ui/theme';

const LEVEL_TONES = {
  restricted: 'danger',
  actionNeeded: 'warning',
  caution: 'warning',
  unknown: 'neutral',
  nothingFound: 'accent',
} as const;

interface FindingLineProps {
  level: FindingLevel;
  title: string;
  detail?: string;
}

/** A finding as one sentence, without its link and regulation. */
export function FindingLine({ level, title, detail }: FindingLineProps): ReactNode {
  const tone = LEVEL_TONES[level];
  return (
    <View style={styles.line}>
      <Icon icon={STATUS_ICONS[tone]} color={tone} size={18} />
      <Text variant="label" style={layoutStyles.fill}>
        {title}
        {detail !== undefined && <Text variant="caption">: {detail}</Text>}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: 'row', gap: SPACING.sm } });
