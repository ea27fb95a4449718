import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { readMigrationFiles } from 'drizzle-orm/migrator';

const DATABASES = [
  { schemaPattern: 'src/schema/*.ts', outputDirectory: 'src/migrations' },
  { schemaPattern: 'src/airspace/airspace-schema.ts', outputDirectory: 'src/airspace/migrations' },
];

for (const { schemaPattern, outputDirectory } of DATABASES) {
  const options = ['--dialect=sqlite', '--casing=snake_case', `--schema=${schemaPattern}`];
  execFileSync(
    'drizzle-kit',
    ['generate', ...options, `--out=${outputDirectory}`, ...process.argv.slice(2)],
    {
      stdio: 'inherit',
    },
  );

  // The app cannot read .sql files at run time, so their statements are also written as JSON.
  const migrations = readMigrationFiles({ migrationsFolder: outputDirectory });
  const statements = migrations.map((migration) => migration.sql.map((text) => text.trim()));
  writeFileSync(`${outputDirectory}/statements.json`, `${JSON.stringify(statements, null, 2)}\n`);
}
