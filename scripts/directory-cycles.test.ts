import { expect, it } from 'vitest';
import { findDirectoryCycle } from './directory-cycles';

function buildEdges(pathPairs: string[][]) {
  return pathPairs.map(([importerPath, importedPath]) => ({ importerPath, importedPath }));
}

it('finds a cycle that passes through a subdirectory', () => {
  const edges = buildEdges([
    ['src/a/nested/one.ts', 'src/b/two'],
    ['src/b/three.ts', 'src/c/four'],
    ['src/c/four.ts', 'src/a/five'],
  ]);

  expect(findDirectoryCycle(edges)).toEqual(edges);
});

it('accepts two paths to one directory', () => {
  const edges = buildEdges([
    ['src/a/one.ts', 'src/b/two'],
    ['src/a/one.ts', 'src/c/three'],
    ['src/b/two.ts', 'src/c/three'],
  ]);

  expect(findDirectoryCycle(edges)).toBeNull();
});

it('accepts imports between a directory and its subdirectory', () => {
  const edges = buildEdges([
    ['src/a/one.ts', 'src/a/nested/two'],
    ['src/a/nested/two.ts', 'src/a/three'],
  ]);

  expect(findDirectoryCycle(edges)).toBeNull();
});
