import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

/** Plays haptic feedback. A failure is ignored, since some devices have no haptic hardware. */
export function playHaptic(kind: 'selection' | 'warning'): void {
  const playback =
    kind === 'warning' ? notificationAsync(NotificationFeedbackType.Warning) : selectionAsync();
  playback.catch(() => undefined);
}
