import { hasStatusCode } from '@drone-pilot/domain/api/api-error';
import { router } from 'expo-router';
import { confirmAction, showAlert } from '../platform/dialogs';
import { describeError } from './describe-error';

interface RecoveryAction {
  label: string;
  onPress: () => void;
}

export const SIGN_IN_AGAIN_ACTION: RecoveryAction = {
  label: 'Sign in again',
  onPress: () => router.push('/sign-in-again'),
};

/** Returns the button to show beside `error`. A retry cannot succeed after an expired sign-in. */
export function getRecoveryAction(
  error: unknown,
  retryRequest: () => unknown,
  retryLabel = 'Try again',
): RecoveryAction {
  if (hasStatusCode(error, 401)) return SIGN_IN_AGAIN_ACTION;
  return { label: retryLabel, onPress: () => void retryRequest() };
}

/** Shows `error` in an alert, which offers a new sign-in if the current one has expired. */
export function showErrorAlert(
  title: string,
  error: unknown,
  message = describeError(error),
): void {
  if (!hasStatusCode(error, 401)) return showAlert(title, message);
  void confirmAction({
    title,
    message: `${message} Sign in again now?`,
    confirmLabel: SIGN_IN_AGAIN_ACTION.label,
    isDestructive: false,
  }).then((isConfirmed) => {
    if (isConfirmed) SIGN_IN_AGAIN_ACTION.onPress();
  });
}
