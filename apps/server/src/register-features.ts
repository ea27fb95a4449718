import { registerAuthRoutes } from './features/auth/auth-routes';
import { requireSession } from './features/auth/require-session';
import { registerSyncRoutes } from './features/sync/sync-routes';
import { registerTemplateRoutes } from './features/templates/template-routes';
import type { ApiServer } from './http/api-server';
import type { ServerDependencies } from './server-dependencies';
import { registerAccountRoutes } from './features/account/account-routes';
import { registerAirspaceRoutes } from './features/airspace/airspace-routes';
import { registerCompanyRoutes } from './features/company/company-routes';
import { registerLogHistoryRoutes } from './features/log-history/log-history-routes';
import { registerNotamRoutes } from './features/notams/notam-routes';
import { registerSearchRoutes } from './features/search/search-routes';
import { registerSupportRoutes } from './features/support/support-routes';
import { registerWeatherRoutes } from './features/weather/weather-routes';
import { registerPlanRoutes } from './features/company/plan-routes';

export async function registerFeatures(
  server: ApiServer,
  dependencies: ServerDependencies,
): Promise<void> {
  registerAuthRoutes(server, dependencies);
  registerPlanRoutes(server, dependencies);

  await server.register((sessionScope: ApiServer, _options, done) => {
    requireSession(sessionScope, dependencies);
    registerSyncRoutes(sessionScope, dependencies);
    registerTemplateRoutes(sessionScope, dependencies);
    registerAccountRoutes(sessionScope, dependencies);
    registerAirspaceRoutes(sessionScope, dependencies);
    registerCompanyRoutes(sessionScope, dependencies);
    registerLogHistoryRoutes(sessionScope, dependencies);
    registerNotamRoutes(sessionScope, dependencies);
    registerSearchRoutes(sessionScope, dependencies);
    registerSupportRoutes(sessionScope, dependencies);
    registerWeatherRoutes(sessionScope, dependencies);
    done();
  });
}
