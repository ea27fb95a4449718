import { convertProfileToForm } from '@drone-pilot/domain/profile/profile-form';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useFormDraft } from '../../forms/use-record-form';
import { QueryContent } from '../../ui/status/query-content';
import { useProfile } from './profile-context';
import { PROFILE_DRAFT_KEY, ProfileForm } from './profile-form';

export function EditProfileScreen(): ReactNode {
  const initialValues = convertProfileToForm(useProfile());
  return (
    <QueryContent query={useFormDraft(PROFILE_DRAFT_KEY)}>
      {(draft) => (
        <ProfileForm
          title="Edit profile"
          initialValues={initialValues}
          draft={draft}
          onCommit={router.back}
        />
      )}
    </QueryContent>
  );
}
