import {
  ANSWER_RESULT_LABELS,
  type ChecklistRun,
} from '@drone-pilot/domain/checklists/checklist-run';
import type { ChecklistItem } from '@drone-pilot/domain/checklists/checklist-template';
import { getCarriedOverTimestamp } from '@drone-pilot/domain/checklists/recheck';
import { formatRunTimestamp } from '@drone-pilot/domain/checklists/run-details';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RowContent } from '../../../ui/row-content';
import { Badge } from '../../../ui/status/badge';
import { Section } from '../../../ui/layout/section';
import { Text } from '../../../ui/text';
import { createThemedStyles, layoutStyles, SPACING } from '../../../ui/theme';
import { ANSWER_DISPLAY } from '../../../components/checklist/answer-display';

/** The recorded answers to `items`, then `children`. It renders nothing without items. */
export function AnswerSection({
  title,
  items,
  run,
  renderAction,
  children,
}: {
  title: string;
  items: ChecklistItem[];
  run: ChecklistRun;
  /** Renders a control below the answer to `item`. */
  renderAction?: (item: ChecklistItem) => ReactNode;
  children?: ReactNode;
}): ReactNode {
  const styles = useStyles();
  if (items.length === 0) return null;
  return (
    <Section title={title}>
      {items.map((item) => {
        const answer = run.answers[item.key];
        const carriedOverAt = getCarriedOverTimestamp(run, answer);
        return (
          <View key={item.key} style={styles.item}>
            <View accessible style={[layoutStyles.row, styles.answerRow]}>
              <RowContent
                trailing={
                  answer?.result && (
                    <Badge
                      label={ANSWER_RESULT_LABELS[answer.result]}
                      {...ANSWER_DISPLAY[answer.result]}
                    />
                  )
                }
              >
                <Text>{item.text}</Text>
                {carriedOverAt !== null && (
                  <Text variant="caption" color="textMuted">
                    Carried over from {formatRunTimestamp(run, carriedOverAt)}
                  </Text>
                )}
                {answer?.note ? (
                  <Text variant="caption" color="textMuted">
                    Note: {answer.note}
                  </Text>
                ) : null}
              </RowContent>
            </View>
            {renderAction?.(item)}
          </View>
        );
      })}
      {children}
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  answerRow: { padding: SPACING.md },
  item: { borderBottomWidth: 1, borderBottomColor: colors.rule },
}));
