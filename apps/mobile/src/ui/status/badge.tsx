import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from '../icon';
import { Text } from '../text';
import { RADIUS, SPACING, useColors, type Tone } from '../theme';

interface BadgeProps {
  label: string;
  /** 'unknown' is gray with a dashed border, so that it never resembles a good result. */
  tone: Tone | 'unknown';
  icon?: IconComponent;
}

export function Badge({ label, tone, icon }: BadgeProps): ReactNode {
  const colors = useColors();
  const color = tone === 'unknown' ? 'neutral' : tone;
  return (
    <View
      style={[
        styles.badge,
        { backgroundColor: colors[`${color}Soft`], borderColor: colors[color] },
        tone === 'unknown' && styles.unknown,
      ]}
    >
      {icon && <Icon icon={icon} color={color} size={14} />}
      <Text variant="overline" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sm,
  },
  unknown: { borderWidth: 1, borderStyle: 'dashed' },
  label: { flexShrink: 1 },
});
