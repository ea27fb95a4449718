import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 15_000 });

// The app syncs with a real server in the background, so state also changes between act() scopes.
const logError = console.error;
console.error = (...parameters) => {
  if (!String(parameters[0]).includes('not wrapped in act')) logError(...parameters);
};
