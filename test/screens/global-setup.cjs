const { spawn } = require('node:child_process');
const { createInterface } = require('node:readline');

/** Starts the server that all screen tests share. Each test signs in as a new user. */
module.exports = async function startTestServer() {
  const scriptPath = require.resolve('../support/serve-test-server.ts');
  const serverProcess = spawn(process.execPath, ['--import', 'tsx', scriptPath], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  globalThis.serverProcess = serverProcess;
  process.env.TEST_API_URL = await new Promise((resolve, reject) => {
    createInterface(serverProcess.stdout).on(
      'line',
      (line) => line.startsWith('http://') && resolve(line),
    );
    serverProcess.once('exit', (exitCode) =>
      reject(new Error(`test server exited with code ${exitCode}`)),
    );
  });
};
