import type { Clock } from '@drone-pilot/domain/values/time';
import type { NotamSource } from '@drone-pilot/server/features/notams/notam-source';

export function createFakeNotamSource(_clock: Clock): NotamSource {
  return {};
}
