import {
  buildCompanyAircraftReport,
  findCompanyAircraft,
  type AircraftDetails,
  type CompanyAircraft,
} from '@drone-pilot/domain/company/company-fleet';
import { renderAircraftDocument } from '@drone-pilot/domain/maintenance/aircraft-document';
import type { HistoryEvent } from '@drone-pilot/domain/maintenance/aircraft-history';
import {
  describeRemoval,
  type AircraftReport,
} from '@drone-pilot/domain/maintenance/aircraft-report';
import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useAppServices } from '../../app-services';
import { CopyAgeText } from '../../components/company/copy-age-text';
import { AircraftDetailsSection, AircraftTotals } from '../../components/fleet/aircraft-summary';
import { HistorySection } from '../../components/maintenance/history-section';
import {
  MaintenanceSection,
  type MaintenanceActions,
} from '../../components/maintenance/maintenance-section';
import { useUserSession } from '../../session/user-session';
import { Button, IconButton } from '../../ui/controls/button';
import { DoubleTapGuard } from '../../ui/controls/double-tap-guard';
import { NotFoundScreen } from '../../ui/layout/not-found-screen';
import { Screen } from '../../ui/layout/screen';
import { Notice } from '../../ui/status/notice';
import { QueryContent } from '../../ui/status/query-content';
import { OnlineButton } from '../company/company-action-button';
import { openCompanyRun } from '../company/company-routes';
import { ConnectionNotice } from '../company/connection-notice';
import { MemberGuard, type CompanyCopyProps } from '../company/member-guard';
import { refetchForExport } from '../company/refetch-for-export';
import { refreshCompanyQueries } from '../company/use-company-action';
import { useCurrentDate } from '../../ui/use-current-time';
import { useWindUnit } from '../profile/use-wind-unit';
import { useCompanyAircraft } from './use-company-aircraft';

type AircraftProps = CompanyCopyProps & { aircraft: CompanyAircraft };

/** Opens the form of the record `id`, or of a new record for the aircraft `droneId`. */
function openForm(pathname: string, droneId: string, id?: string): void {
  router.push({ pathname, params: { droneId, id } });
}

function createMaintenanceActions(droneId: string): MaintenanceActions {
  return {
    onAddTask: () => openForm('/company-task', droneId),
    onOpenTask: (id) => openForm('/company-task', droneId, id),
    onAddDefect: () => openForm('/company-defect', droneId),
    onOpenDefect: (id) => openForm('/company-defect', droneId, id),
  };
}

function OwnerHistory({ copy, aircraft: { drone }, isEditable }: AircraftProps): ReactNode {
  const { documents } = useAppServices();
  const session = useUserSession();
  const windUnit = useWindUnit();
  const currentDate = useCurrentDate();
  const aircraftQuery = useCompanyAircraft(copy.company.id, drone.id);

  /** The hours end at a plan lapse, so the report is dated then. */
  function buildReport(records: AircraftDetails): AircraftReport {
    return buildCompanyAircraftReport(records, copy.planLapseDate ?? currentDate, records.noGoRuns);
  }

  const sharing = useMutation({
    meta: { errorTitle: "Couldn't share the record" },
    async mutationFn() {
      const records = await refetchForExport(session, aircraftQuery);
      if (!records) return;
      const html = renderAircraftDocument(buildReport(records), windUnit);
      await documents.sharePdf(`aircraft-${currentDate}.pdf`, html);
    },
  });

  function openEvent({ kind, recordId }: HistoryEvent): void {
    const run = aircraftQuery.data?.noGoRuns.find(({ id }) => id === recordId);
    const pathname = kind === 'service' ? '/company-service-entry' : '/company-defect';
    if (run) openCompanyRun(run.pilotId, run.id);
    else openForm(pathname, drone.id, recordId);
  }

  return (
    <QueryContent query={aircraftQuery}>
      {(records) => (
        <>
          <HistorySection
            history={buildReport(records).history}
            onOpenEvent={isEditable ? openEvent : undefined}
          />
          <Button
            variant="secondary"
            icon={Share}
            label="Share as PDF"
            isBusy={sharing.isPending}
            onPress={() => sharing.mutate()}
          />
        </>
      )}
    </QueryContent>
  );
}

function AircraftPage(props: AircraftProps): ReactNode {
  const { copy, aircraft, isOwner, isEditable } = props;
  const { queryClient } = useUserSession();
  const windUnit = useWindUnit();
  const report = buildCompanyAircraftReport(aircraft, useCurrentDate());
  const { id, nickname } = aircraft.drone;
  const removalText = describeRemoval(report);
  return (
    <>
      <Screen
        title={nickname}
        headerActions={
          isEditable && (
            <IconButton
              icon={Pencil}
              label="Edit aircraft"
              color="onBand"
              onPress={() => openForm('/company-drone', id, id)}
            />
          )
        }
        topBar={<AircraftTotals report={report} />}
        footer={
          isEditable && (
            <OnlineButton
              icon={Wrench}
              label="Log service"
              onPress={() => openForm('/company-service-entry', id)}
            />
          )
        }
        onRefresh={() => refreshCompanyQueries(queryClient)}
      >
        {isOwner && <ConnectionNotice />}
        <CopyAgeText copy={copy} />
        {removalText !== null && <Notice tone="neutral" message={removalText} />}
        <MaintenanceSection
          status={report}
          actions={isEditable ? createMaintenanceActions(id) : undefined}
        />
        <AircraftDetailsSection report={report} windUnit={windUnit} />
        {isOwner && <OwnerHistory {...props} />}
      </Screen>
      <DoubleTapGuard />
    </>
  );
}

export function CompanyAircraftScreen(): ReactNode {
  const { droneId } = useLocalSearchParams<{ droneId?: string }>();
  return (
    <MemberGuard>
      {(props) => {
        const aircraft = findCompanyAircraft(props.copy, droneId);
        return aircraft ? <AircraftPage {...props} aircraft={aircraft} /> : <NotFoundScreen />;
      }}
    </MemberGuard>
  );
}
