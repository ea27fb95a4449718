import type { Database } from '@drone-pilot/server/database/database';
import { rotateSyncEpoch } from '@drone-pilot/server/features/sync/sync-head-repository';

const USER_TABLE_NAMES = ['sessions', 'logs', 'drones', 'tombstones', 'log_versions'];

/** Copies the sync state of one user, which is much faster than a dump of the database. */
export async function backUpUser(database: Database, userId: string) {
  const pool = database.$client;
  const selections = USER_TABLE_NAMES.map(
    (name) => `(select json_agg(${name})::text from ${name} where user_id = $1) as ${name}`,
  );
  const { rows } = await pool.query(
    `select sync_version, ${selections.join()} from users where id = $1`,
    [userId],
  );
  const [backup] = rows;

  async function restoreRows() {
    for (const name of USER_TABLE_NAMES) {
      await pool.query(`delete from ${name} where user_id = $1`, [userId]);
      await pool.query(
        `insert into ${name} select * from json_populate_recordset(null::${name}, $1)`,
        [backup[name]],
      );
    }
    await pool.query('update users set sync_version = $2 where id = $1', [
      userId,
      backup.sync_version,
    ]);
  }

  return {
    restoreRows,
    /** The complete restore procedure. */
    async restoreServer() {
      await restoreRows();
      await rotateSyncEpoch(database);
    },
  };
}
