import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, SPACING } from '../../../ui/theme';

/** A ruled row that stacks its children. */
export function SheetRow({ children }: PropsWithChildren): ReactNode {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    gap: SPACING.xs,
    padding: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
}));
