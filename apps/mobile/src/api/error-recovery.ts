import { hasStatusCode } from '@drone-pilot/domain/api/api-error';
import { router } from 'expo-router';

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
