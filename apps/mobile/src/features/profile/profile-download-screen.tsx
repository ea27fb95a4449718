import type { ReactNode } from 'react';
import { Screen } from '../../ui/layout/screen';
import { Section } from '../../ui/layout/section';
import { Notice } from '../../ui/status/notice';
import { OfflineNotice } from '../../ui/status/offline-notice';
import { SignInControl } from '../auth/sign-in-control';
import { SignOutRow } from '../auth/sign-out-row';
import { SyncBanner } from '../sync/sync-banner';
import { useSyncState } from '../sync/use-sync-state';

/** Shown until the first download brings the account's profile. */
export function ProfileDownloadScreen(): ReactNode {
  const isSignInExpired = useSyncState().status === 'unauthenticated';
  return (
    <Screen title="Your logbook" footer={isSignInExpired ? <SignInControl /> : undefined}>
      <OfflineNotice message="Downloading your logbook needs a signal." />
      {isSignInExpired ? (
        <Notice tone="warning" message="Your sign-in has expired." />
      ) : (
        <SyncBanner />
      )}
      <Section title="Account">
        <SignOutRow />
      </Section>
    </Screen>
  );
}
