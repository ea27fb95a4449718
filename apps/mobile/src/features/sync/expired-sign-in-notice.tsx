import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Notice } from '../../ui/status/notice';

export function ExpiredSignInNotice(): ReactNode {
  return (
    <Notice
      tone="warning"
      message="Your sign-in has expired. Your work is saved on this device and syncs once you sign in."
      action={{ label: 'Sign in again', onPress: () => router.push('/sign-in-again') }}
    />
  );
}
