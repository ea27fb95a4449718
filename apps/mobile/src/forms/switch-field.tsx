import type { ReactNode } from 'react';
import { Platform, Pressable, Switch, View } from 'react-native';
import { Text } from '../ui/text';
import { layoutStyles, MIN_TOUCH_SIZE, useColors } from '../ui/theme';
import type { FieldProps } from './field-frame';

interface SwitchFieldProps extends FieldProps<boolean> {
  maxLabelLineCount?: number;
}

export function SwitchField({
  label,
  maxLabelLineCount,
  hint,
  value,
  onChange,
}: SwitchFieldProps): ReactNode {
  const colors = useColors();
  return (
    <View style={layoutStyles.row}>
      {/* The label extends the touch target. Screen readers use the switch itself. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={{ flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' }}
      >
        <Text variant="strong" numberOfLines={maxLabelLineCount}>
          {label}
        </Text>
        {hint !== undefined && (
          <Text variant="caption" color="textMuted">
            {hint}
          </Text>
        )}
      </Pressable>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: colors.controlBorder, true: colors.accent }}
        thumbColor={colors.onBand}
        // react-native-web applies thumbColor only while `value` is false.
        {...Platform.select({ web: { activeThumbColor: colors.onBand } })}
      />
    </View>
  );
}
