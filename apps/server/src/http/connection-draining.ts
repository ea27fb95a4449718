import { SECOND_MS } from '@drone-pilot/domain/values/time';
import type { ApiServer } from './api-server';

export const DRAIN_TIMEOUT_MS = 10 * SECOND_MS;

/**
 * Makes `server.close` end each connection after its current response, or after DRAIN_TIMEOUT_MS.
 * Node closes only the idle ones, and the others would stay open for the keep-alive timeout.
 */
export function registerConnectionDraining(server: ApiServer): void {
  let isClosing = false;
  server.addHook('preClose', (done) => {
    isClosing = true;
    setTimeout(() => server.server.closeAllConnections(), DRAIN_TIMEOUT_MS).unref();
    done();
  });
  server.addHook('onSend', (_request, reply, _payload, done) => {
    if (isClosing) reply.header('connection', 'close');
    done();
  });
}
