import helmet, {
  crossOriginResourcePolicy,
  strictTransportSecurity,
  xContentTypeOptions,
  xFrameOptions,
} from 'helmet';
import type { ServerSettings } from '../server-dependencies';
import type { ApiServer } from './api-server';

const GOOGLE_SIGN_IN_URL = 'https://accounts.google.com/gsi/';

/** The other headers govern only pages and scripts, and are larger than a typical JSON body. */
const JSON_MIDDLEWARES = [
  strictTransportSecurity(),
  xContentTypeOptions(),
  xFrameOptions({ action: 'deny' }),
  crossOriginResourcePolicy(),
];

/** A response that is not JSON gets Helmet's defaults, with the exceptions that the web app needs. */
export function registerSecurityHeaders(server: ApiServer, settings: ServerSettings): void {
  const isHttps = settings.publicUrl.startsWith('https:');
  // Helmet is configured once here, whereas @fastify/helmet configures it for each request.
  const pageMiddleware = helmet({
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
  server.addHook('onSend', (request, reply, _payload, done) => {
    // Expo's fetch keeps other responses on disk, also after sign-out. Static files set their own.
    if (!reply.hasHeader('cache-control')) reply.header('cache-control', 'no-store');
    const isJson = String(reply.getHeader('content-type')).startsWith('application/json');
    for (const setHeaders of isJson ? JSON_MIDDLEWARES : [pageMiddleware]) {
      setHeaders(request.raw, reply.raw, () => undefined);
    }
    done();
  });
}
