let sentryPromise: Promise<typeof import('./sentry')> | undefined;

/** The SDK has 0.9 MB of JavaScript, so the first screen does not wait for it. */
export function startCrashReporting(dsn: string | undefined): void {
  if (!dsn) return;
  sentryPromise = import('./sentry');
  void sentryPromise.then((sentry) => sentry.startCrashReporting(dsn));
}

export function reportCrash(error: Error): void {
  void sentryPromise?.then((sentry) => sentry.reportCrash(error));
}
