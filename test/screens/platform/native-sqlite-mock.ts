import initSqlJs, { type Database, type Statement } from 'sql.js';

// The ExpoSQLite native module on sql.js, with the refusals of its iOS implementation.
const databasesByPath = new Map<string, Database>();
const openPaths = new Set<string>();

export const defaultDatabaseDirectory = '/databases';

export class NativeStatement {
  statement!: Statement;

  async runAsync(_database: NativeDatabase, primitiveParameters: object, blobParameters: object) {
    this.statement.bind(Object.values({ ...primitiveParameters, ...blobParameters }));
    return { firstRowValues: this.statement.step() ? this.statement.get() : null };
  }

  async getAllAsync() {
    const rows = [];
    while (this.statement.step()) rows.push(this.statement.get());
    return rows;
  }

  async getColumnNamesAsync() {
    return this.statement.getColumnNames();
  }

  async finalizeAsync() {
    this.statement.free();
  }
}

export class NativeDatabase {
  path: string;

  constructor(path: string) {
    this.path = path;
  }

  async initAsync() {
    if (!databasesByPath.has(this.path))
      databasesByPath.set(this.path, new (await initSqlJs()).Database());
    openPaths.add(this.path);
  }

  async prepareAsync(nativeStatement: NativeStatement, sql: string) {
    nativeStatement.statement = databasesByPath.get(this.path)!.prepare(sql);
  }

  async closeAsync() {
    openPaths.delete(this.path);
  }
}

export async function ensureDatabasePathExistsAsync() {}

export async function deleteDatabaseAsync(path: string) {
  if (openPaths.has(path)) throw new Error(`database ${path} is open`);
  if (!databasesByPath.delete(path)) throw new Error(`database ${path} not found`);
}
