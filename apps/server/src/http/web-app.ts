import { ApiError } from '@drone-pilot/domain/api/api-error';
import fastifyStatic from '@fastify/static';
import type { ApiServer } from './api-server';

/** Serves the web export, if there is one. A page request for an unknown path gets index.html. */
export async function registerWebApp(
  server: ApiServer,
  webDirectory: string | null,
): Promise<void> {
  if (webDirectory) await server.register(fastifyStatic, { root: webDirectory, wildcard: false });
  server.setNotFoundHandler((request, reply) => {
    const isPageRequest = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (webDirectory && isPageRequest) return reply.sendFile('index.html');
    throw new ApiError(404, 'not_found', `no route matches this ${request.method} request`);
  });
}
