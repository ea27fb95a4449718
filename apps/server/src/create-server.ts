import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import fastify from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { registerAcknowledgement } from './http/acknowledgement';
import type { ApiServer } from './http/api-server';
import { registerConnectionDraining } from './http/connection-draining';
import { handleError } from './http/error-handler';
import { LOG_SERIALIZERS } from './http/log-serializers';
import { registerOpenApi } from './http/openapi';
import { registerOriginPolicy } from './http/origin-policy';
import { compileResponseSerializer } from './http/response-serializer';
import { registerSecurityHeaders } from './http/security-headers';
import { registerWebApp } from './http/web-app';
import { registerFeatures } from './register-features';
import type { ServerDependencies } from './server-dependencies';

/** Closing the server waits for its requests, then stops `jobQueue` and disconnects `database`. */
export async function createServer(dependencies: ServerDependencies): Promise<ApiServer> {
  const { settings, jobQueue, database } = dependencies;
  const server = fastify({
    logger: { level: settings.logLevel, stream: settings.logStream, serializers: LOG_SERIALIZERS },
    trustProxy: settings.trustedProxies,
  }).withTypeProvider<ZodTypeProvider>();
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(compileResponseSerializer);
  server.setErrorHandler(handleError);
  jobQueue.on('error', (error) => server.log.error({ err: error }, 'job queue failed'));
  server.addHook('onClose', async () => {
    await jobQueue.stop();
    await database.$client.end();
  });

  const webOrigins = [settings.publicUrl, settings.webAppUrl].map((url) => new URL(url).origin);
  registerConnectionDraining(server);
  registerSecurityHeaders(server, settings);
  await registerOriginPolicy(server, webOrigins);
  await server.register(cookie);
  registerAcknowledgement(server);
  await server.register(compress, { globalDecompression: false });
  await registerOpenApi(server);
  await registerFeatures(server, dependencies);
  await registerWebApp(server, settings.webDirectory);
  return server;
}
