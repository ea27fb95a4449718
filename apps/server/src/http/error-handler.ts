import { ApiError, type ErrorResponse } from '@drone-pilot/domain/api/api-error';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

/** Converts any thrown error to an ErrorResponse. An unexpected error's details are only logged. */
export function handleError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): ErrorResponse {
  const statusCode = error.statusCode ?? 500;
  reply.code(statusCode);
  if (error instanceof ApiError) return { code: error.code, message: error.message };
  if (statusCode < 500) return { code: 'invalid_request', message: error.message };

  request.log.error({ err: error }, 'request failed');
  return { code: 'internal_error', message: 'internal server error' };
}
