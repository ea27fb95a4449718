// A browser manages the keyboard itself. The phone's library does nothing there, and has 1 MB.
export { Fragment as KeyboardProvider } from 'react';
export { ScrollView as KeyboardAwareScrollView, View as KeyboardStickyView } from 'react-native';

export function useIsKeyboardVisible(): boolean {
  return false;
}

export function focusNextField(): void {}
