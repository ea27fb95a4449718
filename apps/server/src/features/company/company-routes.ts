import type { ApiServer } from '../../http/api-server';
import type { ServerDependencies } from '../../server-dependencies';
import { registerInviteRoutes } from './invite-routes';
import { registerCompanyLogRoutes } from './log-routes';
import { registerOwnerRoutes } from './owner-routes';
import { registerPilotRoutes } from './pilot-routes';

export function registerCompanyRoutes(server: ApiServer, dependencies: ServerDependencies): void {
  registerPilotRoutes(server, dependencies);
  registerOwnerRoutes(server, dependencies);
  registerInviteRoutes(server, dependencies);
  registerCompanyLogRoutes(server, dependencies);
}
