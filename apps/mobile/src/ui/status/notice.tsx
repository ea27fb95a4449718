import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, type IconComponent } from '../icon';
import { RowContent } from '../row-content';
import { Text } from '../text';
import { RADIUS, SPACING, useColors, type Tone } from '../theme';
import { Touchable } from '../controls/touchable';

const TONE_ICONS: Record<Tone, IconComponent> = {
  accent: Info,
  neutral: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: OctagonAlert,
};

const MAX_ACTION_WIDTH = 110;

export interface Action {
  label: string;
  onPress: () => void;
}

/** The text button at the end of a row. */
export function ActionLink({ action, tone }: { action: Action; tone: Tone }): ReactNode {
  const maxWidth = MAX_ACTION_WIDTH * useWindowDimensions().fontScale;
  return (
    <Touchable aria-label={action.label} onPress={() => action.onPress()} style={{ maxWidth }}>
      <Text variant="label" color={tone} style={styles.actionLabel}>
        {action.label}
      </Text>
    </Touchable>
  );
}

interface NoticeProps {
  tone: Tone;
  message: string;
  icon?: IconComponent;
  action?: Action;
}

export function Notice({ tone, message, icon = TONE_ICONS[tone], action }: NoticeProps): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[styles.notice, { backgroundColor: colors[`${tone}Soft`], borderColor: colors[tone] }]}
    >
      <Icon icon={icon} color={tone} size={18} />
      <RowContent trailing={action && <ActionLink action={action} tone={tone} />}>
        <Text
          role={tone === 'danger' ? 'alert' : undefined}
          variant="caption"
          style={styles.message}
        >
          {message}
        </Text>
      </RowContent>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.md,
  },
  message: { paddingVertical: SPACING.sm },
  actionLabel: { textDecorationLine: 'underline' },
});
