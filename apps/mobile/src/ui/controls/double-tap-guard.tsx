import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 350;

/**
 * Covers its parent briefly after mounting, so that the second tap of a double tap cannot press a
 * control that has just appeared there. Render it last, and change its `key` to repeat it.
 */
export function DoubleTapGuard(): ReactNode {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timeout = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, []);
  // React Native would otherwise flatten away a view that draws nothing.
  return isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
