import type { FlightCategory } from '@drone-pilot/domain/weather/conditions';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui/text';
import { createThemedStyles, RADIUS, SPACING, useColorSchemeName } from '../../ui/theme';
import { FLIGHT_CATEGORY_COLORS } from './flight-category-colors';

const TEXT_VARIANTS = { small: 'code', medium: 'figure', large: 'largeFigure' } as const;

interface FlightCategoryBadgeProps {
  category: FlightCategory | null;
  /** Only a large badge is an accessibility element of its own. */
  size?: keyof typeof TEXT_VARIANTS;
}

export function FlightCategoryBadge({
  category,
  size = 'large',
}: FlightCategoryBadgeProps): ReactNode {
  const styles = useStyles();
  const categoryColors = FLIGHT_CATEGORY_COLORS[useColorSchemeName()];
  const color = category ? categoryColors[category] : undefined;
  // A block of solid green would read as permission to fly.
  const isFilled = category !== null && category !== 'VFR';
  return (
    <View
      accessible={size === 'large'}
      role="img"
      aria-label={`Flight category ${category ?? 'unknown'}`}
      style={[
        styles.badge,
        styles[size],
        category ? { borderColor: color } : styles.unknownBadge,
        isFilled && { backgroundColor: color },
      ]}
    >
      {category ? (
        <Text variant={TEXT_VARIANTS[size]} color="onFill" style={!isFilled && { color }}>
          {category}
        </Text>
      ) : (
        <Text variant="code" color="neutral">
          {size === 'large' ? 'Unknown' : '?'}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 48,
    padding: 2,
    borderWidth: 1,
    borderRadius: RADIUS.sm,
  },
  small: {},
  medium: { paddingHorizontal: SPACING.sm },
  large: { minHeight: 50, paddingHorizontal: SPACING.md, borderRadius: RADIUS.md },
  unknownBadge: {
    borderStyle: 'dashed',
    borderColor: colors.neutral,
    backgroundColor: colors.neutralSoft,
  },
}));
