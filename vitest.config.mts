import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    unstubEnvs: true,
    projects: [
      // The app's tests change globals and the state of TanStack Query, so each file gets a process.
      { extends: true, test: { name: 'app', include: ['apps/mobile/**/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'node',
          include: ['{apps/server,packages,dev,scripts,test}/**/*.test.ts'],
          // Loading the server's modules takes longer than most test files do.
          isolate: false,
        },
      },
    ],
  },
});
