import { ApiError } from '@drone-pilot/domain/api/api-error';
import cors from '@fastify/cors';
import type { FastifyRequest } from 'fastify';
import type { ApiServer } from './api-server';

/** A browser sends Origin with every request other than GET and HEAD. The phone app never does. */
export function isBrowserWrite(request: FastifyRequest): boolean {
  return request.headers.origin !== undefined;
}

/** Allows credentialed requests from `webOrigins` and refuses every other origin (CSRF defense). */
export async function registerOriginPolicy(server: ApiServer, webOrigins: string[]): Promise<void> {
  server.addHook('onRequest', (request, _reply, done) => {
    const { origin } = request.headers;
    if (origin === undefined || webOrigins.includes(origin)) return done();
    done(new ApiError(403, 'origin_not_allowed', `Origin must be one of ${webOrigins.join(', ')}`));
  });
  await server.register(cors, {
    origin: webOrigins,
    credentials: true,
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
  });
}
