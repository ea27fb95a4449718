import { UNCHECKED_TOPICS_TEXT } from '@drone-pilot/domain/briefing/briefing';
import { formatPosition } from '@drone-pilot/domain/values/position';
import { positionQuerySchema } from '@drone-pilot/domain/weather/area-report';
import { useLocalSearchParams } from 'expo-router';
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
import { AltitudeLimit } from './altitude-limit';
import { useBriefing } from './use-briefing';
import { useBriefingDrone } from './use-briefing-drone';
import { useBriefingRefresh } from './use-briefing-refresh';

/** The briefing for the route parameters `lat` and `lon`. See `openBriefing` for the others. */
export function BriefingScreen(): ReactNode {
  const params = useLocalSearchParams<{ manualSiteName?: string; runId?: string }>();
  const position = positionQuerySchema.safeParse(params).data ?? null;
  const { drones, selectedDrone, selectDrone } = useBriefingDrone();
  const run = useRecord('run', params.runId).data;
  const runDrone = useRecord('drone', run?.droneId).data ?? null;
  const drone = params.runId ? runDrone : selectedDrone;
  const briefing = useBriefing(position, drone, params.manualSiteName);
  const refreshBriefing = useBriefingRefresh();
  if (!briefing) return <NotFoundScreen />;

  return (
    <Screen title="Site briefing" onRefresh={refreshBriefing}>
      {briefing.hasSampleData && <SampleDataNotice />}
      <Section title="Site" detail={formatPosition(briefing.position)} isPadded>
        <SiteStatusBanner briefing={briefing} />
        <AltitudeLimit briefing={briefing} />
        {!params.runId && selectedDrone && drones.length > 1 && (
          <ChoiceField
            label="Drone"
            options={drones.map((drone) => ({ value: drone.id, label: drone.nickname }))}
            value={selectedDrone.id}
            onChange={selectDrone}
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
