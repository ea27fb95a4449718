import { UNCHECKED_TOPICS_TEXT } from '@drone-pilot/domain/briefing/briefing';
import { joinDetails, MAX_SHORT_TEXT_LENGTH } from '@drone-pilot/domain/values/text';
import type { RunTexts } from '@drone-pilot/local-store/repositories/run-lifecycle';
import { router } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { SiteStatusBanner } from '../../../components/briefing/site-status-banner';
import { TextField } from '../../../forms/text-field';
import { useFlyableDrone } from '../../../session/company-copy-queries';
import { Button } from '../../../ui/controls/button';
import { ListRow } from '../../../ui/layout/list-row';
import { Screen } from '../../../ui/layout/screen';
import { Section } from '../../../ui/layout/section';
import { SectionBlock } from '../../../ui/layout/section-block';
import { SampleDataNotice } from '../../../ui/status/sample-data-notice';
import { UnknownNotice } from '../../../ui/status/unknown-notice';
import { Text } from '../../../ui/text';
import { AltitudeLimit } from '../../briefing/altitude-limit';
import { openBriefing } from '../../briefing/briefing-route';
import { openCompanyAircraft } from '../../company/company-routes';
import { SiteChooser } from '../../weather/site-chooser';
import { AircraftFields } from './aircraft-fields';
import { RunAuthorizationSection } from './run-authorization-section';
import { useRunController, useRunState } from './state/run-context';

function BriefingSection(): ReactNode {
  const { runId } = useRunController();
  const { briefing, isLoading } = useRunState(({ site }) => site);
  if (!briefing) {
    return (
      <UnknownNotice
        message={isLoading ? 'Finding your position…' : "No briefing: the site isn't known."}
      />
    );
  }
  return (
    <Section title="Status" isPadded>
      <SiteStatusBanner briefing={briefing} />
      <AltitudeLimit briefing={briefing} />
      {briefing.hasSampleData && <SampleDataNotice />}
      <Text variant="caption" color="textMuted">
        {UNCHECKED_TOPICS_TEXT}
      </Text>
      <Button
        variant="secondary"
        label="Full briefing"
        onPress={() => openBriefing(briefing, runId)}
      />
    </Section>
  );
}

/** The site, authorization and aircraft of the open run, in place of its steps. */
export function RunDetailsForm({ title }: { title: string }): ReactNode {
  const controller = useRunController();
  const defaultSiteName = useRunState(({ site }) => site.defaultSiteName);
  const droneId = useRunState(({ run }) => run.droneId);
  const drone = useFlyableDrone(droneId).data;
  // The stored texts are trimmed, so the fields show the typed ones.
  const [texts, setTexts] = useState<RunTexts>(controller.getState().run);
  const showSteps = (): void => controller.setMode('answering');
  // The form reads as a screen of its own, so Back returns to the steps.
  usePreventRemove(true, showSteps);

  function updateTexts(update: Partial<RunTexts>): void {
    setTexts({ ...texts, ...update });
    controller.setTexts(update);
  }

  return (
    <Screen title={title} footer={<Button label="Continue checklist" onPress={showSteps} />}>
      <Section title="Site">
        <SiteChooser isInSection />
        <SectionBlock>
          <TextField
            label="Site name"
            placeholder={defaultSiteName}
            maxLength={MAX_SHORT_TEXT_LENGTH}
            autoCapitalize="words"
            returnKeyType="done"
            value={texts.siteName}
            onChange={(siteName) => updateTexts({ siteName })}
          />
        </SectionBlock>
      </Section>
      <RunAuthorizationSection
        reference={texts.authorizationReference}
        onReferenceChange={(authorizationReference) => updateTexts({ authorizationReference })}
      />
      <Section title="Drone">
        {drone && (
          <ListRow
            title={drone.nickname}
            subtitle={joinDetails([drone.model, drone.registration || 'No registration'])}
            onPress={() =>
              drone.company
                ? openCompanyAircraft(drone.id)
                : router.push({ pathname: '/drone', params: { id: drone.id } })
            }
          />
        )}
        {drone === null && (
          <SectionBlock>
            <AircraftFields texts={texts} onChange={updateTexts} />
          </SectionBlock>
        )}
      </Section>
      <BriefingSection />
    </Screen>
  );
}
