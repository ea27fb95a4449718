import { useQuery } from '@tanstack/react-query';
import { memo, useEffect, type ComponentType, type ReactNode } from 'react';
import { preloadMap } from '../features/airspace/map-loader';
import { QueryContent } from '../ui/status/query-content';

type DeferredScreens = typeof import('./deferred-screens');

let loadedScreens: DeferredScreens | undefined;

async function loadScreens(): Promise<DeferredScreens> {
  loadedScreens = await import('./deferred-screens');
  return loadedScreens;
}

/** The returned component shows a loading or error state until the bundle of the screens is loaded. */
export function getDeferredScreen(name: keyof DeferredScreens): ComponentType {
  return memo(function DeferredScreen(): ReactNode {
    const { data, error, refetch } = useQuery({
      queryKey: ['deferred-screens'],
      queryFn: loadScreens,
      initialData: loadedScreens,
      staleTime: 'static',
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

/**
 * Loads the rest of the app, so that the page needs no script after it has lost its connection or
 * a release has replaced its files. After a failure, opening a screen requests its bundle again.
 */
export function DeferredScreenPreloader(): null {
  useEffect(() => {
    loadScreens().catch(() => undefined);
    preloadMap();
  }, []);
  return null;
}
