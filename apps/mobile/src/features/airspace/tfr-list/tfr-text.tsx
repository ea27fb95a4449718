import type { Tfr } from '@drone-pilot/domain/airspace/tfr';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../ui/icon';
import { Text } from '../../../ui/text';
import { layoutStyles } from '../../../ui/theme';
import { Touchable } from '../../../ui/controls/touchable';

const PREVIEW_LINE_COUNT = 5;

interface TfrTextProps {
  tfr: Pick<Tfr, 'id' | 'text'>;
  isInitiallyExpanded: boolean;
}

/** The notice as published. */
export function TfrText({ tfr, isInitiallyExpanded }: TfrTextProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  if (tfr.text === '') return null;
  return (
    <>
      <Text
        selectable={isExpanded}
        variant="code"
        numberOfLines={isExpanded ? undefined : PREVIEW_LINE_COUNT}
      >
        {tfr.text}
      </Text>
      <Touchable
        aria-label={`Full text of TFR ${tfr.id}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={[layoutStyles.row, styles.toggle]}
      >
        <Text variant="label" color="accent">
          Full text
        </Text>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="accent" size={18} />
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({ toggle: { justifyContent: 'flex-start' } });
