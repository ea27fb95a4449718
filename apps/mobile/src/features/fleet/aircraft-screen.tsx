import { renderAircraftDocument } from '@drone-pilot/domain/maintenance/aircraft-document';
import type { HistoryEvent, HistoryKind } from '@drone-pilot/domain/maintenance/aircraft-history';
import {
  buildAircraftReport,
  describeRemoval,
  type AircraftRecords,
} from '@drone-pilot/domain/maintenance/aircraft-report';
import { listDroneBatteries } from '@drone-pilot/local-store/batteries/battery-repository';
import { findAircraftRecords } from '@drone-pilot/local-store/repositories/aircraft-repository';
import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useAppServices } from '../../app-services';
import { AircraftDetailsSection, AircraftTotals } from '../../components/fleet/aircraft-summary';
import { HistorySection } from '../../components/maintenance/history-section';
import {
  MaintenanceSection,
  type MaintenanceActions,
} from '../../components/maintenance/maintenance-section';
import { useLocalMutation } from '../../session/local-queries';
import { useUserSession } from '../../session/user-session';
import { Button, IconButton } from '../../ui/controls/button';
import { DoubleTapGuard } from '../../ui/controls/double-tap-guard';
import { NotFoundScreen } from '../../ui/layout/not-found-screen';
import { Screen } from '../../ui/layout/screen';
import { Notice } from '../../ui/status/notice';
import { QueryContent } from '../../ui/status/query-content';
import { DroneBatteriesSection } from './batteries/drone-batteries-section';
import { syncBeforeExport } from '../../session/sync-before-export';
import { useCurrentDate } from '../../ui/use-current-time';
import { useAircraftRecords } from '../maintenance/maintenance-queries';
import { RecentlyDeletedLink } from '../maintenance/recently-deleted-link';
import { useWindUnit } from '../profile/use-wind-unit';

const EVENT_PATHNAMES: Record<HistoryKind, string> = {
  service: '/service-entry',
  defect: '/defect',
  failedCheck: '/runs/[id]',
  incident: '/incident',
};

function openEvent({ kind, recordId }: HistoryEvent): void {
  router.push({ pathname: EVENT_PATHNAMES[kind], params: { id: recordId } });
}

function createMaintenanceActions(droneId: string): MaintenanceActions {
  return {
    onAddTask: () => router.push({ pathname: '/maintenance-task', params: { droneId } }),
    onOpenTask: (id) => router.push({ pathname: '/maintenance-task', params: { id } }),
    onAddDefect: () => router.push({ pathname: '/defect', params: { droneId } }),
    onOpenDefect: (id) => router.push({ pathname: '/defect', params: { id } }),
  };
}

function AircraftPage({ records }: { records: AircraftRecords }): ReactNode {
  const { documents } = useAppServices();
  const session = useUserSession();
  const windUnit = useWindUnit();
  const report = buildAircraftReport(records, useCurrentDate());
  const { droneId, droneNickname } = report.reference;
  const isInFleet = report.drone !== null;
  const removalText = describeRemoval(report);
  const sharing = useLocalMutation("Couldn't share the record", async (store) => {
    if (!(await syncBeforeExport(session))) return;
    const syncedRecords = (await findAircraftRecords(store, droneId)) ?? records;
    const batteries = isInFleet ? await listDroneBatteries(store, droneId) : [];
    await documents.sharePdf(
      `aircraft-${report.currentDate}.pdf`,
      renderAircraftDocument(
        buildAircraftReport(syncedRecords, report.currentDate),
        windUnit,
        batteries,
      ),
    );
  });

  const headerActions = (
    <>
      <IconButton
        icon={Share}
        label="Share as PDF"
        color="onBand"
        isDisabled={sharing.isPending}
        onPress={sharing.mutate}
      />
      {isInFleet && (
        <IconButton
          icon={Pencil}
          label="Edit drone"
          color="onBand"
          onPress={() => router.push({ pathname: '/drone', params: { id: droneId } })}
        />
      )}
    </>
  );
  const footer = isInFleet && (
    <Button
      icon={Wrench}
      label="Log service"
      onPress={() => router.push({ pathname: '/service-entry', params: { droneId } })}
    />
  );
  return (
    <>
      <Screen
        title={droneNickname}
        headerActions={headerActions}
        topBar={<AircraftTotals report={report} />}
        footer={footer}
        onRefresh={session.syncScheduler.requestSync}
      >
        {removalText !== null && <Notice tone="neutral" message={removalText} />}
        <MaintenanceSection
          status={report}
          actions={isInFleet ? createMaintenanceActions(droneId) : undefined}
        />
        {isInFleet && <DroneBatteriesSection droneId={droneId} />}
        <AircraftDetailsSection report={report} windUnit={windUnit} />
        <HistorySection history={report.history} onOpenEvent={openEvent} />
        <RecentlyDeletedLink />
      </Screen>
      <DoubleTapGuard />
    </>
  );
}

/** Shows the drone `id`, or its history if it was deleted. */
export function AircraftScreen(): ReactNode {
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  return (
    <QueryContent query={useAircraftRecords(id)}>
      {(records) => (records ? <AircraftPage records={records} /> : <NotFoundScreen />)}
    </QueryContent>
  );
}
