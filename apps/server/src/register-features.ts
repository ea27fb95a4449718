import { MINUTE_MS } from '@drone-pilot/domain/values/time';
import { registerAccountRoutes } from './features/account/account-routes';
import { registerAirspaceRoutes } from './features/airspace/airspace-routes';
import { registerAuthRoutes } from './features/auth/auth-routes';
import { requireSession } from './features/auth/require-session';
import { registerClientConfigRoutes } from './features/client-config/client-config-routes';
import { registerCompanyRoutes } from './features/company/company-routes';
import { registerPlanRoutes } from './features/company/plan/plan-routes';
import { registerForecastRoutes } from './features/forecast/forecast-routes';
import { registerHealthRoutes } from './features/health/health-routes';
import { registerNotamRoutes } from './features/notams/notam-routes';
import { registerPrivacyRoutes } from './features/privacy/privacy-routes';
import { registerSearchRoutes } from './features/search/search-routes';
import { registerSupportRoutes } from './features/support/support-routes';
import { registerSyncRoutes } from './features/sync/sync-routes';
import { registerTemplateRoutes } from './features/templates/template-routes';
import { createStationDirectory } from './features/weather/station-directory';
import { registerWeatherRoutes } from './features/weather/weather-routes';
import type { ApiServer } from './http/api-server';
import { limitConcurrentWrites } from './http/concurrency-limit';
import { documentSessionRequirement } from './http/openapi';
import { createRateLimiter } from './http/rate-limiter';
import type { ServerDependencies } from './server-dependencies';

export async function registerFeatures(
  server: ApiServer,
  dependencies: ServerDependencies,
): Promise<void> {
  const rateLimiter = createRateLimiter(dependencies.database, {
    name: 'request rate',
    maxCount: dependencies.settings.requestLimitPerMinute,
    windowMs: MINUTE_MS,
  });
  const stationDirectory = createStationDirectory(dependencies, server.log);
  registerHealthRoutes(server, dependencies);

  await server.register((publicScope: ApiServer, _options, done) => {
    publicScope.addHook('onRequest', (request) => rateLimiter.consumeQuota(request.ip));
    registerAuthRoutes(publicScope, dependencies);
    registerClientConfigRoutes(publicScope, dependencies);
    registerPlanRoutes(publicScope, dependencies);
    registerPrivacyRoutes(publicScope, dependencies);
    done();
  });

  await server.register((sessionScope: ApiServer, _options, done) => {
    requireSession(sessionScope, dependencies, rateLimiter);
    documentSessionRequirement(sessionScope);
    limitConcurrentWrites(sessionScope, (request) => request.session.userId);
    registerSyncRoutes(sessionScope, dependencies);
    registerTemplateRoutes(sessionScope, dependencies);
    registerAccountRoutes(sessionScope, dependencies);
    registerAirspaceRoutes(sessionScope, dependencies);
    registerCompanyRoutes(sessionScope, dependencies);
    registerForecastRoutes(sessionScope, dependencies);
    registerNotamRoutes(sessionScope, dependencies);
    registerSearchRoutes(sessionScope, dependencies, stationDirectory);
    registerSupportRoutes(sessionScope, dependencies);
    registerWeatherRoutes(sessionScope, dependencies, stationDirectory);
    done();
  });
}
