import { secureUrlSchema } from '@drone-pilot/domain/api/secure-url';
import { pickBy } from 'remeda';
import { z } from 'zod';

const commaListSchema = z.string().transform((text) => text.split(',').map((item) => item.trim()));

const serverVariablesSchema = z.object({
  DATABASE_URL: z.url(),
  PUBLIC_URL: secureUrlSchema.transform((url) => new URL(url).origin),
  GOOGLE_WEB_CLIENT_ID: z.string(),
  GOOGLE_IOS_CLIENT_ID: z.string().optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
  SUPPORT_EMAIL: z.email(),
  CHECKOUT_URL: secureUrlSchema,
  CHECKOUT_SECRET: z.string().min(32),
  APPLE_APP_ID: z.string().optional(),
  ANDROID_CERTIFICATE_FINGERPRINT: z.string().optional(),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['error', 'warn', 'info', 'debug']).default('info'),
  RUN_JOBS: z.stringbool().default(true),
  REQUEST_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(600),
  TRUSTED_PROXIES: commaListSchema.prefault('loopback,uniquelocal'),
  BASEMAP_ORIGINS: commaListSchema
    .pipe(z.array(secureUrlSchema))
    .prefault('https://tiles.openfreemap.org'),
});

const notamVariablesSchema = z.object({
  NOTAM_CLIENT_ID: z.string(),
  NOTAM_CLIENT_SECRET: z.string(),
  NOTAM_URL: secureUrlSchema.optional(),
});

export type Environment = z.infer<typeof serverVariablesSchema> & {
  /** Null without NOTAM credentials. */
  notam: z.infer<typeof notamVariablesSchema> | null;
};

/** Throws one error that lists every missing or invalid variable. An empty variable is missing. */
export function parseEnvironment(allVariables: Record<string, string | undefined>): Environment {
  const variables = pickBy(allVariables, Boolean);
  const hasNotamCredentials = Boolean(variables.NOTAM_CLIENT_ID ?? variables.NOTAM_CLIENT_SECRET);
  const result = serverVariablesSchema
    .extend({ notam: notamVariablesSchema.nullable() })
    .safeParse(
      { ...variables, notam: hasNotamCredentials ? variables : null },
      { error: (issue) => (issue.input === undefined ? 'is missing' : undefined) },
    );
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path, message }) => {
    const variableName = path.find((segment) => segment !== 'notam');
    return `  ${String(variableName)}: ${message}`;
  });
  throw new Error(`Invalid environment (see docs/deployment.md):\n${problems.join('\n')}`);
}
