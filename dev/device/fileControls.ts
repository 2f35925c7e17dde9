import {
  corruptContent,
  createTextContent,
  decodeContent,
  type FileContent,
  getContentDigest,
  truncateContent,
} from './fileContent';
import type { FileSystem } from './fileSystem';
import { BACKUP_DIRECTORY } from './paths';

function resolvePath(path: string): string {
  return path.startsWith('/') ? path : `${BACKUP_DIRECTORY}/${path}`;
}

/**
 * What a file manager can do: no access checks, faults or call log. Each `path` is absolute or
 * relative to the backup directory.
 */
export function createFileControls(fileSystem: FileSystem) {
  const readFile = (path: string) => fileSystem.readFile(resolvePath(path));

  /** Keeps the modification time, as damage on the medium does. */
  function damageFile(path: string, content: FileContent): void {
    const absolutePath = resolvePath(path);
    fileSystem.writeFile(absolutePath, content, fileSystem.getNode(absolutePath)?.modifiedAtMs);
  }

  return {
    /** Sorted paths of the files below `directory`, relative to it. */
    listFiles: (directory = BACKUP_DIRECTORY) =>
      fileSystem
        .listDescendants(resolvePath(directory))
        .filter((node) => node.content)
        .map((node) => node.path.slice(resolvePath(directory).length + 1))
        .sort(),
    hasPath: (path: string) => fileSystem.getNode(resolvePath(path)) !== null,
    readFile,
    readText: (path: string) => decodeContent(readFile(path)),
    getDigest: (path: string) => getContentDigest(readFile(path)),
    putFile(path: string, content: FileContent | string, modifiedAtMs?: number): void {
      const fileContent = typeof content === 'string' ? createTextContent(content) : content;
      fileSystem.writeFile(resolvePath(path), fileContent, modifiedAtMs);
    },
    createDirectory: (path: string) => void fileSystem.createDirectory(resolvePath(path)),
    renameFile: (path: string, newPath: string) =>
      fileSystem.moveFile(resolvePath(path), resolvePath(newPath)),
    /** Deletes a file, or a directory with its descendants. */
    deletePath: (path: string) => fileSystem.deletePath(resolvePath(path)),
    corruptFile: (path: string) => damageFile(path, corruptContent(readFile(path))),
    truncateFile: (path: string, sizeBytes?: number) =>
      damageFile(path, truncateContent(readFile(path), sizeBytes)),
  };
}
