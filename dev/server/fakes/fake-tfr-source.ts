import type { Clock } from '@drone-pilot/domain/values/time';
import type { TfrSource } from '@drone-pilot/server/features/airspace/tfr-source';

export function createFakeTfrSource(_clock: Clock): TfrSource {
  return {};
}
