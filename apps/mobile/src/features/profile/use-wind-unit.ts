import { getWindUnit } from '@drone-pilot/domain/profile/profile';
import type { WindUnit } from '@drone-pilot/domain/values/wind-speed';
import { useProfile } from './profile-context';

export function useWindUnit(): WindUnit {
  return getWindUnit(useProfile());
}
