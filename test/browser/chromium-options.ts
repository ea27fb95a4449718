import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** The headless shell has no browser UI, and takes about a fifth less CPU time. */
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

function findChromiumPath(): string {
  const directories = (process.env.PATH ?? '').split(delimiter);
  const candidatePaths = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => join(directory, name)),
  );
  const chromiumPath = process.env.CHROMIUM_PATH ?? candidatePaths.find((path) => existsSync(path));
  if (!chromiumPath) throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  return chromiumPath;
}

export const LAUNCH_OPTIONS = {
  executablePath: findChromiumPath(),
  // No host other than localhost resolves, so a test cannot reach a live service.
  args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost'],
};

export const CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  timezoneId: 'America/Los_Angeles',
};
