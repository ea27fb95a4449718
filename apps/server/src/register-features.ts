import { registerAuthRoutes } from './features/auth/auth-routes';
import { requireSession } from './features/auth/require-session';
import { registerSyncRoutes } from './features/sync/sync-routes';
import { registerTemplateRoutes } from './features/templates/template-routes';
import type { ApiServer } from './http/api-server';
import type { ServerDependencies } from './server-dependencies';

export async function registerFeatures(
  server: ApiServer,
  dependencies: ServerDependencies,
): Promise<void> {
  registerAuthRoutes(server, dependencies);

  await server.register((sessionScope: ApiServer, _options, done) => {
    requireSession(sessionScope, dependencies);
    registerSyncRoutes(sessionScope, dependencies);
    registerTemplateRoutes(sessionScope, dependencies);
    done();
  });
}
