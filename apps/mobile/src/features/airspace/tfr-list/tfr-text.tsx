import type { Tfr } from '@drone-pilot/domain/airspace/tfr';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../ui/icon';
import { Text } from '../../../ui/text';
import { layoutStyles } from '../../../ui/theme';
import { Touchable } from '../../../ui/controls/touchable';

interface TfrTextProps {
  tfr: Pick<Tfr, 'id' | 'text'>;
  /** The number of lines shown while the text is collapsed. */
  previewLineCount?: number;
}

/** The notice as published, collapsed at first. */
export function TfrText({ tfr, previewLineCount = 0 }: TfrTextProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  if (tfr.text === '') return null;
  return (
    <>
      {(isExpanded || previewLineCount > 0) && (
        <Text
          selectable={isExpanded}
          variant="code"
          numberOfLines={isExpanded ? undefined : previewLineCount}
        >
          {tfr.text}
        </Text>
      )}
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
