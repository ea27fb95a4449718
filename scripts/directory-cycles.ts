/** Both paths are relative to the repository and name files. */
export interface ImportEdge {
  importerPath: string;
  importedPath: string;
}

type DirectoryGraph = Map<string, Map<string, ImportEdge>>;

/** Returns the sibling directories that contain the two files of `edge`, or null without such. */
function findSiblingDirectories(edge: ImportEdge): [string, string] | null {
  const source = edge.importerPath.split('/').slice(0, -1);
  const target = edge.importedPath.split('/').slice(0, -1);
  const depth = source.findIndex((segment, index) => segment !== target[index]) + 1;
  if (depth === 0 || depth > target.length) return null;
  return [source.slice(0, depth).join('/'), target.slice(0, depth).join('/')];
}

function buildDirectoryGraph(edges: ImportEdge[]): DirectoryGraph {
  const graph: DirectoryGraph = new Map();
  for (const edge of edges) {
    const directories = findSiblingDirectories(edge);
    if (!directories) continue;
    const [source, target] = directories;
    graph.set(source, (graph.get(source) ?? new Map<string, ImportEdge>()).set(target, edge));
  }
  return graph;
}

/** Returns the imports that form a cycle among sibling directories, or null if there is none. */
export function findDirectoryCycle(edges: ImportEdge[]): ImportEdge[] | null {
  const graph = buildDirectoryGraph(edges);
  for (const startDirectory of graph.keys()) {
    // Breadth-first search: iterating a Map also visits the entries that the loop adds.
    const pathsByDirectory = new Map<string, ImportEdge[]>([[startDirectory, []]]);
    for (const [directory, path] of pathsByDirectory) {
      for (const [target, edge] of graph.get(directory) ?? []) {
        if (target === startDirectory) return [...path, edge];
        if (!pathsByDirectory.has(target)) pathsByDirectory.set(target, [...path, edge]);
      }
    }
  }
  return null;
}
