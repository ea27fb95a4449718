import { googleClientIdsSchema } from '@drone-pilot/domain/api/google-client-ids';
import type { ApiServer } from '../../http/api-server';
import type { ServerDependencies } from '../../server-dependencies';

/** Must equal `android.package` in the app configuration. */
const ANDROID_PACKAGE_NAME = 'com.dronepilotchecklist.app';

export function registerClientConfigRoutes(
  server: ApiServer,
  { settings }: Pick<ServerDependencies, 'settings'>,
): void {
  server.get(
    '/google-client-ids',
    { schema: { response: { 200: googleClientIdsSchema } } },
    () => settings.googleClientIds,
  );

  // These two documents let the phone's operating system open invite links in the app.
  const { appleAppId, androidCertificateFingerprint } = settings;
  if (appleAppId) {
    server.get('/.well-known/apple-app-site-association', () => ({
      applinks: { details: [{ appIDs: [appleAppId], components: [{ '/': '/invite*' }] }] },
    }));
  }
  if (androidCertificateFingerprint) {
    server.get('/.well-known/assetlinks.json', () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: ANDROID_PACKAGE_NAME,
          sha256_cert_fingerprints: [androidCertificateFingerprint],
        },
      },
    ]);
  }
}
