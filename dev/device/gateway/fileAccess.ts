import { AppError } from '@/domain/appError';
import type { FileDigest, ProgressListener } from '@/types/gateway';

import type { CallContext } from './callContext';
import {
  decodeContent,
  type FileContent,
  getContentDigest,
  getContentSizeBytes,
  truncateContent,
} from '../fileContent';
import {
  BACKUP_DIRECTORY,
  CACHE_DIRECTORY,
  getParentPath,
  isSharedPath,
  isWithinDirectory,
} from '../paths';

const CHUNK_BYTES = 8_000_000;
const MAX_CHUNK_COUNT = 20;

export function assertReadable({ settings }: CallContext, path: string): void {
  if (isSharedPath(path) && !settings.hasStorageAccess) {
    throw new AppError('STORAGE_DENIED', `No storage access for ${path}`);
  }
}

export function assertWritable(context: CallContext, path: string): void {
  assertReadable(context, path);
  // The backup directory itself is excluded, so that no single call can delete every backup.
  const isOwnPath =
    isWithinDirectory(getParentPath(path), BACKUP_DIRECTORY) ||
    isWithinDirectory(path, CACHE_DIRECTORY);
  if (!isOwnPath || path.split('/').includes('..')) {
    throw new AppError('STORAGE_DENIED', `${path} is outside the backup and cache directories`);
  }
}

export function readContent(context: CallContext, path: string): FileContent {
  assertReadable(context, path);
  return context.packages.readInstalledApk(path) ?? context.fileSystem.readFile(path);
}

function assertWithinLimit(sizeBytes: number, maxBytes: number): void {
  if (sizeBytes > maxBytes) {
    throw new AppError('SIZE_LIMIT_EXCEEDED', `${sizeBytes} bytes exceed maxBytes ${maxBytes}`);
  }
}

export function decodeWithinLimit(content: FileContent, maxBytes: number): string {
  assertWithinLimit(getContentSizeBytes(content), maxBytes);
  return decodeContent(content);
}

/** Calls `onChunk` with the running total, and reaches the midpoint after half of the chunks. */
export async function streamBytes(
  context: CallContext,
  sizeBytes: number,
  onChunk: ProgressListener,
): Promise<void> {
  const chunkCount = Math.min(MAX_CHUNK_COUNT, Math.max(2, Math.ceil(sizeBytes / CHUNK_BYTES)));
  for (let chunkNumber = 1; chunkNumber <= chunkCount; chunkNumber += 1) {
    onChunk(Math.floor((sizeBytes * chunkNumber) / chunkCount));
    if (chunkNumber === Math.floor(chunkCount / 2)) await context.reachMidpoint();
    if (chunkNumber < chunkCount && sizeBytes > CHUNK_BYTES) await context.waitForLatency();
  }
}

/** Leaves a partial file at `path` when it fails. */
export async function writeContent(
  context: CallContext,
  path: string,
  content: FileContent,
  { maxBytes = Infinity, onProgress }: { maxBytes?: number; onProgress?: ProgressListener } = {},
): Promise<FileDigest> {
  const { fileSystem, settings } = context;
  const digest = getContentDigest(content);
  await streamBytes(context, digest.sizeBytes, (completedBytes) => {
    assertWritable(context, path);
    const capacityBytes = settings.freeSpaceBytes + (fileSystem.getNode(path)?.sizeBytes ?? 0);
    const writtenBytes = Math.min(completedBytes, capacityBytes, maxBytes);
    fileSystem.writeFile(path, truncateContent(content, writtenBytes));
    if (maxBytes <= capacityBytes) assertWithinLimit(completedBytes, maxBytes);
    if (writtenBytes < completedBytes) {
      throw new AppError('STORAGE_FULL', `No space for ${digest.sizeBytes} bytes at ${path}`);
    }
    onProgress?.(completedBytes);
  });
  return digest;
}
