import type { FileDigest } from '@/types/gateway';
import { sumBy } from '@/utils/sumBy';

import { getTextDigest } from './digest';
import type { ApkManifest } from './fakeApp';

const ZIP_ENTRY_HEADER_BYTES = 100;
const ZIP_END_RECORD_BYTES = 22;

export interface BaseApkContent {
  kind: 'BASE_APK';
  sizeBytes: number;
  manifest: ApkManifest;
}

export interface SplitApkContent extends Pick<
  ApkManifest,
  'packageName' | 'versionCode' | 'signer' | 'buildId'
> {
  kind: 'SPLIT_APK';
  sizeBytes: number;
  splitName: string;
}

export interface ZipEntry {
  name: string;
  content: FileContent;
  /** The uncompressed size in the entry's header. Defaults to the true size. */
  declaredSizeBytes?: number;
  /** The space that the entry takes in the archive. Defaults to the true size. */
  compressedSizeBytes?: number;
}

/** Describes a file's bytes without holding them. Immutable, and serializable as JSON. */
export type FileContent =
  | BaseApkContent
  | SplitApkContent
  | { kind: 'TEXT'; text: string }
  | { kind: 'ZIP'; entries: ZipEntry[]; isEncrypted: boolean }
  | { kind: 'GARBAGE'; sizeBytes: number }
  | { kind: 'CORRUPTED'; original: FileContent }
  | { kind: 'TRUNCATED'; original: FileContent; sizeBytes: number };

export function createTextContent(text: string): FileContent {
  return { kind: 'TEXT', text };
}

export function createGarbageContent(sizeBytes: number): FileContent {
  return { kind: 'GARBAGE', sizeBytes };
}

export function createZipContent(entries: ZipEntry[], { isEncrypted = false } = {}): FileContent {
  return { kind: 'ZIP', entries, isEncrypted };
}

export function getContentSizeBytes(content: FileContent): number {
  switch (content.kind) {
    case 'TEXT':
      return new TextEncoder().encode(content.text).length;
    case 'ZIP':
      return ZIP_END_RECORD_BYTES + sumBy(content.entries, getZipEntrySizeBytes);
    case 'CORRUPTED':
      return getContentSizeBytes(content.original);
    default:
      return content.sizeBytes;
  }
}

function getZipEntrySizeBytes(entry: ZipEntry): number {
  return ZIP_ENTRY_HEADER_BYTES + (entry.compressedSizeBytes ?? getContentSizeBytes(entry.content));
}

export function getContentDigest(content: FileContent): FileDigest {
  return {
    sizeBytes: getContentSizeBytes(content),
    sha256: getTextDigest(JSON.stringify(content)),
  };
}

/** Binary content decodes to a replacement character. */
export function decodeContent(content: FileContent): string {
  return content.kind === 'TEXT' ? content.text : '\uFFFD';
}

/** Changes one byte and keeps the size. An APK's manifest and a ZIP's directory stay readable. */
export function corruptContent(content: FileContent): FileContent {
  if (content.kind === 'TEXT') return createTextContent(content.text.replace(/[ -~]/, '\0'));
  return { kind: 'CORRUPTED', original: content };
}

export function truncateContent(
  content: FileContent,
  sizeBytes = Math.floor(getContentSizeBytes(content) / 2),
): FileContent {
  if (sizeBytes >= getContentSizeBytes(content)) return content;
  if (sizeBytes === 0) return createTextContent('');
  if (content.kind !== 'TEXT') return { kind: 'TRUNCATED', original: content, sizeBytes };
  const text = content.text.slice(0, sizeBytes);
  const excessBytes = getContentSizeBytes(createTextContent(text)) - sizeBytes;
  return createTextContent(text.slice(0, Math.max(0, text.length - excessBytes)));
}

/** The content as a reader sees it that checks neither CRCs nor signatures. */
export function getUncorruptedContent(content: FileContent): FileContent {
  return content.kind === 'CORRUPTED' ? getUncorruptedContent(content.original) : content;
}
