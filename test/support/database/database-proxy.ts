import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** Starts a TCP proxy on loopback in front of the PostgreSQL server that `databaseUrl` names. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const connections: { clientSocket: Socket; databaseSocket: Socket }[] = [];
  const proxyServer = createServer((clientSocket) => {
    const databaseSocket = connect(Number(port || 5432), hostname);
    connections.push({ clientSocket, databaseSocket });
    clientSocket.on('error', () => databaseSocket.destroy());
    databaseSocket.on('error', () => clientSocket.destroy());
    clientSocket.pipe(databaseSocket).pipe(clientSocket);
  });
  await once(proxyServer.listen(0, '127.0.0.1'), 'listening');

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${(proxyServer.address() as AddressInfo).port}`;
  return {
    databaseUrl: proxyUrl.href,
    /** As after a failover, the current connections stay open and never answer. New ones work. */
    stallConnections() {
      for (const { clientSocket, databaseSocket } of connections) {
        clientSocket.unpipe().resume();
        databaseSocket.unpipe().destroy();
      }
    },
    stopProxy() {
      proxyServer.close();
      for (const { clientSocket, databaseSocket } of connections) {
        clientSocket.destroy();
        databaseSocket.destroy();
      }
    },
  };
}
