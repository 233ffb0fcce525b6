/** An in-memory react-native-fs with the failure modes of its iOS module. */
export const contents = new Map<string, Buffer>();

export const CachesDirectoryPath = '/caches';
export const DocumentDirectoryPath = '/documents';
export const downloadFile = jest.fn();
export const mkdir = jest.fn();

function normalizePath(path) {
  return path.replace('file://', '');
}

function findPaths(path) {
  return [...contents.keys()].filter(key =>
    `${key}/`.startsWith(`${normalizePath(path)}/`),
  );
}

function assertExists(path) {
  if (findPaths(path).length === 0) {
    throw new Error(`ENOENT: ${path}`);
  }
}

export async function exists(path) {
  return findPaths(path).length > 0;
}

export async function readFile(path, encoding) {
  assertExists(path);
  return contents.get(path).toString(encoding);
}

export async function writeFile(path, content, encoding) {
  contents.set(path, Buffer.from(content, encoding));
}

export async function stat(path) {
  assertExists(path);
  return { size: contents.get(path).length };
}

export async function readDir(directory) {
  assertExists(directory);
  return findPaths(directory).map(path => {
    const segments = path.slice(directory.length + 1).split('/');
    return { name: segments[0], isFile: () => segments.length === 1 };
  });
}

export async function unlink(path) {
  assertExists(path);
  findPaths(path).forEach(key => contents.delete(key));
}

export async function moveFile(source, destination) {
  assertExists(source);
  if (contents.has(destination)) {
    throw new Error(`EEXIST: ${destination}`);
  }
  contents.set(destination, contents.get(normalizePath(source)));
  contents.delete(normalizePath(source));
}
