import { placeSchema, type Place } from '@drone-pilot/domain/search/place';
import type { Position } from '@drone-pilot/domain/values/position';
import { useMemo } from 'react';
import { usePreference } from '../../session/local-queries';
import { useDeviceLocation, type DeviceLocation } from './use-device-location';

const MANUAL_SITE_PREFERENCE = { key: 'manual-site', schema: placeSchema };

export interface Site {
  origin: 'device' | 'manual';
  position: Position;
  /** Null for the device's position. */
  name: string | null;
}

export interface CurrentSite {
  /** Null while loading, and if there is neither a device position nor a manual choice. */
  site: Site | null;
  isLoading: boolean;
  deviceLocation: DeviceLocation;
  saveManualSite: (place: Place) => void;
}

/** Returns the device's position, else the remembered manual choice. It never prompts by itself. */
export function useCurrentSite(): CurrentSite {
  const deviceLocation = useDeviceLocation();
  const [{ data: manualPlace, isPending }, saveManualSite] = usePreference(MANUAL_SITE_PREFERENCE);
  const { position, status } = deviceLocation;
  const isLoading = status === 'locating' || (position === null && isPending);

  const site = useMemo((): Site | null => {
    if (position) return { origin: 'device', position, name: null };
    if (isLoading || !manualPlace) return null;
    return { origin: 'manual', position: manualPlace.position, name: manualPlace.name };
  }, [position, isLoading, manualPlace]);
  return { site, isLoading, deviceLocation, saveManualSite };
}
