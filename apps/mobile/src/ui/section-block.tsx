import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, SPACING } from './theme';

/** A padded, ruled part of a Section. */
export function SectionBlock({ children }: PropsWithChildren): ReactNode {
  return <View style={useStyles().block}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  block: {
    gap: SPACING.md,
    padding: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
}));
