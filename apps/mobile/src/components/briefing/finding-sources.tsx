import {
  describeFindingBasis,
  isEmptyFinding,
  type Briefing,
} from '@drone-pilot/domain/briefing/briefing';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../ui/controls/touchable';
import { Icon } from '../../ui/icon';
import { SectionBlock } from '../../ui/layout/section-block';
import { Text } from '../../ui/text';
import { createThemedStyles, layoutStyles, SPACING } from '../../ui/theme';

/** A row that expands to every check of `briefing`, with its regulation and the age of its data. */
export function FindingSources({
  briefing,
}: {
  briefing: Pick<Briefing, 'createdAt' | 'findings'>;
}): ReactNode {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={[layoutStyles.row, styles.row]}
      >
        <Text variant="label" color="accent" style={layoutStyles.fill}>
          Rules and data age
        </Text>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="accent" />
      </Touchable>
      {isExpanded && (
        <SectionBlock>
          {briefing.findings.map((finding, index) => (
            <View key={index} accessible>
              <Text variant="label">{finding.title}</Text>
              {isEmptyFinding(finding) && <Text variant="caption">{finding.detail}</Text>}
              <Text variant="code" color="textMuted">
                {describeFindingBasis(finding, briefing)}
              </Text>
            </View>
          ))}
        </SectionBlock>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingHorizontal: SPACING.md, borderBottomWidth: 1, borderBottomColor: colors.rule },
}));
