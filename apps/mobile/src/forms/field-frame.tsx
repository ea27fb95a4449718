import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Text } from '../ui/text';
import {
  createThemedStyles,
  FONTS,
  layoutStyles,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
} from '../ui/theme';

/** What `form.getFieldProps` returns and every field accepts. */
export interface FieldBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
  /** The field takes focus when this changes to a value other than 0. */
  focusRequestId?: number;
}

export interface FieldProps<Value> extends FieldBinding<Value> {
  label: string;
  hint?: string;
}

type FieldFrameProps = PropsWithChildren<Pick<FieldProps<unknown>, 'label' | 'hint' | 'error'>>;

const MIN_FIELD_WIDTH = 130;

/** The label above a control, and its error or hint below. */
export function FieldFrame({ label, hint, error, children }: FieldFrameProps): ReactNode {
  return (
    <View style={useInputStyles().frame}>
      <Text variant="label" color="textMuted">
        {label}
      </Text>
      {children}
      {error !== undefined && (
        <Text role="alert" variant="label" color="danger">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
    </View>
  );
}

/** Places fields side by side, and wraps them on a narrow screen or at a large font scale. */
export function FieldRow({ children }: PropsWithChildren): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={layoutStyles.wrappingRow}>
      {Children.map(
        children,
        (child) =>
          child !== null && (
            <View style={{ flexGrow: 1, flexBasis: MIN_FIELD_WIDTH * fontScale }}>{child}</View>
          ),
      )}
    </View>
  );
}

export const useInputStyles = createThemedStyles((colors) => ({
  frame: { gap: SPACING.xs },
  box: {
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.md,
    borderWidth: 1,
    borderStyle: 'solid',
    borderColor: colors.controlBorder,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surface,
  },
  invalidBox: { borderWidth: 2, borderColor: colors.danger },
  text: { fontFamily: FONTS.regular, fontSize: 17, color: colors.text },
  multiline: { minHeight: 88, paddingVertical: SPACING.md, textAlignVertical: 'top' },
}));
