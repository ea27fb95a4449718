import {
  changeFormBatteries,
  getFormBatteryUses,
  setBatteryFlightCount,
} from '@drone-pilot/domain/logbook/form-batteries';
import { formatDuration } from '@drone-pilot/domain/values/duration';
import { parseWholeNumber } from '@drone-pilot/domain/values/form';
import { formatCount, joinDetails } from '@drone-pilot/domain/values/text';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../ui/controls/button';
import { Text } from '../../ui/text';
import { layoutStyles } from '../../ui/theme';
import { BatteryPicker } from '../fleet/batteries/battery-picker';
import { useBatteries } from '../fleet/batteries/use-batteries';
import type { LogSectionProps } from './log-section-props';

const SHARED_FLIGHT_HINT =
  'Flown together, so each gets the full time. If you swapped them, raise the number of flights.';

/** The batteries of the entry and, if it has several flights, how many of them each one flew. */
export function BatteryFields({ form }: LogSectionProps): ReactNode {
  const { values, updateValues } = form;
  const batteries = useBatteries().data;
  if (!batteries || values.isSimulator) return null;

  const uses = getFormBatteryUses(values);
  const entryFlightCount = parseWholeNumber(values.flightCount);
  return (
    <>
      <BatteryPicker
        label="Batteries"
        hint={entryFlightCount === 1 && uses.length > 1 ? SHARED_FLIGHT_HINT : undefined}
        batteries={batteries}
        droneId={values.droneId}
        {...form.getFieldProps('batteryUses')}
        onChange={(references) => updateValues(changeFormBatteries(values, references))}
      />
      {entryFlightCount > 1 &&
        uses.map(({ batteryId, name, flightCount, minutes }) => (
          <View key={batteryId} style={layoutStyles.row}>
            <View accessible style={layoutStyles.fill}>
              <Text variant="strong">{name}</Text>
              <Text variant="code" color="textMuted">
                {joinDetails([formatCount(flightCount, 'flight'), formatDuration(minutes)])}
              </Text>
            </View>
            <IconButton
              icon={Minus}
              label={`One flight fewer on ${name}`}
              isDisabled={flightCount <= 1}
              onPress={() =>
                updateValues(setBatteryFlightCount(values, batteryId, flightCount - 1))
              }
            />
            <IconButton
              icon={Plus}
              label={`One flight more on ${name}`}
              isDisabled={flightCount >= entryFlightCount}
              onPress={() =>
                updateValues(setBatteryFlightCount(values, batteryId, flightCount + 1))
              }
            />
          </View>
        ))}
    </>
  );
}
