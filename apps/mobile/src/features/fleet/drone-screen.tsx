import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RecordFormLoader } from '../../forms/record-form-loader';
import { DroneForm } from './drone-form';

/** Edits the drone `id`, or adds one without that parameter. */
export function DroneScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return (
    <RecordFormLoader recordType="drone" recordId={id} draftKey={`drone:${id ?? 'new'}`}>
      {(drone, draft) => <DroneForm drone={drone} draft={draft} />}
    </RecordFormLoader>
  );
}
