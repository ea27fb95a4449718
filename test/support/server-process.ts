import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

const LOOPBACK_URL_PATTERN = /http:\/\/127\.0\.0\.1:\d+/;

/** Runs a script in its own process, and resolves once it has printed its loopback URL. */
export async function startServerProcess(
  scriptPath: string,
  variables: Record<string, string> = {},
  scriptArguments: string[] = [],
) {
  const loaderOptions = scriptPath.endsWith('.ts') ? ['--import', 'tsx'] : [];
  const child = spawn(process.execPath, [...loaderOptions, scriptPath, ...scriptArguments], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { ...process.env, ...variables },
  });
  const exitPromise = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const match = LOOPBACK_URL_PATTERN.exec(line);
      if (match) resolve(match[0]);
    });
    void exitPromise.then(([exitCode]) =>
      reject(new Error(`${scriptPath} exited with code ${exitCode}`)),
    );
  });
  return {
    url,
    /** Resolves to the exit code. */
    async stopProcess(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return (await exitPromise)[0];
    },
  };
}
