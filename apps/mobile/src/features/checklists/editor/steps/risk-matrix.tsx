import {
  computeRiskScore,
  getRiskLevel,
  type RiskLevel,
  type RiskRating,
} from '@drone-pilot/domain/checklists/risk';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../../ui/text';
import { createThemedStyles, RADIUS, SPACING, useColors, type Tone } from '../../../../ui/theme';
import { Touchable } from '../../../../ui/controls/touchable';

const LIKELIHOODS = [1, 2, 3, 4, 5];
const SEVERITIES = [5, 4, 3, 2, 1];
export const RISK_TONES: Record<RiskLevel, Tone> = {
  low: 'success',
  medium: 'warning',
  high: 'danger',
};

interface RiskCellProps {
  rating: RiskRating;
  isSelected: boolean;
  onSelect: (rating: RiskRating) => void;
}

function RiskCell({ rating, isSelected, onSelect }: RiskCellProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const score = computeRiskScore(rating);
  const tone = RISK_TONES[getRiskLevel(score)];
  return (
    <Touchable
      role="radio"
      aria-label={`Severity ${rating.severity}, likelihood ${rating.likelihood}: score ${score}`}
      aria-checked={isSelected}
      onPress={() => onSelect(rating)}
      style={[
        styles.cell,
        { backgroundColor: colors[isSelected ? tone : (`${tone}Soft` as const)] },
        isSelected && styles.selectedCell,
      ]}
    >
      <Text variant="figure" color={isSelected ? 'onFill' : tone} maxFontSizeMultiplier={1.5}>
        {score}
      </Text>
    </Touchable>
  );
}

interface RiskMatrixProps {
  severity: number | null;
  likelihood: number | null;
  onChange: (rating: RiskRating) => void;
}

export function RiskMatrix({ severity, likelihood, onChange }: RiskMatrixProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <Text variant="label" color="textMuted">
        Severity: 1 negligible to 5 catastrophic
      </Text>
      <View role="radiogroup" aria-label="Risk matrix" style={styles.grid}>
        {SEVERITIES.map((rowSeverity) => (
          <View key={rowSeverity} style={styles.gridRow}>
            <Text aria-hidden variant="code" color="textMuted" style={styles.rowLabel}>
              {rowSeverity}
            </Text>
            {LIKELIHOODS.map((columnLikelihood) => (
              <RiskCell
                key={columnLikelihood}
                rating={{ severity: rowSeverity, likelihood: columnLikelihood }}
                isSelected={rowSeverity === severity && columnLikelihood === likelihood}
                onSelect={onChange}
              />
            ))}
          </View>
        ))}
        <View aria-hidden style={styles.gridRow}>
          <View style={styles.rowLabel} />
          {LIKELIHOODS.map((value) => (
            <Text key={value} variant="code" color="textMuted" style={styles.columnLabel}>
              {value}
            </Text>
          ))}
        </View>
      </View>
      <Text variant="label" color="textMuted" style={styles.axisLabel}>
        Likelihood: 1 rare to 5 frequent
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: SPACING.xs },
  grid: { gap: 2 },
  gridRow: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  rowLabel: { width: 18 },
  columnLabel: { flex: 1, textAlign: 'center' },
  axisLabel: { textAlign: 'right' },
  cell: {
    flex: 1,
    alignItems: 'center',
    borderWidth: 3,
    borderColor: 'transparent',
    borderRadius: RADIUS.sm,
  },
  selectedCell: { borderColor: colors.text },
}));
