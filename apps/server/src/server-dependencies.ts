import type { Clock } from '@drone-pilot/domain/values/time';
import type { LogLevel } from 'fastify';
import type { Database } from './database/database';
import type { GoogleTokenVerifier } from './features/auth/google-token-verifier';

export interface ServerSettings {
  /** The URL under which clients reach this server. */
  publicUrl: string;
  /** The URL of the web app. It differs from `publicUrl` only while Metro serves the app. */
  webAppUrl: string;
  /** The directory of the web export, or null to serve the API only. */
  webDirectory: string | null;
  logLevel: LogLevel;
}

/** What an entry point provides. A feature declares the subset that it uses. */
export interface ServerDependencies {
  settings: ServerSettings;
  database: Database;
  clock: Clock;
  googleTokenVerifier: GoogleTokenVerifier;
}
