import { SAMPLE_DATA_LABEL } from '@drone-pilot/domain/api/data-source';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../icon';
import { Text } from '../text';
import { createThemedStyles, layoutStyles, RADIUS, SPACING } from '../theme';

/** A screen shows it once, however many of its sources are samples. */
export function SampleDataNotice(): ReactNode {
  const styles = useStyles();
  return (
    <View style={[layoutStyles.row, styles.notice]}>
      <Icon icon={FlaskConical} color="warning" size={14} />
      <Text variant="label" color="warning" style={styles.label}>
        {SAMPLE_DATA_LABEL}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    flexShrink: 1,
    gap: SPACING.xs,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.warningSoft,
  },
  label: { flexShrink: 1 },
}));
