import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../../../ui/controls/touchable';
import { RowContent } from '../../../../ui/row-content';
import { Text } from '../../../../ui/text';
import { createThemedStyles, layoutStyles, SPACING } from '../../../../ui/theme';
import { useRunController } from '../state/run-context';

interface StepRowProps extends PropsWithChildren {
  stepKey: string;
  text: string;
  note?: string;
  /** The step's answer, if it has one. */
  badge: ReactNode;
}

/** A step other than the current one, which a tap selects. `children` are actions below it. */
export function StepRow({ stepKey, text, note, badge, children }: StepRowProps): ReactNode {
  const styles = useStyles();
  const { selectStep } = useRunController();
  return (
    <View style={styles.container}>
      <Touchable onPress={() => selectStep(stepKey)} style={[layoutStyles.row, styles.row]}>
        <RowContent trailing={badge}>
          <Text variant="caption" color={badge ? 'textMuted' : 'text'}>
            {text}
          </Text>
          {note ? <Text variant="label">{note}</Text> : null}
        </RowContent>
      </Touchable>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { borderBottomWidth: 1, borderBottomColor: colors.rule },
  row: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
}));
