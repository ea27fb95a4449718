import cookie from '@fastify/cookie';
import fastify from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import type { ApiServer } from './http/api-server';
import { handleError } from './http/error-handler';
import { registerOriginPolicy } from './http/origin-policy';
import { registerWebApp } from './http/web-app';
import { registerFeatures } from './register-features';
import type { ServerDependencies } from './server-dependencies';

export async function createServer(dependencies: ServerDependencies): Promise<ApiServer> {
  const { settings } = dependencies;
  const server = fastify({
    logger: { level: settings.logLevel },
  }).withTypeProvider<ZodTypeProvider>();
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);

  const webOrigins = [settings.publicUrl, settings.webAppUrl].map((url) => new URL(url).origin);
  await registerOriginPolicy(server, webOrigins);
  await server.register(cookie);
  await registerFeatures(server, dependencies);
  if (settings.webDirectory) await registerWebApp(server, settings.webDirectory);
  return server;
}
