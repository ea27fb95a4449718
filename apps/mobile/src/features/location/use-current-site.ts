import { isAreaPlace } from '@drone-pilot/domain/search/place';
import type { Position } from '@drone-pilot/domain/values/position';
import { getAgeMs, HOUR_MS } from '@drone-pilot/domain/values/time';
import { useDeviceLocation, type DeviceLocation } from './use-device-location';
import { useManualSite, type ManualSite } from './use-manual-site';

/** For this long, a manual choice takes precedence over an approximate position. */
const MANUAL_PRECEDENCE_MS = 4 * HOUR_MS;

export interface Site {
  origin: 'device' | 'manual';
  /** The object keeps its identity until the position changes. */
  position: Position;
  /** Null for the device's position. */
  name: string | null;
}

export interface CurrentSite {
  /** The exact point, for the airspace and the briefing. Null while loading, or if there is none. */
  site: Site | null;
  /** `site`, or else an approximate position or the center of a chosen town. It has no site status. */
  weatherSite: Site | null;
  /** The pilot's choice, while it stands in for the device's position. */
  manualSite: ManualSite | null;
  /** The app is waiting for a fix: the first one, or the successor of an expired one. */
  isLoading: boolean;
  deviceLocation: DeviceLocation;
}

function isManualSiteInUse({ chosenAt }: ManualSite, { status, fix }: DeviceLocation): boolean {
  if (status !== 'approximate') return status !== 'locating' && fix === null;
  if (chosenAt === undefined) return false;
  return getAgeMs(chosenAt, new Date(fix.receivedAt)) < MANUAL_PRECEDENCE_MS;
}

/** Returns the device's position, else the remembered manual choice. It never prompts by itself. */
export function useCurrentSite(): CurrentSite {
  const deviceLocation = useDeviceLocation();
  const [{ data: manualSite, isPending }] = useManualSite();
  const { status, fix, position } = deviceLocation;
  const isLoading = status === 'locating' || (position === null && isPending);

  if (manualSite && isManualSiteInUse(manualSite, deviceLocation)) {
    const { name } = manualSite;
    const weatherSite: Site = { origin: 'manual', position: manualSite.position, name };
    const site = isAreaPlace(manualSite) ? null : weatherSite;
    return { site, weatherSite, manualSite, isLoading, deviceLocation };
  }
  const weatherSite: Site | null = fix && { origin: 'device', position: fix.position, name: null };
  const site = position && weatherSite;
  return { site, weatherSite, manualSite: null, isLoading, deviceLocation };
}
