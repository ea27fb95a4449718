import {
  RUN_OUTCOME_LABELS,
  type ChecklistRun,
} from '@drone-pilot/domain/checklists/checklist-run';
import { listFailedItems } from '@drone-pilot/domain/checklists/run-progress';
import { listUnresolvedConditions } from '@drone-pilot/domain/checklists/run-result';
import { formatCount } from '@drone-pilot/domain/values/text';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../ui/icon';
import { Text } from '../../../ui/text';
import { layoutStyles, RADIUS, SPACING, useColors } from '../../../ui/theme';

/** A Go is green only if nothing is unresolved. */
const OUTCOME_DISPLAY = {
  go: { icon: CircleCheck, background: 'success', color: 'onFill' },
  qualifiedGo: { icon: ClipboardCheck, background: 'surface', color: 'text' },
  noGo: { icon: OctagonX, background: 'dangerFill', color: 'onDangerFill' },
} as const;

function describeFailures(run: ChecklistRun): string {
  if (run.outcome === 'go') return 'No item failed.';
  // The copy of a run that a company owner reads lacks the private answers.
  const failureCount = listFailedItems(run).length;
  return failureCount > 0
    ? `${formatCount(failureCount, 'item')} failed.`
    : 'The checklist was not passed.';
}

export function ResultBanner({ run }: { run: ChecklistRun }): ReactNode {
  const colors = useColors();
  const conditions = listUnresolvedConditions(run);
  const worstTone = conditions[0]?.tone;
  const goDisplay = worstTone ? OUTCOME_DISPLAY.qualifiedGo : OUTCOME_DISPLAY.go;
  const { icon, background, color } = run.outcome === 'go' ? goDisplay : OUTCOME_DISPLAY.noGo;
  return (
    <View
      role="group"
      aria-label="Result"
      style={[
        styles.banner,
        run.outcome === 'go' && worstTone && { borderWidth: 2, borderColor: colors[worstTone] },
        worstTone === 'neutral' && styles.unknown,
      ]}
    >
      <View style={[styles.outcome, { backgroundColor: colors[background] }]}>
        <Icon icon={icon} color={color} size={44} />
        <View style={layoutStyles.fill}>
          <Text role="heading" aria-level={2} variant="display" color={color}>
            {RUN_OUTCOME_LABELS[run.outcome]}
          </Text>
          <Text color={color}>{describeFailures(run)}</Text>
        </View>
      </View>
      {worstTone && (
        <View style={[styles.conditions, { backgroundColor: colors[`${worstTone}Soft`] }]}>
          <Text variant="overline" color={worstTone}>
            Unresolved at completion
          </Text>
          {conditions.map(({ tone, text }) => (
            <Text key={text} variant={tone === 'neutral' ? 'strong' : 'title'} color={tone}>
              {text}
            </Text>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { overflow: 'hidden', borderRadius: RADIUS.md },
  unknown: { borderStyle: 'dashed' },
  outcome: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, padding: SPACING.lg },
  conditions: { gap: SPACING.xs, padding: SPACING.lg },
});
