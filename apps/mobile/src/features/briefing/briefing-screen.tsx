import { UNCHECKED_TOPICS_TEXT } from '@drone-pilot/domain/briefing/briefing';
import type { StoredWindow } from '@drone-pilot/domain/briefing/flight-window';
import { formatPosition } from '@drone-pilot/domain/values/position';
import { router } from 'expo-router';
import { useCallback, useRef, type ReactNode } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { FindingRows } from '../../components/briefing/finding-rows';
import { SiteStatusBanner } from '../../components/briefing/site-status-banner';
import { ChoiceField } from '../../forms/choice-field';
import { NotFoundScreen } from '../../ui/layout/not-found-screen';
import { useRecord } from '../../session/local-queries';
import { Notice } from '../../ui/status/notice';
import { SampleDataNotice } from '../../ui/status/sample-data-notice';
import { Screen } from '../../ui/layout/screen';
import { Section } from '../../ui/layout/section';
import { ForecastTimeline } from '../forecast/forecast-timeline';
import { WindowPicker } from '../forecast/window-picker';
import { WindowWarnings } from '../forecast/window-warnings';
import { AltitudeLimit } from './altitude-limit';
import { setBriefingWindow, useBriefingRoute } from './briefing-route';
import { useBriefing } from './use-briefing';
import { useBriefingDrone } from './use-briefing-drone';
import { useBriefingRefresh } from './use-briefing-refresh';

/** The briefing for the route parameters `lat` and `lon`. See `openBriefing` for the others. */
export function BriefingScreen(): ReactNode {
  const { position, window, ...params } = useBriefingRoute();
  const { drones, selectedDrone, selectDrone } = useBriefingDrone(params.droneId);
  const run = useRecord('run', params.runId).data;
  const runDrone = useRecord('drone', run?.droneId).data ?? null;
  const drone = params.runId ? runDrone : selectedDrone;
  const briefing = useBriefing(position, drone, params.manualSiteName, window);
  const refreshBriefing = useBriefingRefresh();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const showWindow = useCallback((selectedWindow: StoredWindow) => {
    setBriefingWindow(selectedWindow);
    scrollRef.current?.scrollTo({ y: 0 });
  }, []);
  if (!briefing) return <NotFoundScreen />;

  return (
    <Screen title="Site briefing" onRefresh={refreshBriefing} scrollRef={scrollRef}>
      {briefing.hasSampleData && <SampleDataNotice />}
      <Section title="Site" detail={formatPosition(briefing.position)} isPadded>
        <WindowPicker position={briefing.position} window={window} onChange={setBriefingWindow} />
        <SiteStatusBanner briefing={briefing} />
        <WindowWarnings briefing={briefing} />
        <AltitudeLimit briefing={briefing} />
        {!params.runId && selectedDrone && drones.length > 1 && (
          <ChoiceField
            label="Drone"
            options={drones.map((drone) => ({ value: drone.id, label: drone.nickname }))}
            value={selectedDrone.id}
            onChange={(droneId) => {
              selectDrone(droneId);
              router.setParams({ droneId });
            }}
          />
        )}
      </Section>
      {!params.runId && (
        <ForecastTimeline
          position={briefing.position}
          drone={drone}
          window={window}
          onSelectWindow={showWindow}
        />
      )}
      <Notice tone="neutral" message={UNCHECKED_TOPICS_TEXT} />
      <Section title="Findings">
        <FindingRows briefing={briefing} findings={briefing.findings} hasLinks />
      </Section>
    </Screen>
  );
}
