import type { ReactNode } from 'react';
import { SIGN_IN_AGAIN_ACTION } from '../../api/error-recovery';
import { Notice } from '../../ui/status/notice';

export function ExpiredSignInNotice(): ReactNode {
  return (
    <Notice
      tone="warning"
      message="Your sign-in has expired. Your work is saved on this device and syncs once you sign in."
      action={SIGN_IN_AGAIN_ACTION}
    />
  );
}
