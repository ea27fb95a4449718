import { fileURLToPath } from 'node:url';
import { createServer } from './create-server';
import { connectDatabase } from './database/database';
import { openJobQueue } from './database/job-queue';
import { migrateDatabase } from './database/migrate-database';
import type { Environment } from './environment';
import type { ApiServer } from './http/api-server';
import { createGoogleTokenVerifier, GOOGLE_JWKS_URL } from './providers/google';
import { createKeylessProviders } from './providers/keyless-providers';
import { createNmsNotamSource, NMS_URL } from './providers/nms';
import { createSmtpMailer } from './providers/smtp';
import type { Providers, ServerSettings } from './server-dependencies';
import { startJobs } from './start-jobs';

const clock = { getCurrentTime: (): Date => new Date() };

function createSettings(environment: Environment): ServerSettings {
  return {
    publicUrl: environment.PUBLIC_URL,
    webAppUrl: environment.PUBLIC_URL,
    // The paths are relative to the bundle in dist/.
    privacyPolicyFilePath: fileURLToPath(new URL('privacy.md', import.meta.url)),
    webDirectory: fileURLToPath(new URL('web', import.meta.url)),
    facilityMapSnapshotPath: fileURLToPath(
      new URL('../data/facility-map.geojson.gz', import.meta.url),
    ),
    logLevel: environment.LOG_LEVEL,
    requestLimitPerMinute: environment.REQUEST_LIMIT_PER_MINUTE,
    trustedProxies: environment.TRUSTED_PROXIES,
    basemapOrigins: environment.BASEMAP_ORIGINS,
    googleClientIds: {
      webClientId: environment.GOOGLE_WEB_CLIENT_ID,
      iosClientId: environment.GOOGLE_IOS_CLIENT_ID,
    },
    appleAppId: environment.APPLE_APP_ID,
    androidCertificateFingerprint: environment.ANDROID_CERTIFICATE_FINGERPRINT,
    supportEmail: environment.SUPPORT_EMAIL,
    checkoutUrl: environment.CHECKOUT_URL,
    checkoutSecret: environment.CHECKOUT_SECRET,
  };
}

function createProviders({ notam, ...environment }: Environment): Providers {
  const clientIds = [environment.GOOGLE_WEB_CLIENT_ID, environment.GOOGLE_IOS_CLIENT_ID].filter(
    (id) => id !== undefined,
  );
  return {
    ...createKeylessProviders(),
    googleTokenVerifier: createGoogleTokenVerifier({ jwksUrl: GOOGLE_JWKS_URL, clientIds, clock }),
    mailer: createSmtpMailer({ smtpUrl: environment.SMTP_URL, sender: environment.MAIL_FROM }),
    notamSource:
      notam &&
      createNmsNotamSource({
        baseUrl: notam.NOTAM_URL ?? NMS_URL,
        clientId: notam.NOTAM_CLIENT_ID,
        clientSecret: notam.NOTAM_CLIENT_SECRET,
        clock,
      }),
  };
}

/** Migrates the database and starts the jobs. The returned server is not yet listening. */
export async function createProductionServer(environment: Environment): Promise<ApiServer> {
  const database = connectDatabase(environment.DATABASE_URL);
  await migrateDatabase(database);
  const jobQueue = await openJobQueue(database);

  const dependencies = {
    ...createProviders(environment),
    settings: createSettings(environment),
    database,
    jobQueue,
    clock,
  };
  const server = await createServer(dependencies);
  if (environment.RUN_JOBS) await startJobs(dependencies, server.log);
  return server;
}
