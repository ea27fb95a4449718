import { NetworkError } from './api-client';

export interface BundleLoader<Bundle> {
  /** Rejects with a NetworkError. A call after a failure starts a new download. */
  loadBundle: () => Promise<Bundle>;
  /** Returns undefined until `loadBundle` has succeeded. */
  getLoadedBundle: () => Bundle | undefined;
}

/** Loads a part of the web app once. `downloadBundle` must fetch every file that the part needs. */
export function createBundleLoader<Bundle>(
  bundleName: string,
  downloadBundle: () => Promise<Bundle>,
): BundleLoader<Bundle> {
  let download: Promise<Bundle> | undefined;
  let loadedBundle: Bundle | undefined;

  async function loadBundle(): Promise<Bundle> {
    try {
      download ??= downloadBundle();
      loadedBundle = await download;
      return loadedBundle;
    } catch (cause) {
      download = undefined;
      throw new NetworkError(`failed to load the bundle ${bundleName}`, { cause });
    }
  }

  return { loadBundle, getLoadedBundle: () => loadedBundle };
}
