import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme';

/** `fraction` is from 0 to 1. `label` is for screen readers. */
export function ProgressBar({ fraction, label }: { fraction: number; label: string }): ReactNode {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 6, overflow: 'hidden', borderRadius: 3, backgroundColor: colors.rule },
  fill: { height: '100%', backgroundColor: colors.accent },
}));
