import { ApiError } from '@drone-pilot/domain/api/api-error';
import type { FastifyRequest } from 'fastify';
import pLimit, { type LimitFunction } from 'p-limit';
import type { ApiServer } from './api-server';

export const MAX_RUNNING_REQUEST_COUNT = 3;
/** Includes the running requests. */
export const MAX_QUEUED_REQUEST_COUNT = 100;

/**
 * Queues the handlers of `scope` for each subject, except those of GET routes. The transactions of
 * one user wait for the same row lock, and each would hold a pooled connection while it waits.
 */
export function limitConcurrentWrites(
  scope: ApiServer,
  getSubject: (request: FastifyRequest) => string,
): void {
  const queues = new Map<string, { runLimited: LimitFunction; requestCount: number }>();

  async function runInQueue(subject: string, runHandler: () => unknown): Promise<unknown> {
    const queue = queues.get(subject) ?? {
      runLimited: pLimit(MAX_RUNNING_REQUEST_COUNT),
      requestCount: 0,
    };
    if (queue.requestCount >= MAX_QUEUED_REQUEST_COUNT) {
      const message = `concurrent requests are limited to ${MAX_QUEUED_REQUEST_COUNT}`;
      throw new ApiError(429, 'rate_limited', message);
    }
    queues.set(subject, queue);
    queue.requestCount++;
    try {
      return await queue.runLimited(runHandler);
    } finally {
      queue.requestCount--;
      if (queue.requestCount === 0) queues.delete(subject);
    }
  }

  scope.addHook('onRoute', (route) => {
    if (route.method === 'GET' || route.method === 'HEAD') return;
    const { handler } = route;
    route.handler = function (request, reply) {
      return runInQueue(getSubject(request), () => handler.call(this, request, reply));
    };
  });
}
