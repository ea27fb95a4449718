import type { ApiServer } from '../../http/api-server';
import type { ServerDependencies } from '../../server-dependencies';

export function registerCompanyRoutes(
  _server: ApiServer,
  _dependencies: ServerDependencies,
): void {}
