import type { ReactNode } from 'react';
import { SIGN_IN_AGAIN_ACTION } from '../../api/error-recovery';
import { SyncProblemNotice } from './sync-problem-notice';

export function ExpiredSignInNotice(): ReactNode {
  return (
    <SyncProblemNotice
      message="Your sign-in has expired. Your work is saved on this device and syncs once you sign in."
      action={SIGN_IN_AGAIN_ACTION}
    />
  );
}
