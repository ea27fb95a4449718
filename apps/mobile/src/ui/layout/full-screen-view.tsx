import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme';

/** Centers `children` in the window. For states that appear outside any navigator. */
export function FullScreenView({ children }: PropsWithChildren): ReactNode {
  return <View style={useStyles().container}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, justifyContent: 'center', backgroundColor: colors.background },
}));
