import { ApiError } from '@drone-pilot/domain/api/api-error';
import { NetworkError } from './api-client';

const MESSAGES_BY_STATUS_CODE: Record<number, string> = {
  401: 'Your sign-in has expired.',
  403: 'You no longer have access',
  429: 'Too many tries. Wait a little, then try again.',
};

/** Returns the text that a pilot sees for `error`. Show it with `getRecoveryAction`. */
export function describeError(error: unknown): string {
  if (error instanceof NetworkError)
    return "Can't reach the server. Check your signal and try again.";
  const message = error instanceof ApiError ? MESSAGES_BY_STATUS_CODE[error.statusCode] : undefined;
  return message ?? 'Something went wrong. Try again.';
}
