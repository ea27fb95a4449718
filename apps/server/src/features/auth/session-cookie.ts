import { SECOND_MS } from '@drone-pilot/domain/values/time';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { SESSION_LIFETIME_MS } from './session-repository';

const SESSION_COOKIE_NAME = 'session';
const BEARER_PREFIX = 'Bearer ';

export function setSessionCookie(reply: FastifyReply, token: string, publicUrl: string): void {
  reply.setCookie(SESSION_COOKIE_NAME, token, {
    httpOnly: true,
    sameSite: 'strict',
    secure: publicUrl.startsWith('https:'),
    path: '/',
    maxAge: SESSION_LIFETIME_MS / SECOND_MS,
  });
}

export function clearSessionCookie(reply: FastifyReply): void {
  reply.clearCookie(SESSION_COOKIE_NAME, { path: '/' });
}

/** Returns the bearer token of the phone app or the session cookie of a browser. */
export function getSessionToken(request: FastifyRequest): string | undefined {
  const { authorization } = request.headers;
  return authorization?.startsWith(BEARER_PREFIX)
    ? authorization.slice(BEARER_PREFIX.length)
    : request.cookies[SESSION_COOKIE_NAME];
}
