import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TotalsBar } from '../../components/logbook/totals-bar';
import { createThemedStyles, RADIUS, SPACING } from '../../ui/theme';
import { useLogbookTotals } from '../logbook/logbook-queries';

export function TotalsCard(): ReactNode {
  return (
    <View style={useStyles().card}>
      <TotalsBar totals={useLogbookTotals({}).data} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    overflow: 'hidden',
    paddingTop: SPACING.md,
    borderRadius: RADIUS.md,
    backgroundColor: colors.band,
  },
}));
