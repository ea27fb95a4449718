import { UNCHECKED_TOPICS_TEXT } from '@drone-pilot/domain/briefing/briefing';
import type { ChecklistRun } from '@drone-pilot/domain/checklists/checklist-run';
import { MAX_SHORT_TEXT_LENGTH } from '@drone-pilot/domain/values/text';
import { useState, type ReactNode } from 'react';
import { IdentifierField, TextField } from '../../../forms/text-field';
import { Button } from '../../../ui/controls/button';
import { SampleDataNotice } from '../../../ui/status/sample-data-notice';
import { SectionBlock } from '../../../ui/layout/section-block';
import { Text } from '../../../ui/text';
import { UnknownNotice } from '../../../ui/status/unknown-notice';
import { SiteStatusBanner } from '../../../components/briefing/site-status-banner';
import { AltitudeLimit } from '../../briefing/altitude-limit';
import { openBriefing } from '../../briefing/briefing-route';
import type { RunActions, SiteTexts } from './use-run-actions';
import type { RunSite } from './use-run-site';

interface RunSiteFieldsProps {
  run: ChecklistRun;
  runSite: RunSite;
  actions: RunActions;
}

export function RunSiteFields({ run, runSite, actions }: RunSiteFieldsProps): ReactNode {
  const { briefing, defaultSiteName, isLoading } = runSite;
  // The stored texts arrive asynchronously and trimmed, so the fields show the typed ones.
  const [texts, setTexts] = useState<SiteTexts>({
    siteName: run.siteName,
    authorizationReference: run.authorizationReference,
  });

  function updateTexts(update: Partial<SiteTexts>): void {
    setTexts({ ...texts, ...update });
    actions.saveSiteTexts(update);
  }

  return (
    <SectionBlock>
      {briefing ? (
        <>
          <SiteStatusBanner briefing={briefing} />
          <AltitudeLimit briefing={briefing} />
          {briefing.hasSampleData && <SampleDataNotice />}
          <Text variant="caption" color="textMuted">
            {UNCHECKED_TOPICS_TEXT}
          </Text>
          <Button
            variant="secondary"
            label="Full briefing"
            onPress={() => openBriefing(briefing, run.id)}
          />
        </>
      ) : (
        <UnknownNotice
          message={isLoading ? 'Finding your position…' : "No briefing: the site isn't known."}
        />
      )}
      <TextField
        label="Site name"
        placeholder={defaultSiteName}
        maxLength={MAX_SHORT_TEXT_LENGTH}
        autoCapitalize="words"
        returnKeyType="next"
        value={texts.siteName}
        onChange={(siteName) => updateTexts({ siteName })}
      />
      <IdentifierField
        label="LAANC or waiver reference"
        hint="Optional. Shown on the record."
        maxLength={MAX_SHORT_TEXT_LENGTH}
        returnKeyType="done"
        value={texts.authorizationReference}
        onChange={(authorizationReference) => updateTexts({ authorizationReference })}
      />
    </SectionBlock>
  );
}
