import type { AircraftRecords } from '@drone-pilot/domain/maintenance/aircraft-report';
import { findRecord } from '@drone-pilot/local-store/records/record-repository';
import type { LocalRecord } from '@drone-pilot/local-store/records/record-tables';
import { findAircraftRecords } from '@drone-pilot/local-store/repositories/aircraft-repository';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RecordFormLoader } from '../../forms/record-form-loader';
import type { FormDraft } from '../../forms/use-record-form';
import { useLocalQuery } from '../../session/local-queries';
import { NotFoundScreen } from '../../ui/layout/not-found-screen';
import { QueryContent } from '../../ui/status/query-content';

type MaintenanceRecordType = 'maintenanceTask' | 'defect' | 'serviceEntry';

export interface MaintenanceFormProps<Type extends MaintenanceRecordType> {
  /** Null for a new record. */
  record: LocalRecord<Type> | null;
  draft: FormDraft;
  aircraft: AircraftRecords;
}

interface MaintenanceFormLoaderProps<Type extends MaintenanceRecordType> {
  recordType: Type;
  /** Separates the drafts of new records that have different prefilled values. */
  prefillKey?: string;
  children: (props: MaintenanceFormProps<Type>) => ReactNode;
}

/** Reads the record of the route's `id` and its aircraft, or only the aircraft of `droneId`, once. */
export function MaintenanceFormLoader<Type extends MaintenanceRecordType>({
  recordType,
  prefillKey = 'new',
  children,
}: MaintenanceFormLoaderProps<Type>): ReactNode {
  const { id, droneId = '' } = useLocalSearchParams<{ id?: string; droneId?: string }>();
  const draftKey = `${recordType}:${id ?? `${prefillKey}:${droneId}`}`;
  const aircraftQuery = useLocalQuery([], ['form-aircraft', draftKey], async (store) => {
    const record = id ? await findRecord<MaintenanceRecordType>(store, recordType, id) : null;
    return findAircraftRecords(store, record?.droneId ?? droneId);
  });
  return (
    <RecordFormLoader recordType={recordType} recordId={id} draftKey={draftKey}>
      {(record, draft) => (
        <QueryContent query={aircraftQuery}>
          {(aircraft) => (aircraft ? children({ record, draft, aircraft }) : <NotFoundScreen />)}
        </QueryContent>
      )}
    </RecordFormLoader>
  );
}
