import { hasStatusCode } from '@drone-pilot/domain/api/api-error';
import { describeError } from '../api/describe-error';
import { SIGN_IN_AGAIN_ACTION } from '../api/error-recovery';
import { confirmAction, showAlert } from './dialogs';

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
