const { once } = require('node:events');

module.exports = async function stopTestServer() {
  if (globalThis.serverProcess.kill('SIGTERM')) await once(globalThis.serverProcess, 'exit');
};
