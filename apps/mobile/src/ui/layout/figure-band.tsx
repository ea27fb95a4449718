import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../text';
import { createThemedStyles, SPACING } from '../theme';
import { useColumnStyle } from '../wide-layout';

/** Three figures then share one line at a width of 320 points. */
const MAX_FONT_SCALE = 1.15;

interface Figure {
  label: string;
  value: string;
  /** Replaces `label` and `value` for screen readers. */
  accessibilityLabel?: string;
}

/** A screen's main figures, on the band below its header. */
export function FigureBand({ figures }: { figures: Figure[] }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.band}>
      <View style={[useColumnStyle(), styles.row]}>
        {figures.map(({ label, value, accessibilityLabel = `${label} ${value}` }) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={accessibilityLabel}
            style={styles.cell}
          >
            <Text variant="overline" color="onBandMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {label}
            </Text>
            <Text variant="largeFigure" color="onBand" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {value}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  band: { paddingBottom: SPACING.md, backgroundColor: colors.band },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  cell: {
    flexGrow: 1,
    minWidth: 64,
    paddingLeft: SPACING.sm,
    borderLeftWidth: 2,
    borderLeftColor: colors.bandRule,
  },
}));
