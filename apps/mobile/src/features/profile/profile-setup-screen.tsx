import { createProfileForm } from '@drone-pilot/domain/profile/profile-form';
import type { ReactNode } from 'react';
import { useFormDraft } from '../../forms/use-record-form';
import { useUserSession } from '../../session/user-session';
import { QueryContent } from '../../ui/status/query-content';
import { Section } from '../../ui/layout/section';
import { SignOutRow } from '../auth/sign-out-row';
import { PROFILE_DRAFT_KEY, ProfileForm } from './profile-form';

export function ProfileSetupScreen(): ReactNode {
  const { account } = useUserSession();
  return (
    <QueryContent query={useFormDraft(PROFILE_DRAFT_KEY)}>
      {(draft) => (
        <ProfileForm
          title="Profile setup"
          initialValues={createProfileForm(account.googleName)}
          draft={draft}
        >
          <Section title="Wrong account?">
            <SignOutRow />
          </Section>
        </ProfileForm>
      )}
    </QueryContent>
  );
}
