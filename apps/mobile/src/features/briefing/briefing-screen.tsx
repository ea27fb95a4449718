import { UNCHECKED_TOPICS_TEXT } from '@drone-pilot/domain/briefing/briefing';
import { formatSiteWindow } from '@drone-pilot/domain/briefing/flight-window';
import { formatPosition } from '@drone-pilot/domain/values/position';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FindingRows } from '../../components/briefing/finding-rows';
import { SiteStatusBanner } from '../../components/briefing/site-status-banner';
import { ChoiceField } from '../../forms/choice-field';
import { NotFoundScreen } from '../../ui/layout/not-found-screen';
import { useRecord } from '../../session/local-queries';
import { Notice } from '../../ui/status/notice';
import { SampleDataNotice } from '../../ui/status/sample-data-notice';
import { Screen } from '../../ui/layout/screen';
import { Section } from '../../ui/layout/section';
import { Text } from '../../ui/text';
import { AltitudeLimit } from './altitude-limit';
import { useBriefingRoute } from './briefing-route';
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
  if (!briefing) return <NotFoundScreen />;

  return (
    <Screen title="Site briefing" onRefresh={refreshBriefing}>
      {briefing.hasSampleData && <SampleDataNotice />}
      <Section title="Site" detail={formatPosition(briefing.position)} isPadded>
        {window && <Text variant="strong">{formatSiteWindow(window, briefing.position)}</Text>}
        <SiteStatusBanner briefing={briefing} />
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
      <Notice tone="neutral" message={UNCHECKED_TOPICS_TEXT} />
      <Section title="Findings">
        <FindingRows briefing={briefing} findings={briefing.findings} hasLinks />
      </Section>
    </Screen>
  );
}
