import type { HourRating, HourResult } from '@drone-pilot/domain/briefing/hourly/hour-rating';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '../../ui/icon';
import { createThemedStyles, type ColorName } from '../../ui/theme';
import { getHourIcon } from './hour-display';

export const BAR_HEIGHTS = { tall: 34, medium: 25, short: 17 };

const ICON_COLORS: Record<HourRating, ColorName> = {
  good: 'onFill',
  partlyUnknown: 'neutral',
  caution: 'warning',
  night: 'controlBorder',
  unknown: 'neutral',
  poor: 'danger',
  restricted: 'onFill',
};

interface RatingBarProps {
  result: HourResult;
  hasIcon?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A better hour is a taller bar. No two ratings differ by color alone. */
export function RatingBar({ result, hasIcon = true, style }: RatingBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.bar, styles[result.rating], style]}>
      {hasIcon && <Icon icon={getHourIcon(result)} color={ICON_COLORS[result.rating]} size={13} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => {
  const unknownOutline = {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.neutral,
  } as const;
  return {
    bar: { alignItems: 'center', justifyContent: 'center', borderRadius: 2 },
    good: { height: BAR_HEIGHTS.tall, backgroundColor: colors.accent },
    partlyUnknown: {
      ...unknownOutline,
      height: BAR_HEIGHTS.tall,
      backgroundColor: colors.accentSoft,
    },
    caution: {
      height: BAR_HEIGHTS.medium,
      borderWidth: 1,
      borderColor: colors.warning,
      backgroundColor: colors.warningSoft,
    },
    night: { height: BAR_HEIGHTS.tall, backgroundColor: colors.background },
    unknown: { ...unknownOutline, height: BAR_HEIGHTS.short, backgroundColor: colors.neutralSoft },
    poor: {
      height: BAR_HEIGHTS.short,
      borderWidth: 1,
      borderColor: colors.danger,
      backgroundColor: colors.dangerSoft,
    },
    restricted: { height: BAR_HEIGHTS.short, backgroundColor: colors.danger },
  };
});
