import type { GoogleClientIds } from '@drone-pilot/domain/api/google-client-ids';
import type { Clock } from '@drone-pilot/domain/values/time';
import type { LogLevel } from 'fastify';
import type { Database } from './database/database';
import type { GoogleTokenVerifier } from './features/auth/google-token-verifier';
import type { JobQueue } from './database/job-queue';
import type { Mailer } from './features/mail/mailer';
import type { Geocoder } from './features/search/geocoder';
import type { ForecastSource } from './features/forecast/forecast-source';
import type { WeatherSource } from './features/weather/weather-source';
import type { NotamSource } from './features/notams/notam-source';
import type { AirspaceSource } from './features/airspace/airspace-source';
import type { TfrSource } from './features/airspace/tfr-source';

export interface ServerSettings {
  /** The URL under which clients reach this server. */
  publicUrl: string;
  /** The URL of the web app. It differs from `publicUrl` only while Metro serves the app. */
  webAppUrl: string;
  /** The directory of the web export, or null to serve the API only. */
  webDirectory: string | null;
  /** docs/privacy.md, or the copy of it in a build. */
  privacyPolicyFilePath: string;
  logLevel: LogLevel;
  /** Receives the JSON log lines. The default is standard output. */
  logStream?: { write: (line: string) => void };
  /** Applies to each user, and to each client address on the routes that need no session. */
  requestLimitPerMinute: number;
  /** The addresses or ranges whose X-Forwarded-For header is trusted. */
  trustedProxies: string[];
  /** The origins from which the web app may load map tiles. */
  basemapOrigins: string[];
  googleClientIds: GoogleClientIds;
  /** "<team ID>.<bundle identifier>". */
  appleAppId?: string;
  /** SHA-256 of the app signing certificate. */
  androidCertificateFingerprint?: string;
  /** The recipient of support messages. */
  supportEmail: string;
  /** The checkout page of the maker's website. */
  checkoutUrl: string;
  /** The bearer token with which the website reports a company's plan status. */
  checkoutSecret: string;
  /** The bundled facility map, as gzipped GeoJSON. The file may be absent. */
  facilityMapSnapshotPath: string | null;
}

/** What an entry point provides. A feature declares the subset that it uses. */
export interface ServerDependencies {
  settings: ServerSettings;
  database: Database;
  clock: Clock;
  jobQueue: JobQueue;
  googleTokenVerifier: GoogleTokenVerifier;
  mailer: Mailer;
  geocoder: Geocoder;
  weatherSource: WeatherSource;
  forecastSource: ForecastSource;
  /** Null without NOTAM credentials. */
  notamSource: NotamSource | null;
  airspaceSource: AirspaceSource;
  tfrSource: TfrSource;
}

/** The clients of the external services. */
export type Providers = Omit<ServerDependencies, 'settings' | 'database' | 'clock' | 'jobQueue'>;
