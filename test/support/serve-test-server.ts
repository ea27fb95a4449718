// Runs a test server in its own process for the screen and browser tests, and prints its URL.
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { seedSampleAccount } from '@drone-pilot/dev-server/seed-sample-account';
import { seedSampleCompany } from '@drone-pilot/dev-server/seed-sample-company';
import { refreshNotamMirror } from '@drone-pilot/server/features/notams/refresh-mirror';
import { createTestServer } from './test-server';
import { TEST_CHECKOUT_SECRET } from './test-checkout-secret';

const { values } = parseArgs({
  options: { port: { type: 'string', default: '0' }, 'web-directory': { type: 'string' } },
});
const webDirectory = values['web-directory'] ? resolve(values['web-directory']) : null;
const testServer = await createTestServer({
  settings: {
    publicUrl: `http://localhost:${values.port}`,
    webDirectory,
    checkoutSecret: TEST_CHECKOUT_SECRET,
  },
});
await seedSampleAccount(testServer);
await seedSampleCompany(testServer);
// A test may search for NOTAMs before the first job has run.
await refreshNotamMirror(testServer);
await testServer.startJobs();
process.once('SIGTERM', () => void testServer.close());
console.log(await testServer.server.listen({ host: '127.0.0.1', port: Number(values.port) }));
