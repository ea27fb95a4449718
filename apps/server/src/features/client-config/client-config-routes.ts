import { googleClientIdsSchema } from '@drone-pilot/domain/api/google-client-ids';
import type { ApiServer } from '../../http/api-server';
import type { ServerDependencies } from '../../server-dependencies';

export function registerClientConfigRoutes(
  server: ApiServer,
  { settings }: Pick<ServerDependencies, 'settings'>,
): void {
  server.get(
    '/google-client-ids',
    { schema: { response: { 200: googleClientIdsSchema } } },
    () => settings.googleClientIds,
  );
}
