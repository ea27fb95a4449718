import type { SqliteConnection } from '@drone-pilot/local-store/sqlite/sqlite-connection';
import type { SyncTransport } from '@drone-pilot/local-store/sync/sync-context';
import type { SyncOptions, Write } from './schedule';

export class InjectedNetworkError extends Error {}

interface FaultHandlers {
  performWrite: (write: Write) => Promise<void>;
  /** Receives a request that timed out on the device and reaches the server later. */
  delayRequest: (sendRequest: () => Promise<unknown>) => void;
}

/** Wraps `transport` for the duration of one sync. */
export function injectNetworkFaults(
  transport: SyncTransport,
  { networkFault, concurrentWrite }: SyncOptions,
  { performWrite, delayRequest }: FaultHandlers,
): SyncTransport {
  let requestCount = 0;

  async function sendWithFaults<Response>(sendRequest: () => Promise<Response>) {
    const requestIndex = requestCount++;
    const faultType = networkFault?.requestIndex === requestIndex ? networkFault.type : null;
    if (faultType === 'delayedRequest') delayRequest(sendRequest);
    if (faultType === 'delayedRequest' || faultType === 'lostRequest') {
      throw new InjectedNetworkError(faultType);
    }
    if (faultType === 'duplicatedRequest') await sendRequest();
    const response = await sendRequest();
    if (concurrentWrite?.requestIndex === requestIndex) await performWrite(concurrentWrite.write);
    if (faultType === 'lostResponse') throw new InjectedNetworkError(faultType);
    return response;
  }

  return {
    pushChanges: (request) => sendWithFaults(() => transport.pushChanges(request)),
    pullChanges: (request) => sendWithFaults(() => transport.pullChanges(request)),
  };
}

/** Wraps `connection` so that it can stop executing statements, as a killed process does. */
export function createCrashableConnection(connection: SqliteConnection) {
  let remainingStatementCount = Infinity;
  let isInTransaction = false;

  const executeStatement: SqliteConnection['executeStatement'] = async (sql, parameters) => {
    if (--remainingStatementCount < 0) throw new Error('injected crash');
    if (['begin', 'commit', 'rollback'].includes(sql)) isInTransaction = sql === 'begin';
    return connection.executeStatement(sql, parameters);
  };

  return {
    ...connection,
    executeStatement,
    scheduleCrash(statementIndex = Infinity) {
      remainingStatementCount = statementIndex;
    },
    hasCrashed: () => remainingStatementCount < 0,
    /** Rolls back an open transaction, as SQLite does when it opens the file after a crash. */
    async recoverDatabase() {
      remainingStatementCount = Infinity;
      if (isInTransaction) await executeStatement('rollback', []);
    },
  };
}
