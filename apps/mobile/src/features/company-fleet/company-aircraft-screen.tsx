import {
  buildCompanyAircraftReport,
  findCompanyAircraft,
  type AircraftDetails,
  type CompanyAircraft,
  type CompanyCopy,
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
import { useIsOnline } from '../../api/connectivity';
import { useAppServices } from '../../app-services';
import { CopyAgeText } from '../../components/company/copy-age-text';
import { AircraftDetailsSection, AircraftTotals } from '../../components/fleet/aircraft-summary';
import { HistorySection } from '../../components/maintenance/history-section';
import {
  MaintenanceSection,
  type MaintenanceActions,
} from '../../components/maintenance/maintenance-section';
import { useUserSession } from '../../session/user-session';
import { IconButton } from '../../ui/controls/button';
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

/** The hours end at a plan lapse, so the report is dated then. */
function buildOwnerReport(
  records: AircraftDetails,
  { planLapseDate }: CompanyCopy,
  currentDate: string,
): AircraftReport {
  return buildCompanyAircraftReport(records, planLapseDate ?? currentDate, records.noGoRuns);
}

function ShareButton({ copy, aircraft: { drone } }: AircraftProps): ReactNode {
  const { documents } = useAppServices();
  const session = useUserSession();
  const isOnline = useIsOnline();
  const windUnit = useWindUnit();
  const currentDate = useCurrentDate();
  const aircraftQuery = useCompanyAircraft(copy.company.id, drone.id);
  const sharing = useMutation({
    meta: { errorTitle: "Couldn't share the record" },
    async mutationFn() {
      const records = await refetchForExport(session, aircraftQuery);
      if (!records) return;
      const html = renderAircraftDocument(buildOwnerReport(records, copy, currentDate), windUnit);
      await documents.sharePdf(`aircraft-${currentDate}.pdf`, html);
    },
  });

  return (
    <IconButton
      icon={Share}
      label="Share as PDF"
      color="onBand"
      isDisabled={sharing.isPending || !isOnline}
      onPress={sharing.mutate}
    />
  );
}

function OwnerHistory({ copy, aircraft: { drone }, isEditable }: AircraftProps): ReactNode {
  const currentDate = useCurrentDate();
  const aircraftQuery = useCompanyAircraft(copy.company.id, drone.id);

  function openEvent({ kind, recordId }: HistoryEvent): void {
    const run = aircraftQuery.data?.noGoRuns.find(({ id }) => id === recordId);
    const pathname = kind === 'service' ? '/company-service-entry' : '/company-defect';
    if (run) openCompanyRun(run.pilotId, run.id);
    else openForm(pathname, drone.id, recordId);
  }

  return (
    <QueryContent query={aircraftQuery}>
      {(records) => (
        <HistorySection
          history={buildOwnerReport(records, copy, currentDate).history}
          onOpenEvent={isEditable ? openEvent : undefined}
        />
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
          isOwner && (
            <>
              <ShareButton {...props} />
              {isEditable && (
                <IconButton
                  icon={Pencil}
                  label="Edit drone"
                  color="onBand"
                  onPress={() => openForm('/company-drone', id, id)}
                />
              )}
            </>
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
