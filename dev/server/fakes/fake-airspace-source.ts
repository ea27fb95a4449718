import type { Clock } from '@drone-pilot/domain/values/time';
import type { AirspaceSource } from '@drone-pilot/server/features/airspace/airspace-source';

export function createFakeAirspaceSource(_clock: Clock): AirspaceSource {
  return {};
}
