import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { IdentifierField } from '../../forms/text-field';
import { Chip } from '../../ui/controls/chip';
import { Section } from '../../ui/layout/section';
import { layoutStyles } from '../../ui/theme';
import type { PreviewSectionProps } from './preview-section-props';

/** An airline pilot's logbook has hundreds of aircraft. */
const MAX_CHIP_COUNT = 30;

/** Asks which aircraft of a logbook with crewed flights are drones. */
export function DroneSelectionSection({
  preview,
  choices,
  onChange,
}: PreviewSectionProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  const { aircraftLabels } = preview;
  const { droneLabels = [] } = choices;
  if (aircraftLabels.length === 0) return null;

  function toggleAircraft(label: string): void {
    const otherLabels = droneLabels.filter((droneLabel) => droneLabel !== label);
    onChange({ droneLabels: droneLabels.includes(label) ? otherLabels : [...otherLabels, label] });
  }

  const matchingLabels = aircraftLabels.filter((label) =>
    label.toLowerCase().includes(searchText.trim().toLowerCase()),
  );
  return (
    <Section
      title="Which are drones?"
      detail={`${droneLabels.length} of ${aircraftLabels.length}`}
      isPadded
    >
      {aircraftLabels.length > MAX_CHIP_COUNT && (
        <IdentifierField
          label="Find an aircraft"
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
            isSelected={droneLabels.includes(label)}
            onPress={() => toggleAircraft(label)}
          />
        ))}
      </View>
    </Section>
  );
}
