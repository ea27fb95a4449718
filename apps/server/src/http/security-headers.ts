import helmet from '@fastify/helmet';
import type { ServerSettings } from '../server-dependencies';
import type { ApiServer } from './api-server';

const GOOGLE_SIGN_IN_URL = 'https://accounts.google.com/gsi/';

/** Sends Helmet's defaults, including HSTS, with the exceptions that the web app needs. */
export async function registerSecurityHeaders(
  server: ApiServer,
  settings: ServerSettings,
): Promise<void> {
  const isHttps = settings.publicUrl.startsWith('https:');
  await server.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        baseUri: ["'none'"],
        objectSrc: ["'none'"],
        frameAncestors: ["'none'"],
        // SQLite is WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'", `${GOOGLE_SIGN_IN_URL}client`],
        // react-native-web inserts its style sheet at run time.
        styleSrc: ["'self'", "'unsafe-inline'", `${GOOGLE_SIGN_IN_URL}style`],
        connectSrc: ["'self'", GOOGLE_SIGN_IN_URL, ...settings.basemapOrigins],
        frameSrc: [GOOGLE_SIGN_IN_URL],
        imgSrc: ["'self'", 'data:', 'blob:'],
        workerSrc: ["'self'", 'blob:'],
      },
    },
    // Google's sign-in popup needs access to its opener, and the referrer.
    crossOriginOpenerPolicy: { policy: 'same-origin-allow-popups' },
    referrerPolicy: {
      policy: isHttps ? 'strict-origin-when-cross-origin' : 'no-referrer-when-downgrade',
    },
  });
}
