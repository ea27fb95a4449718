import type { AirspaceLayer } from '@drone-pilot/domain/airspace/airspace-layer';
import {
  AIRSPACE_MANIFEST_PATH,
  airspaceManifestSchema,
  chunkAddressSchema,
} from '@drone-pilot/domain/airspace/airspace-protocol';
import { ApiError } from '@drone-pilot/domain/api/api-error';
import type { DataSource } from '@drone-pilot/domain/api/data-source';
import type { ApiServer } from '../../http/api-server';
import type { ServerDependencies } from '../../server-dependencies';
import { findChunk, listDataSets } from './airspace-repository';

export function registerAirspaceRoutes(
  server: ApiServer,
  {
    database,
    airspaceSource,
    tfrSource,
  }: Pick<ServerDependencies, 'database' | 'airspaceSource' | 'tfrSource'>,
): void {
  /** A server with a real provider withholds any sample data that a dev server left in its database. */
  function isServable(layer: AirspaceLayer, source: DataSource): boolean {
    const provider = layer === 'tfr' ? tfrSource : airspaceSource;
    return source === 'live' || provider.dataSource === 'sample';
  }

  server.get(
    AIRSPACE_MANIFEST_PATH,
    { schema: { response: { 200: airspaceManifestSchema } } },
    async () => {
      const dataSets = await listDataSets(database);
      const servableDataSets = dataSets.filter(({ layer, source }) => isServable(layer, source));
      return {
        layers: Object.fromEntries(servableDataSets.map((dataSet) => [dataSet.layer, dataSet])),
      };
    },
  );

  server.get(
    `${AIRSPACE_MANIFEST_PATH}/:layer/:version/:chunkIndex`,
    { schema: { params: chunkAddressSchema } },
    async ({ params }, reply) => {
      const { layer, version, chunkIndex } = params;
      const chunk = await findChunk(database, params);
      if (!chunk || !isServable(layer, chunk.source)) {
        throw new ApiError(
          404,
          'airspace_chunk_not_found',
          `layer ${layer} has no chunk ${chunkIndex} of version ${version}`,
        );
      }
      return reply.type('application/json').send(chunk.body);
    },
  );
}
