import { JOB_NOUNS } from '@drone-pilot/domain/jobs/job';
import { useProfile } from '../profile/profile-context';

/** Returns "job", or "planned flight" for a recreational pilot. */
export function useJobNoun(): string {
  return JOB_NOUNS[useProfile().pilotCategory];
}
