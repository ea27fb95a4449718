// The map is over a third of the web app's JavaScript, so the first screen does not wait for it.
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { createBundleLoader } from '../../api/bundle-loader';
import { QueryContent } from '../../ui/status/query-content';
import type { InteractiveMapProps } from './interactive-map';

const { loadBundle, getLoadedBundle } = createBundleLoader('web-map-bundle', async () => {
  const bundle = await import('./web-map-bundle');
  await bundle.loadMapResources();
  return bundle;
});

export function InteractiveMap(props: InteractiveMapProps): ReactNode {
  const bundleQuery = useQuery({
    queryKey: ['web-map-bundle'],
    queryFn: loadBundle,
    initialData: getLoadedBundle,
    staleTime: Infinity,
  });
  return (
    <QueryContent query={bundleQuery}>
      {(bundle) => <bundle.InteractiveMap {...props} />}
    </QueryContent>
  );
}

/** After a failure, opening the map requests the bundle again. */
export function preloadMap(): void {
  loadBundle().catch(() => undefined);
}
