import {
  signInRequestSchema,
  signInResponseSchema,
} from '@drone-pilot/domain/auth/sign-in-protocol';
import type { ApiServer } from '../../http/api-server';
import { isBrowserWrite } from '../../http/origin-policy';
import type { ServerDependencies } from '../../server-dependencies';
import { setSessionCookie } from './session-cookie';
import { signInWithGoogle } from './sign-in-service';

export function registerAuthRoutes(server: ApiServer, dependencies: ServerDependencies): void {
  server.post(
    '/auth/google',
    { schema: { body: signInRequestSchema, response: { 200: signInResponseSchema } } },
    async (request, reply) => {
      const signIn = await signInWithGoogle(dependencies, request.body.idToken);
      if (!isBrowserWrite(request)) return signIn;

      setSessionCookie(reply, signIn.sessionToken, dependencies.settings.publicUrl);
      return { ...signIn, sessionToken: null };
    },
  );
}
