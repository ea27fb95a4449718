import type { Clock } from '@drone-pilot/domain/values/time';
import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { z } from 'zod';
import type { GoogleTokenVerifier } from '../features/auth/google-token-verifier';

export const GOOGLE_JWKS_URL = 'https://www.googleapis.com/oauth2/v3/certs';
const GOOGLE_ISSUERS = ['accounts.google.com', 'https://accounts.google.com'];
const CLOCK_TOLERANCE_SECONDS = 30;

/** The errors that the token causes, as opposed to a failed download of the key set. */
const INVALID_TOKEN_ERRORS = [
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSMultipleMatchingKeys,
  errors.JWKSNoMatchingKey,
  errors.JWSInvalid,
  errors.JWSSignatureVerificationFailed,
  errors.JWTClaimValidationFailed,
  errors.JWTExpired,
  errors.JWTInvalid,
  z.ZodError,
];

const claimsSchema = z.object({
  sub: z.string().min(1),
  email: z.string(),
  name: z.string().default(''),
});

interface GoogleVerifierOptions {
  jwksUrl: string;
  /** The accepted audiences: the web client ID and the iOS client ID. */
  clientIds: string[];
  clock: Clock;
}

export function createGoogleTokenVerifier({
  jwksUrl,
  clientIds,
  clock,
}: GoogleVerifierOptions): GoogleTokenVerifier {
  const keySet = createRemoteJWKSet(new URL(jwksUrl));
  return {
    async verifyIdToken(idToken) {
      try {
        const { payload } = await jwtVerify(idToken, keySet, {
          algorithms: ['RS256'],
          issuer: GOOGLE_ISSUERS,
          audience: clientIds,
          requiredClaims: ['exp'],
          // A token is valid for an hour, but its session counts as a recent sign-in.
          maxTokenAge: '10 minutes',
          currentDate: clock.getCurrentTime(),
          clockTolerance: CLOCK_TOLERANCE_SECONDS,
        });
        const claims = claimsSchema.parse(payload);
        return { googleUid: claims.sub, email: claims.email, googleName: claims.name };
      } catch (error) {
        if (INVALID_TOKEN_ERRORS.some((errorClass) => error instanceof errorClass)) return null;
        throw error;
      }
    },
  };
}
