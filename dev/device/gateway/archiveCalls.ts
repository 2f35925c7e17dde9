import { AppError } from '@/domain/appError';
import type { ArchiveGateway } from '@/types/gateway';
import { sumBy } from '@/utils/sumBy';

import type { CallContext, FakeCalls } from './callContext';
import { decodeWithinLimit, readContent, writeContent } from './fileAccess';
import { getNativeAbis } from '../apkContent';
import {
  createGarbageContent,
  createTextContent,
  createZipContent,
  type FileContent,
  getContentSizeBytes,
  type ZipEntry,
} from '../fileContent';

const APK_ENTRY_CONTENT = createGarbageContent(1_000);

function getEntries(content: FileContent, path: string): ZipEntry[] {
  switch (content.kind) {
    case 'ZIP':
      if (content.isEncrypted) throw new AppError('ZIP_ENCRYPTED', `${path} is encrypted`);
      return content.entries;
    case 'BASE_APK':
    case 'SPLIT_APK':
      return [
        'AndroidManifest.xml',
        'resources.arsc',
        ...(content.kind === 'BASE_APK' ? ['classes.dex'] : []),
        ...getNativeAbis(content).map((abi) => `lib/${abi}/libapp.so`),
      ].map((name) => ({ name, content: APK_ENTRY_CONTENT }));
    case 'CORRUPTED':
      return getEntries(content.original, path);
    case 'TRUNCATED':
      // Throws first when the complete file would not be a ZIP archive either.
      getEntries(content.original, path);
      throw new AppError('ZIP_TRUNCATED', `${path} has no central directory`);
    default:
      throw new AppError('ZIP_INVALID', `${path} is not a ZIP archive`);
  }
}

/** In a corrupted archive, the changed byte is in the largest entry. */
function openEntry(context: CallContext, path: string, entryName: string) {
  const archive = readContent(context, path);
  const entries = getEntries(archive, path);
  const content = entries.find(({ name }) => name === entryName)?.content;
  if (!content) throw new AppError('FILE_MISSING', `${path} has no entry ${entryName}`);
  const isCorrupt =
    archive.kind === 'CORRUPTED' &&
    entries.every((entry) => getContentSizeBytes(entry.content) <= getContentSizeBytes(content));

  function verifyCrc(): void {
    if (isCorrupt) throw new AppError('ZIP_ENTRY_CORRUPT', `CRC mismatch in entry ${entryName}`);
  }
  return { content, verifyCrc };
}

export const archiveCalls: FakeCalls<ArchiveGateway> = {
  listZipEntries(context, path, maxEntryCount) {
    const entries = getEntries(readContent(context, path), path);
    if (entries.length > maxEntryCount) {
      throw new AppError(
        'ZIP_TOO_MANY_ENTRIES',
        `${entries.length} entries exceed maxEntryCount ${maxEntryCount}`,
      );
    }
    return entries
      .filter(({ name }) => !name.endsWith('/'))
      .map(({ name, content, declaredSizeBytes }) => ({
        name,
        sizeBytes: declaredSizeBytes ?? getContentSizeBytes(content),
      }));
  },

  readZipText(context, path, entryName, maxBytes) {
    const { content, verifyCrc } = openEntry(context, path, entryName);
    const text = decodeWithinLimit(content, maxBytes);
    verifyCrc();
    return text;
  },

  async extractZipEntry(context, path, entryName, destinationPath, maxBytes, onProgress) {
    const { content, verifyCrc } = openEntry(context, path, entryName);
    const digest = await writeContent(context, destinationPath, content, { maxBytes, onProgress });
    verifyCrc();
    return digest;
  },

  async writeZip(context, destinationPath, sources, onProgress) {
    if (new Set(sources.map(({ name }) => name)).size < sources.length) {
      throw new AppError('UNKNOWN', `Duplicate entry name for ${destinationPath}`);
    }
    const entries = sources.map((source) => ({
      name: source.name,
      content:
        'text' in source ? createTextContent(source.text) : readContent(context, source.sourcePath),
    }));
    const totalBytes = sumBy(entries, ({ content }) => getContentSizeBytes(content));
    await writeContent(context, destinationPath, createZipContent(entries), {
      // Progress counts the entries' bytes and excludes the headers.
      onProgress: (completedBytes) => onProgress?.(Math.min(completedBytes, totalBytes)),
    });
  },
};
