export default async function stopTestServer() {
  await globalThis.serverProcess.stopProcess();
}
