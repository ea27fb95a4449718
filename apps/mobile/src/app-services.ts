import type { Position } from '@drone-pilot/domain/values/position';
import type { Clock } from '@drone-pilot/domain/values/time';
import type { SqliteConnection } from '@drone-pilot/local-store/sqlite/sqlite-connection';
import type { ComponentType } from 'react';
import { createRequiredContext } from './create-required-context';

export interface GoogleSignInButtonProps {
  isBusy: boolean;
  /** Neither callback is called if the pilot cancels. */
  onIdToken: (idToken: string) => void;
  onError: () => void;
}

/** Small values that belong to the device rather than to one account's database. */
export interface DeviceStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface SqliteService {
  openConnection: (databaseName: string) => Promise<SqliteConnection>;
  /** The database's connection must be closed. */
  deleteDatabase: (databaseName: string) => Promise<void>;
  /**
   * Only where the number of database files is limited: stores a closed database outside that limit
   * until `openConnection` next opens it.
   */
  archiveDatabase?: (databaseName: string) => Promise<void>;
}

/** 'undetermined' means that the system would show its prompt. */
export type LocationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocationFix {
  position: Position;
  /** The device is probably within this distance of `position`. */
  accuracyMeters: number;
}

export interface LocationService {
  getPermission: () => Promise<LocationPermission>;
  /** Shows the system prompt for foreground access. */
  requestPermission: () => Promise<LocationPermission>;
  /** Calls `onError` if location is denied or disabled. Returns the function that stops the watch. */
  watchPosition: (
    onFix: (fix: LocationFix) => void,
    onError: (error: unknown) => void,
  ) => () => void;
  /** Opens the app's page in the system settings. A browser has none. */
  openSettings?: () => Promise<void>;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array>;
}

export interface DocumentService {
  /** Opens the share sheet on a phone, and downloads the file in a browser. */
  shareCsv: (fileName: string, csvText: string) => Promise<void>;
  /** Like `shareCsv`, but only one chunk is in the JavaScript heap at a time. */
  shareCsvChunks: (fileName: string, chunks: AsyncIterable<string>) => Promise<void>;
  /** Like `shareCsv`. */
  shareJson: (fileName: string, jsonText: string) => Promise<void>;
  /** Opens the share sheet on a phone, and the print dialog in a browser. */
  sharePdf: (fileName: string, html: string) => Promise<void>;
  /** Returns null if the pilot cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Deletes the app's copies of all shared and picked files. */
  deleteTemporaryFiles: () => void;
}

/** The services that are the same in production and in development. */
export interface DeviceServices {
  clock: Clock;
  generateId: () => string;
  fetch: typeof fetch;
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribeToNetwork: (listener: (isOnline: boolean) => void) => () => void;
  deviceStorage: DeviceStorage;
  sqlite: SqliteService;
  location: LocationService;
  documents: DocumentService;
}

/** What an entry point provides to `AppRoot`. */
export interface AppServices extends DeviceServices {
  apiUrl: string;
  /** A TileJSON URL with the OpenMapTiles schema. Without it, the map uses OpenFreeMap. */
  basemapUrl?: string;
  /** Receives the errors that the root error boundary catches. */
  reportCrash?: (error: Error) => void;
  /** Rendered above the content of Home. */
  HomeHeader?: ComponentType;
  GoogleSignInButton: ComponentType<GoogleSignInButtonProps>;
}

export const [AppServicesContext, useAppServices] =
  createRequiredContext<AppServices>('AppServicesContext');
