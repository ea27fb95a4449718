import { describeUsage } from '@drone-pilot/domain/company/company-currency';
import {
  buildCompanyAircraftReport,
  type CompanyAircraft,
} from '@drone-pilot/domain/company/company-fleet';
import { joinDetails } from '@drone-pilot/domain/values/text';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { partition } from 'remeda';
import { CopyAgeText } from '../../components/company/copy-age-text';
import { DRONE_TYPE_ICONS } from '../../components/fleet/drone-type-display';
import { AlertLines } from '../../components/maintenance/aircraft-alerts';
import { useUserSession } from '../../session/user-session';
import { ListRow } from '../../ui/layout/list-row';
import { Screen } from '../../ui/layout/screen';
import { Section } from '../../ui/layout/section';
import { EmptyState } from '../../ui/status/empty-state';
import { Text } from '../../ui/text';
import { OnlineButton } from '../company/company-action-button';
import { openCompanyAircraft } from '../company/company-routes';
import { ConnectionNotice } from '../company/connection-notice';
import { MemberGuard, type CompanyCopyProps } from '../company/member-guard';
import { refreshCompanyQueries } from '../company/use-company-action';
import { useCurrentDate } from '../../ui/use-current-time';

function AircraftSection({
  title,
  aircraft,
}: {
  title: string;
  aircraft: CompanyAircraft[];
}): ReactNode {
  const currentDate = useCurrentDate();
  if (aircraft.length === 0) return null;
  return (
    <Section title={title} detail={String(aircraft.length)}>
      {aircraft.map((records) => {
        const { id, type, nickname, model, registration, retired } = records.drone;
        const { totalUsage, alerts } = buildCompanyAircraftReport(records, currentDate);
        return (
          <ListRow
            key={id}
            icon={DRONE_TYPE_ICONS[type]}
            title={nickname}
            subtitle={joinDetails([model, registration])}
            onPress={() => openCompanyAircraft(id)}
          >
            <Text variant="code">{describeUsage(totalUsage)}</Text>
            {!retired && <AlertLines alerts={alerts} />}
          </ListRow>
        );
      })}
    </Section>
  );
}

function CompanyFleet({ copy, isEditable }: CompanyCopyProps): ReactNode {
  const { queryClient } = useUserSession();
  const [retiredAircraft, activeAircraft] = partition(copy.aircraft, ({ drone }) => drone.retired);
  return (
    <Screen
      title="Company fleet"
      onRefresh={() => refreshCompanyQueries(queryClient)}
      footer={
        isEditable && (
          <OnlineButton
            label="Add drone"
            icon={Plus}
            onPress={() => router.push('/company-drone')}
          />
        )
      }
    >
      {isEditable && <ConnectionNotice />}
      <CopyAgeText copy={copy} />
      {copy.aircraft.length === 0 && (
        <EmptyState
          icon={DRONE_TYPE_ICONS.multirotor}
          title="No company drones yet"
          message="Once the owner adds one, every member can pick it in checklists and log entries."
        />
      )}
      <AircraftSection title="In service" aircraft={activeAircraft} />
      <AircraftSection title="Retired" aircraft={retiredAircraft} />
    </Screen>
  );
}

export function CompanyFleetScreen(): ReactNode {
  return <MemberGuard>{(props) => <CompanyFleet {...props} />}</MemberGuard>;
}
