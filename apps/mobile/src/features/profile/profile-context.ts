import type { Profile } from '@drone-pilot/domain/profile/profile';
import { createRequiredContext } from '../../create-required-context';

/** Available on every signed-in screen after Profile setup. */
export const [ProfileContext, useProfile] = createRequiredContext<Profile>('ProfileContext');
