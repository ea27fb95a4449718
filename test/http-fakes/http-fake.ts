import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export interface FakeRequest {
  method: string;
  url: URL;
  headers: IncomingHttpHeaders;
  body: string;
}

export interface FakeResponse {
  statusCode?: number;
  headers?: Record<string, string>;
  /** A string or a Buffer is sent as it is, and any other value as JSON. */
  body?: unknown;
}

/** Starts an HTTP server on a free loopback port. It records each request in `requests`. */
export async function startHttpFake(
  handleRequest: (request: FakeRequest) => FakeResponse | Promise<FakeResponse>,
) {
  const requests: FakeRequest[] = [];
  const server = createServer(async (message, response) => {
    const request = {
      method: message.method!,
      url: new URL(message.url!, 'http://127.0.0.1'),
      headers: message.headers,
      body: await text(message),
    };
    requests.push(request);
    const { statusCode = 200, headers, body } = await handleRequest(request);
    const isJson = typeof body === 'object' && !Buffer.isBuffer(body);
    response.writeHead(statusCode, {
      ...(isJson && { 'content-type': 'application/json' }),
      ...headers,
    });
    response.end(isJson ? JSON.stringify(body) : body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}
