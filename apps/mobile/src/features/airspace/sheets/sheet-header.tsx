import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../ui/text';
import { createThemedStyles, layoutStyles, RADIUS, SPACING } from '../../../ui/theme';

export interface SheetHeaderProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
}

/** `children` are the IconButtons at the right end. */
export function SheetHeader({ title, subtitle, children }: SheetHeaderProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.handle} />
      <View style={styles.row}>
        <View style={layoutStyles.fill}>
          <Text role="heading" aria-level={2} variant="strong" color="onBand">
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="code" color="onBandMuted">
              {subtitle}
            </Text>
          )}
        </View>
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    paddingLeft: SPACING.md,
    paddingBottom: SPACING.xs,
    borderTopLeftRadius: RADIUS.md,
    borderTopRightRadius: RADIUS.md,
    backgroundColor: colors.band,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: 6,
    marginRight: SPACING.md,
    borderRadius: 2,
    backgroundColor: colors.onBandMuted,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
}));
