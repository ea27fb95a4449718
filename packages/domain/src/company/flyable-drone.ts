import type { Drone } from '../fleet/drone';
import type { Company } from './company';

export interface FlyableDrone extends Drone {
  /** Undefined for the pilot's own drone. */
  company?: Company;
}

export function formatDroneLabel({ nickname, company }: FlyableDrone): string {
  return company ? `${nickname} (company)` : nickname;
}
