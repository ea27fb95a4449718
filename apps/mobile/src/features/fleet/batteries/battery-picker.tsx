import { listFittingBatteries, type Battery } from '@drone-pilot/domain/batteries/battery';
import { getLimitWarning } from '@drone-pilot/domain/batteries/battery-statistics';
import {
  getBatteryReference,
  type BatteryReference,
} from '@drone-pilot/domain/batteries/battery-use';
import { getBatteryStatistics } from '@drone-pilot/local-store/batteries/battery-repository';
import { useState, type ReactNode } from 'react';
import { uniqueBy } from 'remeda';
import type { FieldProps } from '../../../forms/field-frame';
import { MultiChoiceField } from '../../../forms/multi-choice-field';
import { useLocalQuery } from '../../../session/local-queries';
import { Notice } from '../../../ui/status/notice';

function LimitNotice({ battery }: { battery: Battery }): ReactNode {
  const statistics = useLocalQuery(['log'], ['battery-statistics', battery.id], (store) =>
    getBatteryStatistics(store, battery.id),
  ).data;
  const warning = statistics && getLimitWarning({ ...battery, ...statistics });
  return warning ? <Notice tone="warning" message={`${battery.name}. ${warning}`} /> : null;
}

interface BatteryPickerProps extends FieldProps<BatteryReference[]> {
  /** Every battery of the pilot. */
  batteries: Battery[];
  droneId: string | null;
}

/**
 * Offers the batteries that fit `droneId`, and any other that is already chosen, even a deleted one.
 * It renders nothing if there is none.
 */
export function BatteryPicker({
  batteries,
  droneId,
  value,
  onChange,
  ...fieldProps
}: BatteryPickerProps): ReactNode {
  const [initialValue] = useState(value);
  const fittingBatteries = listFittingBatteries(batteries, droneId).map(getBatteryReference);
  const choices = uniqueBy(
    [...fittingBatteries, ...initialValue, ...value],
    ({ batteryId }) => batteryId,
  );
  if (choices.length === 0) return null;

  const selectedIds = value.map(({ batteryId }) => batteryId);
  return (
    <>
      <MultiChoiceField
        {...fieldProps}
        options={choices.map(({ batteryId, name }) => ({ value: batteryId, label: name }))}
        value={selectedIds}
        onChange={(ids) => onChange(choices.filter(({ batteryId }) => ids.includes(batteryId)))}
      />
      {batteries
        .filter(({ id, usageLimit }) => usageLimit !== null && selectedIds.includes(id))
        .map((battery) => (
          <LimitNotice key={battery.id} battery={battery} />
        ))}
    </>
  );
}
