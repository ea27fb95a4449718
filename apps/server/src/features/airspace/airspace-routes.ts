import type { ApiServer } from '../../http/api-server';
import type { ServerDependencies } from '../../server-dependencies';

export function registerAirspaceRoutes(
  _server: ApiServer,
  _dependencies: ServerDependencies,
): void {}
