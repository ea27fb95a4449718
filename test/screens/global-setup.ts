import { startServerProcess } from '../support/server-process';

/** Starts the server that all screen tests share. Each test signs in as a new user. */
export default async function startTestServer() {
  globalThis.serverProcess = await startServerProcess('test/support/serve-test-server.ts');
  process.env.TEST_API_URL = globalThis.serverProcess.url;
}
