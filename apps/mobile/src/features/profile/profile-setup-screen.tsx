import { createProfileForm } from '@drone-pilot/domain/profile/profile-form';
import type { ReactNode } from 'react';
import { useFormDraft } from '../../forms/use-record-form';
import { attemptSync } from '../../session/attempt-sync';
import { useUserSession, type UserSession } from '../../session/user-session';
import { QueryContent } from '../../ui/status/query-content';
import { Section } from '../../ui/layout/section';
import { SignOutRow } from '../auth/sign-out-row';
import { useIsFirstDownloadIncomplete } from '../sync/use-first-download';
import { ProfileDownloadScreen } from './profile-download-screen';
import { PROFILE_DRAFT_KEY, ProfileForm } from './profile-form';
import { useNextStepsOffer } from './use-next-steps-offer';

/**
 * An account has one profile, and the last write wins. Stamped with the current time, an offline
 * setup would replace a profile from another device, with its certificate and training date. The
 * earliest time means "only if none exists" to every server and app version, without a special
 * case in sync. The pilot's next edit has a normal time.
 */
const UNSYNCED_SETUP_TIME = new Date(0);

/** A sync downloads any profile from another device, so that the save merges with it. */
async function getSetupEditTime({ store, syncScheduler }: UserSession): Promise<Date> {
  return (await attemptSync(syncScheduler)) ? store.clock.getCurrentTime() : UNSYNCED_SETUP_TIME;
}

export function ProfileSetupScreen(): ReactNode {
  const session = useUserSession();
  const draftQuery = useFormDraft(PROFILE_DRAFT_KEY);
  const isDownloading = useIsFirstDownloadIncomplete();
  const [, setIsOffered] = useNextStepsOffer();
  if (isDownloading && session.account.expectsProfile) return <ProfileDownloadScreen />;
  return (
    <QueryContent query={draftQuery}>
      {(draft) => (
        <ProfileForm
          title="Profile setup"
          initialValues={createProfileForm(session.account.googleName)}
          isNewRecord
          getEditTime={() => getSetupEditTime(session)}
          draft={draft}
          onCommit={() => setIsOffered(true)}
        >
          <Section title="Wrong account?">
            <SignOutRow />
          </Section>
        </ProfileForm>
      )}
    </QueryContent>
  );
}
