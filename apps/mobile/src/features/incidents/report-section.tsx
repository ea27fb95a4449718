import type { Incident } from '@drone-pilot/domain/incidents/incident';
import {
  FAA_REPORT_URL,
  getReportStatus,
  isReportOutstanding,
} from '@drone-pilot/domain/incidents/safety-report';
import { updateRecord } from '@drone-pilot/local-store/records/record-repository';
import Check from 'lucide-react-native/icons/check';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { confirmAction } from '../../platform/dialogs';
import { openWebPage } from '../../platform/links';
import { useLocalMutation } from '../../session/local-queries';
import { Button } from '../../ui/controls/button';
import { Section } from '../../ui/layout/section';
import { Notice } from '../../ui/status/notice';
import { Text } from '../../ui/text';
import { useCurrentDate } from '../../ui/use-current-time';
import { REPORT_TONES } from './report-tones';

const FILED_CONFIRMATION = {
  title: 'Have you filed the report?',
  message: "This app sends nothing to the FAA. It only records today's date and ends the reminder.",
  confirmLabel: "I've filed it",
  isDestructive: false,
};

export function ReportSection({ incident }: { incident: Incident }): ReactNode {
  const currentDate = useCurrentDate();
  const status = getReportStatus(incident, currentDate);
  const filing = useLocalMutation("Couldn't save", async (store) => {
    if (!(await confirmAction(FILED_CONFIRMATION))) return;
    await updateRecord(store, 'incident', incident.id, (fields) => ({
      ...fields,
      reportFiledDate: currentDate,
    }));
  });

  return (
    <Section title="FAA report" detail="14 CFR 107.9" isPadded>
      <Notice tone={REPORT_TONES[status.state]} message={status.text} />
      <Text variant="caption" color="textMuted">
        Under Part 107, report within 10 calendar days: a serious injury, any loss of consciousness,
        or more than $500 of damage to property other than the drone. This app files nothing. The
        NTSB has its own rules (49 CFR 830): notify it immediately of a death or a serious injury,
        and of some other events.
      </Text>
      {isReportOutstanding(status) && (
        <>
          <Button
            variant="secondary"
            icon={ExternalLink}
            label="Report at FAADroneZone"
            onPress={() => openWebPage(FAA_REPORT_URL)}
          />
          <Button
            variant="secondary"
            icon={Check}
            label="Mark as filed"
            isBusy={filing.isPending}
            onPress={filing.mutate}
          />
        </>
      )}
    </Section>
  );
}
