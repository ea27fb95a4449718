import {
  RUN_OUTCOME_LABELS,
  type ChecklistRun,
} from '@drone-pilot/domain/checklists/checklist-run';
import { listRunDetails } from '@drone-pilot/domain/checklists/run-details';
import { listFailedItems } from '@drone-pilot/domain/checklists/run-progress';
import { formatCount } from '@drone-pilot/domain/values/text';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DetailRow } from '../../../ui/layout/detail-row';
import { Icon } from '../../../ui/icon';
import { SampleDataNotice } from '../../../ui/status/sample-data-notice';
import { Screen } from '../../../ui/layout/screen';
import { Section } from '../../../ui/layout/section';
import { Text } from '../../../ui/text';
import { createThemedStyles, layoutStyles, RADIUS, SPACING, useColors } from '../../../ui/theme';
import { AnswerSection } from './answer-section';
import { RecordBriefingSection } from './record-briefing-section';
import { getRunTitle, OUTCOME_TONES } from '../../../components/checklist/run-row';
import { ShareRecordSection } from './share-record-section';

function OutcomeBanner({ run }: { run: ChecklistRun }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const failureCount = listFailedItems(run).length;
  return (
    <View style={[styles.banner, { backgroundColor: colors[OUTCOME_TONES[run.outcome]] }]}>
      <Icon icon={run.outcome === 'go' ? CircleCheck : OctagonX} color="onFill" size={44} />
      <View style={layoutStyles.fill}>
        <Text role="heading" aria-level={2} variant="display" color="onFill">
          {RUN_OUTCOME_LABELS[run.outcome]}
        </Text>
        <Text color="onFill">
          {failureCount === 0 ? 'No item failed.' : `${formatCount(failureCount, 'item')} failed.`}
        </Text>
      </View>
    </View>
  );
}

/** A completed run, read-only. */
export function RunRecord({ run, footer }: { run: ChecklistRun; footer?: ReactNode }): ReactNode {
  return (
    <Screen title={getRunTitle(run)} footer={footer}>
      <OutcomeBanner run={run} />
      {run.briefing?.hasSampleData && <SampleDataNotice />}
      <AnswerSection title="Failed items" items={listFailedItems(run)} run={run} />
      <Section title="Record">
        {listRunDetails(run).map((detail) => (
          <DetailRow key={detail.label} {...detail} />
        ))}
      </Section>
      <ShareRecordSection run={run} />
      {run.sections.map((section) => (
        <AnswerSection key={section.key} title={section.title} items={section.items} run={run} />
      ))}
      {run.briefing && <RecordBriefingSection briefing={run.briefing} />}
    </Screen>
  );
}

const useStyles = createThemedStyles(() => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADIUS.md,
  },
}));
