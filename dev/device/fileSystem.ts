import { AppError } from '@/domain/appError';
import type { FileInfo } from '@/types/gateway';

import { getTimestampMs } from './clock';
import { type FileContent, getContentSizeBytes } from './fileContent';
import { getFileName, getParentPath, isSharedPath } from './paths';
import { consumeSpace, type DeviceSettings } from './settings';

const MAX_NAME_BYTES = 255;
const REJECTED_NAME_PATTERN = /["*:<>?\\|\p{Cc}]|^\.{0,2}$/u;

export interface FileNode extends FileInfo {
  /** In the letter case that the file was created with. */
  path: string;
  /** Null for a directory. */
  content: FileContent | null;
}

export type FileSystem = ReturnType<typeof createFileSystem>;

/** Shared storage ignores letter case; the cache does not. */
function getKey(path: string): string {
  return isSharedPath(path) ? path.toLowerCase() : path;
}

function assertValidName(name: string): void {
  if (REJECTED_NAME_PATTERN.test(name) || new TextEncoder().encode(name).length > MAX_NAME_BYTES) {
    throw new AppError('STORAGE_UNAVAILABLE', `Storage rejects the name ${JSON.stringify(name)}`);
  }
}

/** Stores files and accounts for their space. Access and space checks belong to the gateway. */
export function createFileSystem(
  settings: DeviceSettings,
  initialNodes: FileNode[],
  onChange: () => void,
) {
  const nodes = new Map<string, FileNode>();
  const childrenByParentKey = new Map<string, Map<string, FileNode>>();

  function putNode(node: FileNode): void {
    const parentKey = getKey(getParentPath(node.path));
    const children = childrenByParentKey.get(parentKey) ?? new Map<string, FileNode>();
    childrenByParentKey.set(parentKey, children.set(getKey(node.path), node));
    nodes.set(getKey(node.path), node);
  }
  initialNodes.forEach(putNode);

  const getNode = (path: string) => nodes.get(getKey(path)) ?? null;

  /** Creates the parent directories of `path`, and returns it in their letter case. */
  function prepareNewPath(path: string): string {
    const name = getFileName(path);
    assertValidName(name);
    return `${createDirectory(getParentPath(path))}/${name}`;
  }

  function createDirectory(path: string): string {
    if (path === '') return path;
    const node = getNode(path);
    if (node?.content) throw new AppError('STORAGE_UNAVAILABLE', `${path} is not a directory`);
    if (node) return node.path;
    const newPath = prepareNewPath(path);
    const modifiedAtMs = getTimestampMs();
    putNode({ path: newPath, content: null, sizeBytes: 0, modifiedAtMs });
    return newPath;
  }

  function writeFile(path: string, content: FileContent, modifiedAtMs = getTimestampMs()): void {
    const previous = getNode(path);
    if (previous?.content === null) {
      throw new AppError('STORAGE_UNAVAILABLE', `${path} is a directory`);
    }
    const sizeBytes = getContentSizeBytes(content);
    const storedPath = previous?.path ?? prepareNewPath(path);
    putNode({ path: storedPath, content, sizeBytes, modifiedAtMs });
    consumeSpace(settings, sizeBytes - (previous?.sizeBytes ?? 0));
    onChange();
  }

  function readFile(path: string): FileContent {
    const content = getNode(path)?.content;
    if (!content) throw new AppError('FILE_MISSING', `No file at ${path}`);
    return content;
  }

  function listDescendants(directory: string): FileNode[] {
    const children = [...(childrenByParentKey.get(getKey(directory))?.values() ?? [])];
    return children.flatMap((node) =>
      node.content ? node : [node, ...listDescendants(node.path)],
    );
  }

  /** Deletes a file, or a directory with its descendants. */
  function deletePath(path: string): void {
    const node = getNode(path);
    if (!node) return;
    for (const deleted of node.content ? [node] : [node, ...listDescendants(path)]) {
      nodes.delete(getKey(deleted.path));
      childrenByParentKey.get(getKey(getParentPath(deleted.path)))?.delete(getKey(deleted.path));
      consumeSpace(settings, -deleted.sizeBytes);
    }
    onChange();
  }

  /** A rename that changes only letter case does nothing, as on shared storage. */
  function moveFile(sourcePath: string, destinationPath: string): void {
    const content = readFile(sourcePath);
    if (getKey(sourcePath) === getKey(destinationPath)) return;
    const sizeBytes = getContentSizeBytes(content);
    const modifiedAtMs = getNode(sourcePath)?.modifiedAtMs;
    // A rename needs no space, so the source's space is released before the write.
    settings.freeSpaceBytes += sizeBytes;
    try {
      writeFile(destinationPath, content, modifiedAtMs);
      deletePath(sourcePath);
    } finally {
      settings.freeSpaceBytes -= sizeBytes;
    }
  }

  return {
    getNode,
    createDirectory,
    writeFile,
    readFile,
    listDescendants,
    deletePath,
    moveFile,
    listNodes: () => [...nodes.values()],
  };
}
