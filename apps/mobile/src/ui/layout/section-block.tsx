import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, SPACING } from '../theme';

/** A padded, ruled part of a Section. */
export function SectionBlock({
  gap = SPACING.md,
  children,
}: PropsWithChildren<{ gap?: number }>): ReactNode {
  return <View style={[useStyles().block, { gap }]}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  block: {
    padding: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
}));
