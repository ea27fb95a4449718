import { createProductionServer } from './create-production-server';
import { parseEnvironment } from './environment';

try {
  const environment = parseEnvironment(process.env);
  const server = await createProductionServer(environment);
  for (const signal of ['SIGINT', 'SIGTERM']) {
    // The explicit exit ends a download that outlasts the shutdown timeout of the job queue.
    process.once(signal, () => void server.close().finally(() => process.exit()));
  }
  await server.listen({ host: environment.HOST, port: environment.PORT });
} catch (error) {
  console.error(error instanceof Error && error.message ? error.message : error);
  process.exit(1);
}
