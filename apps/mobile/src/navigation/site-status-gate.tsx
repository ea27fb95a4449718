import {
  useCallback,
  useDeferredValue,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useLayerStatuses, useSiteAirspace } from '../features/airspace/airspace-queries';
import { useCurrentSite } from '../features/location/use-current-site';
import { LoadingIndicator } from '../ui/status/query-content';

/** A fix from the system's cache arrives within this time. A new GPS fix takes seconds. */
const FIX_TIMEOUT_MS = 250;
const AIRSPACE_TIMEOUT_MS = 500;

/** Reads the position and its airspace. Calls `onEnd` after both, a failure or a timeout. */
function SiteStatusLoader({ onEnd }: { onEnd: () => void }): null {
  const { site, isLoading: isLocating } = useCurrentSite();
  const { isLoading: isReadingAirspace } = useSiteAirspace(site?.position ?? null);
  // This opens the airspace database while the device is still locating.
  useLayerStatuses();

  useEffect(() => {
    if (!isLocating && !isReadingAirspace) return onEnd();
    const timer = setTimeout(onEnd, isLocating ? FIX_TIMEOUT_MS : AIRSPACE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLocating, isReadingAirspace, onEnd]);
  return null;
}

/**
 * Mounts `children` once the inputs of the site status are cached. Home would otherwise render
 * again for each input, and those renders would delay the remaining reads.
 */
export function SiteStatusGate({ children }: PropsWithChildren): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const openGate = useCallback(() => setIsOpen(true), []);
  // A query is removed with its last observer, so the loader stays until `children` mount.
  const hasMountedChildren = useDeferredValue(isOpen);
  return (
    <>
      {!hasMountedChildren && <SiteStatusLoader onEnd={openGate} />}
      {isOpen ? children : <LoadingIndicator />}
    </>
  );
}
