// Exits with code 1 if sibling source directories import each other in a cycle.
import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path/posix';
import ts from 'typescript';
import { findDirectoryCycle, type ImportEdge } from './directory-cycles';

const PACKAGES = ['packages/domain', 'packages/local-store', 'apps/mobile', 'apps/server'];

function listSourcePaths(packageDirectory: string): string[] {
  return readdirSync(`${packageDirectory}/src`, { recursive: true, encoding: 'utf8' })
    .filter((path) => /(?<!\.test)\.tsx?$/.test(path))
    .map((path) => `${packageDirectory}/src/${path}`);
}

function readRelativeImports(importerPath: string): ImportEdge[] {
  return ts
    .preProcessFile(readFileSync(importerPath, 'utf8'))
    .importedFiles.filter(({ fileName }) => fileName.startsWith('.'))
    .map(({ fileName }) => ({ importerPath, importedPath: join(dirname(importerPath), fileName) }));
}

const cycle = findDirectoryCycle(PACKAGES.flatMap(listSourcePaths).flatMap(readRelativeImports));
if (cycle) {
  console.error('These imports form a cycle among directories:');
  for (const edge of cycle) console.error(`  ${edge.importerPath} imports ${edge.importedPath}`);
  process.exitCode = 1;
}
