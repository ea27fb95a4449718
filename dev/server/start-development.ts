import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { createKeylessProviders } from '@drone-pilot/server/providers/keyless-providers';
import { createDevServer } from './create-dev-server';
import { DEFAULT_DATABASE_URL } from './database-administration';
import { seedSampleAccount } from './seed-sample-account';
import { seedSampleCompany } from './seed-sample-company';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const MOBILE_DIRECTORY = fileURLToPath(new URL('../mobile', import.meta.url));
const { DATABASE_URL = DEFAULT_DATABASE_URL, PORT = '3000', METRO_PORT = '8081' } = process.env;

/** Runs Metro until it exits or this process receives a termination signal. */
async function runMetro(): Promise<void> {
  const metro = spawn(
    process.execPath,
    [EXPO_CLI_PATH, 'start', '--dev-client', '--port', METRO_PORT],
    {
      cwd: MOBILE_DIRECTORY,
      stdio: 'inherit',
      env: {
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        ...process.env,
        EXPO_PUBLIC_API_PORT: PORT,
      },
    },
  );
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => metro.kill(signal));
  await once(metro, 'exit');
  process.exitCode = metro.exitCode ?? 0;
}

async function startDevelopment(): Promise<void> {
  const settings = {
    publicUrl: `http://localhost:${PORT}`,
    webAppUrl: `http://localhost:${METRO_PORT}`,
  };
  // NOTAMs need credentials. They are unavailable here, so that no sample is mixed with live data.
  const liveProviders = process.argv.includes('--live') && {
    ...createKeylessProviders(),
    notamSource: null,
  };
  const devServer = await createDevServer(DATABASE_URL, { settings, ...liveProviders });
  try {
    await seedSampleAccount(devServer);
    await seedSampleCompany(devServer);
    await devServer.startJobs();
    // A phone connects over the local network, so the server listens on every interface.
    await devServer.server.listen({ host: '0.0.0.0', port: Number(PORT) });
    console.log(`
  Web app   ${settings.webAppUrl}
  Phone     open the development build on this network and choose this computer, port ${METRO_PORT}
  Server    ${settings.publicUrl}

  Press Ctrl-C to stop.
`);
    await runMetro();
  } finally {
    await devServer.close();
  }
}

await startDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
