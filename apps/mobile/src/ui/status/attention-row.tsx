import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '../controls/touchable';
import { Icon, type IconComponent } from '../icon';
import { RowContent } from '../row-content';
import { Text } from '../text';
import { createThemedStyles, MIN_TOUCH_SIZE, SPACING } from '../theme';
import { ActionLink, type Action } from './notice';

export interface AttentionItem {
  /** Unique among all of Home's items. */
  key: string;
  /** `danger` stops a flight or is overdue, `warning` is due soon, and `accent` is neither. */
  tone: 'danger' | 'warning' | 'accent';
  icon: IconComponent;
  title: string;
  detail?: string;
  /** Opens the subject of the row. */
  onPress?: () => void;
  /** A button at the end of a row that has no `onPress`. */
  action?: Action;
}

export function AttentionRow({ item }: { item: AttentionItem }): ReactNode {
  const styles = useStyles();
  const { tone, icon, title, detail, onPress, action } = item;
  const content = (
    <>
      <Icon icon={icon} color={tone} />
      <RowContent
        trailing={action && <ActionLink action={action} tone="accent" />}
        style={styles.texts}
      >
        <Text variant="label" color={tone === 'danger' ? tone : 'text'}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        ) : null}
      </RowContent>
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
      <Icon icon={ChevronRight} color="controlBorder" />
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  texts: { paddingVertical: 6 },
}));
