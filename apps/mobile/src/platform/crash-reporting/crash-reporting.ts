export { reportCrash, startCrashReporting } from './sentry';
