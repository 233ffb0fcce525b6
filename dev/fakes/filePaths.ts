/** Returns those of `paths` that equal `rootPath` or are inside it. */
export function getPathsUnder(paths: string[], rootPath: string): string[] {
  return paths.filter(path => `${path}/`.startsWith(`${rootPath}/`));
}

/** Returns the names of those of `paths` that are directly in `directory`. */
export function getFileNames(paths: string[], directory: string): string[] {
  return getPathsUnder(paths, directory)
    .map(path => path.slice(directory.length + 1))
    .filter(name => !name.includes('/'));
}
