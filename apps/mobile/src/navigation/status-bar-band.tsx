import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../ui/theme';

/** Draws the band behind the status bar, so its light text is legible on a screen with no header. */
export function StatusBarBand(): ReactNode {
  const styles = useStyles();
  const height = useSafeAreaInsets().top;
  return (
    <View style={[styles.band, { height }]}>
      <StatusBar style="light" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  band: { position: 'absolute', top: 0, width: '100%', backgroundColor: colors.band },
}));
