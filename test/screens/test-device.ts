import { randomUUID } from 'node:crypto';
import { FakeGoogleSignInButton } from '@drone-pilot/dev-mobile/fake-google-sign-in-button';
import { createEventChannel } from '@drone-pilot/local-store/event-channel';
import type { SqliteConnection } from '@drone-pilot/local-store/sqlite/sqlite-connection';
import type { AppServices, LocationPermission } from '@drone-pilot/mobile/src/app-services';
import { openSqlJsConnection } from '../support/sql-js-connection';
import { createTestClock } from '../support/test-clock';
import { NodeResponse, sendServerRequest } from './server-requests';

/** An in-memory phone. Its storage and databases outlive the app, so a test can restart the app. */
export function createTestDevice(clock = createTestClock(new Date().toISOString())) {
  const storedItems = new Map<string, string>();
  const databases = new Map<string, SqliteConnection>();
  const stubbedResponses = new Map<string, { statusCode: number; body: unknown }>();
  const networkEvents = createEventChannel<boolean>();
  const requestUrls: URL[] = [];
  let isOnline = true;

  /**
   * Tests assign to these properties. `promptResult` is the answer to the system prompt. A watch
   * reports `position` if `signal` is 'available', nothing if 'searching' and an error if 'disabled'.
   */
  const location = {
    permission: 'undetermined' as LocationPermission,
    promptResult: 'granted' as LocationPermission,
    position: { lat: 37.6189, lon: -122.375 },
    accuracyMeters: 5,
    signal: 'available' as 'available' | 'searching' | 'disabled',
  };

  const services = {
    apiUrl: process.env.TEST_API_URL!,
    GoogleSignInButton: FakeGoogleSignInButton,
    clock,
    generateId: randomUUID,
    async fetch(input, init) {
      if (!isOnline) throw new TypeError('Network request failed');
      const url = new URL(String(input));
      requestUrls.push(url);
      const stub = stubbedResponses.get(url.pathname);
      if (stub) return NodeResponse.json(stub.body, { status: stub.statusCode });
      return sendServerRequest(url, init);
    },
    subscribeToNetwork(listener) {
      listener(isOnline);
      return networkEvents.subscribe(listener);
    },
    deviceStorage: {
      getItem: async (key) => storedItems.get(key) ?? null,
      setItem: async (key, value) => void storedItems.set(key, value),
      removeItem: async (key) => void storedItems.delete(key),
    },
    sqlite: {
      async openConnection(databaseName) {
        const connection = databases.get(databaseName) ?? (await openSqlJsConnection());
        databases.set(databaseName, connection);
        return connection;
      },
      deleteDatabase: async (databaseName) => void databases.delete(databaseName),
    },
    location: {
      getPermission: async () => location.permission,
      requestPermission: jest.fn(async () => (location.permission = location.promptResult)),
      watchPosition: jest.fn((onFix, onError) => {
        const { signal, position, accuracyMeters } = location;
        if (signal === 'available') onFix({ position, accuracyMeters });
        // The error also spares a test with an approximate fix the wait for a better one.
        if (signal !== 'searching') onError(new Error('no further fix is available'));
        return () => {};
      }),
      openSettings: jest.fn(),
    },
    documents: {
      shareCsv: jest.fn(),
      shareCsvChunks: jest.fn(),
      shareJson: jest.fn(),
      sharePdf: jest.fn(),
      pickFile: jest.fn(),
      deleteTemporaryFiles: jest.fn(),
    },
  } satisfies AppServices;

  return {
    services,
    clock,
    location,
    storedItems,
    databases,
    requestUrls,
    setOnline(nextIsOnline: boolean) {
      isOnline = nextIsOnline;
      networkEvents.emit(isOnline);
    },
    /** Answers each request for `path` without the server. Returns the function that undoes it. */
    stubResponse(path: string, body: unknown, statusCode = 200) {
      stubbedResponses.set(path, { statusCode, body });
      return () => stubbedResponses.delete(path);
    },
  };
}

export type TestDevice = ReturnType<typeof createTestDevice>;
