import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { FONTS, layoutStyles, SPACING } from '../../ui/theme';

export const STATUS_ICONS = {
  accent: Check,
  neutral: CircleQuestionMark,
  warning: TriangleAlert,
  danger: OctagonAlert,
};

/** One answer about a site. `children` are its value, then any FigureStatus and FigureNote. */
export function SiteFigure({ label, children }: PropsWithChildren<{ label: string }>): ReactNode {
  return (
    <View>
      <Text variant="overline" color="textMuted">
        {label}
      </Text>
      {children}
    </View>
  );
}

interface FigureValueProps {
  /** Each amount with its unit, such as `[[3, 'h'], [20, 'min']]`. */
  quantities: [amount: number | string, unit: string][];
  color?: 'text' | 'danger';
}

export function FigureValue({ quantities, color = 'text' }: FigureValueProps): ReactNode {
  return (
    <Text variant="largeFigure" color={color}>
      {quantities.flatMap(([amount, unit]) => [
        amount,
        <Text
          key={unit}
          variant="largeFigure"
          color={color}
          style={styles.unit}
        >{` ${unit} `}</Text>,
      ])}
    </Text>
  );
}

export function FigureStatus({
  tone,
  text,
}: {
  tone: keyof typeof STATUS_ICONS;
  text: string;
}): ReactNode {
  return (
    <View style={[layoutStyles.row, styles.status]}>
      <Icon icon={STATUS_ICONS[tone]} color={tone} size={16} />
      <Text variant="label" color={tone} style={layoutStyles.fill}>
        {text}
      </Text>
    </View>
  );
}

export function FigureNote({ text }: { text: string }): ReactNode {
  return (
    <Text variant="caption" color="textMuted">
      {text}
    </Text>
  );
}

export function UnknownFigure({
  label,
  isLoading,
}: {
  label: string;
  isLoading: boolean;
}): ReactNode {
  return (
    <SiteFigure label={label}>
      <Text variant="largeFigure" color="neutral">
        –
      </Text>
      <FigureStatus tone="neutral" text={isLoading ? 'Loading…' : 'No report'} />
    </SiteFigure>
  );
}

const styles = StyleSheet.create({
  // It keeps the line height of the amount, since a phone applies one height to the whole line.
  unit: { fontFamily: FONTS.semibold, fontSize: 16 },
  status: { gap: SPACING.xs },
});
