import { execFile, execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

const CLUSTER_PORT = 54_329;

/** Starts a PostgreSQL cluster in a temporary directory, so that restarting it affects nothing else. */
export async function startTemporaryCluster() {
  const binaryDirectory = execFileSync('pg_config', ['--bindir'], { encoding: 'utf8' }).trim();
  const dataDirectory = join(tmpdir(), `failover-${randomUUID()}`);
  // PostgreSQL refuses to run as root.
  const uid = process.getuid?.() === 0 ? Number(execFileSync('id', ['-u', 'postgres'])) : undefined;

  function runProgram(name: string, options: string[]) {
    return promisify(execFile)(join(binaryDirectory, name), ['-D', dataDirectory, ...options], {
      uid,
      cwd: tmpdir(),
    });
  }

  const startOptions = [
    '-l',
    join(dataDirectory, 'server.log'),
    '-o',
    `-p ${CLUSTER_PORT} -k ${dataDirectory}`,
  ];
  await runProgram('initdb', ['--username=postgres', '--auth=trust', '--encoding=UTF8']);
  await runProgram('pg_ctl', [...startOptions, 'start']);
  return {
    databaseUrl: `postgres://postgres@127.0.0.1:${CLUSTER_PORT}/postgres`,
    /** Immediate mode skips the shutdown checkpoint, so the restart includes crash recovery. */
    restartCluster: () => runProgram('pg_ctl', [...startOptions, '--mode=immediate', 'restart']),
    async removeCluster() {
      await runProgram('pg_ctl', ['--mode=immediate', 'stop']);
      await rm(dataDirectory, { recursive: true });
    },
  };
}
