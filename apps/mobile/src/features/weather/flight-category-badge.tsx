import type { FlightCategory } from '@drone-pilot/domain/weather/conditions';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui/text';
import { createThemedStyles, RADIUS, SPACING, useColorSchemeName } from '../../ui/theme';
import { FLIGHT_CATEGORY_COLORS } from './flight-category-colors';

interface FlightCategoryBadgeProps {
  category: FlightCategory | null;
  isCompact?: boolean;
}

export function FlightCategoryBadge({
  category,
  isCompact = false,
}: FlightCategoryBadgeProps): ReactNode {
  const styles = useStyles();
  const categoryColors = FLIGHT_CATEGORY_COLORS[useColorSchemeName()];
  return (
    <View
      accessible={!isCompact}
      role="img"
      aria-label={`Flight category ${category ?? 'unknown'}`}
      style={[
        styles.badge,
        !isCompact && styles.largeBadge,
        category ? { backgroundColor: categoryColors[category] } : styles.unknownBadge,
      ]}
    >
      {category ? (
        <Text variant={isCompact ? 'code' : 'largeFigure'} color="onFill">
          {category}
        </Text>
      ) : (
        <Text variant="code" color="neutral">
          {isCompact ? '?' : 'Unknown'}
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
    borderColor: 'transparent',
    borderRadius: RADIUS.sm,
  },
  largeBadge: { minHeight: 50, paddingHorizontal: SPACING.md, borderRadius: RADIUS.md },
  unknownBadge: {
    borderStyle: 'dashed',
    borderColor: colors.neutral,
    backgroundColor: colors.neutralSoft,
  },
}));
