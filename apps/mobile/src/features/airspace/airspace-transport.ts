import {
  AIRSPACE_MANIFEST_PATH,
  airspaceChunkSchema,
  airspaceManifestSchema,
  getChunkPath,
} from '@drone-pilot/domain/airspace/airspace-protocol';
import { MINUTE_MS } from '@drone-pilot/domain/values/time';
import type { AirspaceTransport } from '@drone-pilot/local-store/airspace/airspace-download';
import type { ApiClient } from '../../api/api-client';

/** The transport requests no further chunk once `signal` is aborted. */
export function createAirspaceTransport(
  apiClient: ApiClient,
  signal: AbortSignal,
): AirspaceTransport {
  return {
    fetchManifest: () =>
      apiClient.sendRequest(AIRSPACE_MANIFEST_PATH, { responseSchema: airspaceManifestSchema }),
    async fetchChunk(address) {
      const path = getChunkPath(address);
      if (signal.aborted) throw new Error(`download aborted before ${path}`);
      return apiClient.sendRequest(path, {
        responseSchema: airspaceChunkSchema,
        timeoutMs: MINUTE_MS,
      });
    },
  };
}
