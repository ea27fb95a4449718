import type { ApiServer } from '../../http/api-server';
import type { ServerDependencies } from '../../server-dependencies';

export function registerSearchRoutes(_server: ApiServer, _dependencies: ServerDependencies): void {}
