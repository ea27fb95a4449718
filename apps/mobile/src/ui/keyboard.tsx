import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';

export {
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

export function useIsKeyboardVisible(): boolean {
  return useKeyboardState((keyboard) => keyboard.isVisible);
}

export function focusNextField(): void {
  KeyboardController.setFocusTo('next');
}
