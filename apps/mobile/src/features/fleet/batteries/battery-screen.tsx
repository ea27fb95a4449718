import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RecordFormLoader } from '../../../forms/record-form-loader';
import { QueryContent } from '../../../ui/status/query-content';
import { BatteryForm } from './battery-form';
import type { BatteryParams } from './battery-route';
import { useBatteries } from './use-batteries';

export function BatteryScreen(): ReactNode {
  const { id, droneId } = useLocalSearchParams<BatteryParams>();
  const draftKey = `battery:${id ?? droneId ?? 'new'}`;
  return (
    <QueryContent query={useBatteries()}>
      {(batteries) => (
        <RecordFormLoader recordType="battery" recordId={id} draftKey={draftKey}>
          {(battery, draft) => (
            <BatteryForm battery={battery} batteries={batteries} droneId={droneId} draft={draft} />
          )}
        </RecordFormLoader>
      )}
    </QueryContent>
  );
}
