import { configure } from '@testing-library/react-native';
import { abortServerRequests } from './server-requests';

configure({ asyncUtilTimeout: 15_000 });

// A background request can outlast the last test, and Jest gives a worker only 500 ms to exit.
afterAll(() => abortServerRequests());

// React's development build captures a stack trace for each element. Jest's limit is 100 frames.
Error.stackTraceLimit = 10;

// The app syncs with a real server in the background, so state also changes between act() scopes.
const logError = console.error;
console.error = (...parameters) => {
  if (!String(parameters[0]).includes('not wrapped in act')) logError(...parameters);
};
