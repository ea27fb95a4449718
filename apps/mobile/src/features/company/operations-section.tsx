import { formatCount } from '@drone-pilot/domain/values/text';
import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileText from 'lucide-react-native/icons/file-text';
import ListPlus from 'lucide-react-native/icons/list-plus';
import type { ReactNode } from 'react';
import { DRONE_TYPE_ICONS } from '../../components/fleet/drone-type-display';
import { useCompanyCopy } from '../../session/company-copy-queries';
import { ListRow } from '../../ui/layout/list-row';
import { Section } from '../../ui/layout/section';

export function CompanyFleetRow(): ReactNode {
  const activeAircraft = useCompanyCopy().data?.aircraft.filter(({ drone }) => !drone.retired);
  return (
    <ListRow
      icon={DRONE_TYPE_ICONS.multirotor}
      title="Company fleet"
      subtitle={activeAircraft && `${formatCount(activeAircraft.length, 'drone')} in service`}
      onPress={() => router.push('/company/fleet')}
    />
  );
}

export function OperationsSection({ hasOwnerRows }: { hasOwnerRows: boolean }): ReactNode {
  const copy = useCompanyCopy().data ?? undefined;
  return (
    <Section title="Operations">
      <CompanyFleetRow />
      <ListRow
        icon={ListPlus}
        title="Company checklist items"
        subtitle={copy && formatCount(copy.checklistItems.length, 'item')}
        onPress={() => router.push('/company/items')}
      />
      {hasOwnerRows && (
        <>
          <ListRow
            icon={ClipboardList}
            title="Checklist records"
            subtitle="Flown for the company"
            onPress={() => router.push('/company/runs')}
          />
          <ListRow
            icon={FileText}
            title="Insurer's report"
            subtitle="One PDF for any period"
            onPress={() => router.push('/company/report')}
          />
        </>
      )}
    </Section>
  );
}
