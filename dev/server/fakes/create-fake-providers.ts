import type { ServerDependencies } from '@drone-pilot/server/server-dependencies';
import { createFakeGoogleTokenVerifier } from './fake-google';

export type Providers = Omit<ServerDependencies, 'settings' | 'database' | 'clock'>;

/** A fake for every external service. The dev server and the tests share them. */
export function createFakeProviders(): Providers {
  return { googleTokenVerifier: createFakeGoogleTokenVerifier() };
}
