import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { IdentifierField } from '../../../forms/text-field';
import { Chip } from '../../../ui/controls/chip';
import { Section } from '../../../ui/layout/section';
import { layoutStyles } from '../../../ui/theme';

/** An airline pilot's logbook has hundreds of aircraft. */
const MAX_CHIP_COUNT = 30;

interface RowSelectionSectionProps {
  title: string;
  searchLabel: string;
  labels: string[];
  selectedLabels?: string[];
  onChange: (selectedLabels: string[]) => void;
}

/** Asks for the aircraft or the pilots whose rows are imported. */
export function RowSelectionSection({
  title,
  searchLabel,
  labels,
  selectedLabels = [],
  onChange,
}: RowSelectionSectionProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  if (labels.length === 0) return null;

  function toggleLabel(label: string): void {
    const otherLabels = selectedLabels.filter((selectedLabel) => selectedLabel !== label);
    onChange(selectedLabels.includes(label) ? otherLabels : [...otherLabels, label]);
  }

  const matchingLabels = labels.filter((label) =>
    label.toLowerCase().includes(searchText.trim().toLowerCase()),
  );
  return (
    <Section title={title} detail={`${selectedLabels.length} of ${labels.length}`} isPadded>
      {labels.length > MAX_CHIP_COUNT && (
        <IdentifierField
          label={searchLabel}
          hint={`The first ${MAX_CHIP_COUNT} matches are shown.`}
          value={searchText}
          onChange={setSearchText}
        />
      )}
      <View style={layoutStyles.wrappingRow}>
        {matchingLabels.slice(0, MAX_CHIP_COUNT).map((label) => (
          <Chip
            key={label}
            role="checkbox"
            label={label}
            isSelected={selectedLabels.includes(label)}
            onPress={() => toggleLabel(label)}
          />
        ))}
      </View>
    </Section>
  );
}
