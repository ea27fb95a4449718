import { onlineManager, useQuery } from '@tanstack/react-query';
import { memo, useEffect, type ComponentType, type ReactNode } from 'react';
import { createBundleLoader } from '../api/bundle-loader';
import { preloadMap } from '../features/airspace/map-loader.web';
import { QueryContent } from '../ui/status/query-content';

type DeferredScreens = typeof import('./deferred-screens');

const { loadBundle, getLoadedBundle } = createBundleLoader(
  'deferred-screens',
  () => import('./deferred-screens'),
);

/** The returned component shows a loading or error state until the bundle of the screens is loaded. */
export function getDeferredScreen(name: keyof DeferredScreens): ComponentType {
  return memo(function DeferredScreen(): ReactNode {
    const { data, error, refetch } = useQuery({
      queryKey: ['deferred-screens'],
      queryFn: loadBundle,
      initialData: getLoadedBundle,
      staleTime: Infinity,
    });

    // A release may have removed this page's bundle. No form is open, since the forms are in it.
    async function retryOrReload(): Promise<void> {
      const { isError } = await refetch();
      if (isError && navigator.onLine) window.location.reload();
    }

    return (
      <QueryContent query={{ data, error, refetch: retryOrReload }}>
        {({ [name]: Screen }) => <Screen />}
      </QueryContent>
    );
  });
}

function preloadBundles(): void {
  loadBundle().catch(() => undefined);
  preloadMap();
}

/**
 * Loads the rest of the app, so that the page needs no script after it has lost its connection or
 * a release has replaced its files. A failed download is repeated on reconnection.
 */
export function DeferredScreenPreloader(): null {
  useEffect(() => {
    preloadBundles();
    return onlineManager.subscribe((isOnline) => {
      if (isOnline) preloadBundles();
    });
  }, []);
  return null;
}
