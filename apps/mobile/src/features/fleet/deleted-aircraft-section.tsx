import { joinDetails } from '@drone-pilot/domain/values/text';
import { listDeletedAircraft } from '@drone-pilot/local-store/repositories/aircraft-repository';
import { COMPANY_COPY_TOPIC } from '@drone-pilot/local-store/repositories/company-copy';
import type { ReactNode } from 'react';
import { useLocalQuery } from '../../session/local-queries';
import { ListRow } from '../../ui/layout/list-row';
import { Section } from '../../ui/layout/section';
import { openAircraft } from './aircraft-route';

export function DeletedAircraftSection(): ReactNode {
  const references = useLocalQuery(
    ['drone', 'defect', 'serviceEntry', 'incident', COMPANY_COPY_TOPIC],
    ['deleted-aircraft'],
    listDeletedAircraft,
  ).data;
  if (!references?.length) return null;
  return (
    <Section title="Deleted" detail="History kept">
      {references.map(({ droneId, droneNickname, droneModel, registration }) => (
        <ListRow
          key={droneId}
          title={droneNickname}
          subtitle={joinDetails([droneModel, registration])}
          onPress={() => openAircraft(droneId)}
        />
      ))}
    </Section>
  );
}
