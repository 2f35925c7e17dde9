import { AppError } from '@/domain/appError';
import type { BackupFileGateway } from '@/types/gateway';

import type { FakeCalls } from './callContext';
import {
  assertReadable,
  assertWritable,
  decodeWithinLimit,
  readContent,
  streamBytes,
  writeContent,
} from './fileAccess';
import { createTextContent, getContentDigest } from '../fileContent';
import { getInstalledApks } from '../packageManager';
import { BACKUP_DIRECTORY, isSharedPath } from '../paths';

export const fileCalls: FakeCalls<BackupFileGateway> = {
  copyBaseApk(context, packageName, destinationPath, onProgress) {
    const { base } = getInstalledApks(context.packages.requireVisibleApp(packageName));
    return fileCalls.copyFile(context, base.path, destinationPath, onProgress);
  },

  copyFile: (context, sourcePath, destinationPath, onProgress) =>
    writeContent(context, destinationPath, readContent(context, sourcePath), { onProgress }),

  copyDocument(context, uri, destinationPath, maxBytes, onProgress) {
    const content = context.documentsByUri.get(uri);
    if (!content) throw new AppError('FILE_MISSING', `No document at ${uri}`);
    return writeContent(context, destinationPath, content, { maxBytes, onProgress });
  },

  getFreeSpaceBytes: ({ settings }) => settings.freeSpaceBytes,

  listBackupFiles(context) {
    assertReadable(context, BACKUP_DIRECTORY);
    return context.fileSystem.listDescendants(BACKUP_DIRECTORY).map((node) => ({
      relativePath: node.path.slice(BACKUP_DIRECTORY.length + 1),
      isDirectory: node.content === null,
      sizeBytes: node.sizeBytes,
      modifiedAtMs: node.modifiedAtMs,
    }));
  },

  getFileInfo(context, path) {
    assertReadable(context, path);
    const node = context.fileSystem.getNode(path);
    return node?.content ? { sizeBytes: node.sizeBytes, modifiedAtMs: node.modifiedAtMs } : null;
  },

  deleteFile(context, path) {
    assertWritable(context, path);
    if (context.fileSystem.getNode(path)?.content) context.fileSystem.deletePath(path);
  },

  deleteDirectory(context, path) {
    assertWritable(context, path);
    if (!context.fileSystem.getNode(path)?.content) context.fileSystem.deletePath(path);
  },

  async hashFile(context, path, onProgress) {
    const digest = getContentDigest(readContent(context, path));
    await streamBytes(context, digest.sizeBytes, (completedBytes) => onProgress?.(completedBytes));
    return digest;
  },

  moveFile(context, sourcePath, destinationPath) {
    assertWritable(context, sourcePath);
    assertWritable(context, destinationPath);
    if (isSharedPath(sourcePath) !== isSharedPath(destinationPath)) {
      throw new AppError(
        'STORAGE_UNAVAILABLE',
        `Cannot rename ${sourcePath} to ${destinationPath} across mounts`,
      );
    }
    context.fileSystem.moveFile(sourcePath, destinationPath);
  },

  readTextFile: (context, path, maxBytes) =>
    decodeWithinLimit(readContent(context, path), maxBytes),

  async writeTextFile(context, path, text) {
    const temporaryPath = `${path}.tmp`;
    await writeContent(context, temporaryPath, createTextContent(text));
    context.fileSystem.moveFile(temporaryPath, path);
  },
};
