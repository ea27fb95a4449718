import type { StoredWindow } from '@drone-pilot/domain/briefing/flight-window';
import { router } from 'expo-router';
import { useCallback, useRef, type ReactNode } from 'react';
import type { KeyboardAwareScrollViewRef } from '../../ui/keyboard';
import { useFlyableDrone } from '../../session/company-copy-queries';
import { NotFoundScreen } from '../../ui/layout/not-found-screen';
import { useRecord } from '../../session/local-queries';
import { Screen } from '../../ui/layout/screen';
import { ForecastTimeline } from '../forecast/forecast-timeline';
import { DroneAlertNotices } from '../maintenance/drone-alert-notices';
import { BriefingDroneField } from './briefing-drone-field';
import { BriefingFooter } from './briefing-footer';
import { setBriefingWindow, useBriefingRoute } from './briefing-route';
import { OpenFindingsSection, PassedChecksSection } from './finding-sections';
import { SiteOverview } from './site-overview';
import { useBriefing } from './use-briefing';
import { useBriefingDrone } from './use-briefing-drone';
import { useBriefingRefresh } from './use-briefing-refresh';

/** The briefing for the route parameters `lat` and `lon`. See `openBriefing` for the others. */
export function BriefingScreen(): ReactNode {
  const { position, window, ...params } = useBriefingRoute();
  const { drones, selectedDrone, selectDrone } = useBriefingDrone(params.droneId);
  const hasOtherDrone = drones.some(({ id }) => id !== selectedDrone?.id);
  const run = useRecord('run', params.runId).data;
  const runDrone = useFlyableDrone(run?.droneId).data ?? null;
  const drone = params.runId ? runDrone : selectedDrone;
  const job = useRecord('job', params.jobId).data ?? undefined;
  const authorization = (run ?? job)?.authorization;
  const briefing = useBriefing(position, drone, params.manualSiteName, window, authorization);
  const refreshBriefing = useBriefingRefresh();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const showWindow = useCallback((selectedWindow: StoredWindow) => {
    setBriefingWindow(selectedWindow);
    scrollRef.current?.scrollTo({ y: 0 });
  }, []);
  if (!briefing) return <NotFoundScreen />;

  return (
    <Screen
      title="Site briefing"
      onRefresh={refreshBriefing}
      scrollRef={scrollRef}
      footer={!params.runId && <BriefingFooter briefing={briefing} drone={drone} job={job} />}
    >
      <SiteOverview briefing={briefing} drone={drone} />
      {!params.runId && hasOtherDrone && (
        <BriefingDroneField
          drones={drones}
          selectedDrone={selectedDrone}
          onChange={(droneId) => {
            selectDrone(droneId);
            router.setParams({ droneId });
          }}
        />
      )}
      <DroneAlertNotices droneId={drone?.id} />
      <OpenFindingsSection briefing={briefing} />
      {!params.runId && (
        <ForecastTimeline
          position={briefing.position}
          drone={drone}
          window={window}
          onSelectWindow={showWindow}
        />
      )}
      <PassedChecksSection briefing={briefing} />
    </Screen>
  );
}
