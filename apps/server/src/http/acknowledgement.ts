import { ACKNOWLEDGEMENT } from '@drone-pilot/domain/api/acknowledgement';
import type { ApiServer } from './api-server';

const WRITE_METHODS = ['POST', 'PUT', 'DELETE'];

/** Answers with ACKNOWLEDGEMENT for each write whose handler returns nothing. */
export function registerAcknowledgement(server: ApiServer): void {
  server.addHook('onSend', (request, reply, payload, done) => {
    if (payload !== undefined || !WRITE_METHODS.includes(request.method))
      return done(null, payload);
    reply.type('application/json');
    done(null, JSON.stringify(ACKNOWLEDGEMENT));
  });
}
