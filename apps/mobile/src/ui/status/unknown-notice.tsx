import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../icon';
import { Text } from '../text';
import { createThemedStyles, layoutStyles, RADIUS, SPACING } from '../theme';

/** Gray with a dashed border, so that missing data never resembles an empty result. */
export function UnknownNotice({ message }: { message: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[layoutStyles.row, styles.notice]}>
      <Icon icon={CircleQuestionMark} color="neutral" size={18} />
      <Text variant="label" style={layoutStyles.fill}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.neutral,
    borderRadius: RADIUS.md,
    backgroundColor: colors.neutralSoft,
  },
}));
