import { parseEnvironment } from './environment';
import { startProductionServer } from './start-production-server';

try {
  const stopServer = await startProductionServer(parseEnvironment(process.env));
  for (const signal of ['SIGINT', 'SIGTERM']) {
    // The explicit exit ends a download that outlasts the shutdown timeout of the job queue.
    process.once(signal, () => void stopServer().finally(() => process.exit()));
  }
} catch (error) {
  console.error(error instanceof Error && error.message ? error.message : error);
  process.exit(1);
}
