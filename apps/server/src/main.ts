import { z } from 'zod';
import { createServer } from './create-server';
import { connectDatabase } from './database/database';
import { migrateDatabase } from './database/migrate-database';
import { createGoogleTokenVerifier, GOOGLE_JWKS_URL } from './providers/google';

const environment = z
  .object({
    DATABASE_URL: z.url(),
    PUBLIC_URL: z.url(),
    PORT: z.coerce.number().default(3000),
    GOOGLE_CLIENT_IDS: z.string().transform((text) => text.split(',')),
  })
  .parse(process.env);

const clock = { getCurrentTime: (): Date => new Date() };
const database = connectDatabase(environment.DATABASE_URL);
await migrateDatabase(database);

const server = await createServer({
  settings: {
    publicUrl: environment.PUBLIC_URL,
    webAppUrl: environment.PUBLIC_URL,
    webDirectory: null,
    logLevel: 'info',
  },
  database,
  clock,
  googleTokenVerifier: createGoogleTokenVerifier({
    jwksUrl: GOOGLE_JWKS_URL,
    clientIds: environment.GOOGLE_CLIENT_IDS,
    clock,
  }),
});
await server.listen({ host: '0.0.0.0', port: environment.PORT });
