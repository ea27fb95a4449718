import {
  ANSWER_RESULT_LABELS,
  RUN_OUTCOME_LABELS,
  type ChecklistRun,
} from '@drone-pilot/domain/checklists/checklist-run';
import type { ChecklistItem } from '@drone-pilot/domain/checklists/checklist-template';
import { describeRiskRating } from '@drone-pilot/domain/checklists/risk';
import { listFailedItems } from '@drone-pilot/domain/checklists/run-progress';
import { DRONE_TYPE_LABELS } from '@drone-pilot/domain/fleet/drone';
import { formatCount, joinDetails } from '@drone-pilot/domain/values/text';
import { formatLocalTimestamp } from '@drone-pilot/domain/values/time';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '../../ui/badge';
import { DetailRow } from '../../ui/detail-row';
import { Icon } from '../../ui/icon';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { createThemedStyles, layoutStyles, RADIUS, SPACING, useColors } from '../../ui/theme';
import { ANSWER_DISPLAY } from './answer-display';
import { getRunTitle, OUTCOME_TONES } from './run-row';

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

function AnswerSection({
  title,
  items,
  run,
}: {
  title: string;
  items: ChecklistItem[];
  run: ChecklistRun;
}): ReactNode {
  const styles = useStyles();
  if (items.length === 0) return null;
  return (
    <Section title={title}>
      {items.map((item) => {
        const answer = run.answers[item.key];
        return (
          <View key={item.key} accessible style={[layoutStyles.row, styles.answerRow]}>
            <View style={layoutStyles.fill}>
              <Text>{item.text}</Text>
              {answer?.note ? (
                <Text variant="caption" color="textMuted">
                  Note: {answer.note}
                </Text>
              ) : null}
            </View>
            {answer?.result ? (
              <Badge
                label={ANSWER_RESULT_LABELS[answer.result]}
                {...ANSWER_DISPLAY[answer.result]}
              />
            ) : null}
          </View>
        );
      })}
    </Section>
  );
}

/** A completed run, read-only. */
export function RunRecord({ run, footer }: { run: ChecklistRun; footer?: ReactNode }): ReactNode {
  const { riskSeverity: severity, riskLikelihood: likelihood } = run;
  return (
    <Screen title={getRunTitle(run)} footer={footer}>
      <OutcomeBanner run={run} />
      <AnswerSection title="Failed items" items={listFailedItems(run)} run={run} />
      <Section title="Record">
        <DetailRow label="Pilot" value={joinDetails([run.pilotName, run.certificateNumber])} />
        <DetailRow
          label="Aircraft"
          value={joinDetails([run.droneModel, DRONE_TYPE_LABELS[run.droneType], run.registration])}
        />
        <DetailRow label="Started" value={formatLocalTimestamp(run.startedAt)} />
        <DetailRow
          label="Completed"
          value={run.completedAt && formatLocalTimestamp(run.completedAt)}
        />
        <DetailRow
          label="Risk"
          value={severity && likelihood ? describeRiskRating({ severity, likelihood }) : null}
        />
      </Section>
      {run.sections.map((section) => (
        <AnswerSection key={section.key} title={section.title} items={section.items} run={run} />
      ))}
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADIUS.md,
  },
  answerRow: { padding: SPACING.md, borderBottomWidth: 1, borderBottomColor: colors.rule },
}));
