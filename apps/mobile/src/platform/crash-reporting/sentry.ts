import * as Sentry from '@sentry/react-native';
import { pick } from 'remeda';

/** Keeps the error type, stack and app version. A message can quote what the pilot typed. */
function removePersonalData(event: Sentry.ErrorEvent): Sentry.ErrorEvent | null {
  const exceptions = event.exception?.values;
  if (!exceptions) return null;
  return {
    ...pick(event, [
      'type',
      'event_id',
      'timestamp',
      'platform',
      'level',
      'release',
      'dist',
      'sdk',
      'debug_meta',
    ]),
    exception: {
      values: exceptions.map((exception) => pick(exception, ['type', 'stacktrace', 'mechanism'])),
    },
  };
}

/** Reports crashes to Sentry. Without a `dsn`, the SDK is never started. */
export function startCrashReporting(dsn: string | undefined): void {
  if (!dsn) return;
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    enableAppHangTracking: false,
    beforeSend: removePersonalData,
  });
}

/** Does nothing unless `startCrashReporting` was given a `dsn`. */
export function reportCrash(error: Error): void {
  Sentry.captureException(error);
}
