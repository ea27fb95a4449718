import { ApiError } from '@drone-pilot/domain/api/api-error';
import type { FastifyRequest } from 'fastify';

/** The messages of other classes quote query parameters, row values, URLs or input. */
const CLASSES_WITH_SAFE_MESSAGES: unknown[] = [
  Error,
  TypeError,
  RangeError,
  AggregateError,
  ApiError,
];

interface SerializedError {
  [key: string]: unknown;
  type: string;
  message: string;
  stack: string;
}

function serializeError(error: Error & { code?: unknown; statusCode?: unknown }): SerializedError {
  const stackLines = error.stack?.replace(error.message, '').split('\n') ?? [];
  return {
    type: error.constructor.name,
    code: error.code,
    statusCode: error.statusCode,
    message: CLASSES_WITH_SAFE_MESSAGES.includes(error.constructor) ? error.message : '[redacted]',
    stack: stackLines.filter((line) => line.startsWith('    at ')).join('\n'),
    cause: error.cause instanceof Error ? serializeError(error.cause) : undefined,
    errors:
      error instanceof AggregateError
        ? error.errors.filter((cause) => cause instanceof Error).map(serializeError)
        : undefined,
  };
}

/** Logs the route pattern, because a URL can contain coordinates or an invite token. */
function serializeRequest(request: FastifyRequest): { method: string; route: string | undefined } {
  return { method: request.method, route: request.routeOptions.url };
}

/** Keeps tokens, coordinates and notes out of the logs. */
export const LOG_SERIALIZERS = { err: serializeError, req: serializeRequest };
