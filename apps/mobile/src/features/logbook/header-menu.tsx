import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Section } from '../../ui/layout/section';
import { createThemedStyles, layoutStyles, SPACING } from '../../ui/theme';

/** Rows that unfold below the header. */
export function HeaderMenu({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.band}
      contentContainerStyle={[layoutStyles.column, styles.content]}
    >
      <Section>{children}</Section>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  band: { flexGrow: 0, backgroundColor: colors.band },
  content: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
}));
