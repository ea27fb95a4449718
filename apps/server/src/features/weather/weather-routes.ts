import type { ApiServer } from '../../http/api-server';
import type { ServerDependencies } from '../../server-dependencies';

export function registerWeatherRoutes(
  _server: ApiServer,
  _dependencies: ServerDependencies,
): void {}
