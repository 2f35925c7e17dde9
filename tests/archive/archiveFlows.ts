import { createApkSet } from '@/dev/device/apkContent';
import { createApkEntries } from '@/dev/device/archiveContent';
import type { FakeDevice, FakeDeviceConfig } from '@/dev/device/createFakeDevice';
import type { FakeAppSpec } from '@/dev/device/fakeApp';
import {
  createTextContent,
  createZipContent,
  decodeContent,
  type FileContent,
  type ZipEntry,
} from '@/dev/device/fileContent';
import { CACHE_DIRECTORY } from '@/dev/device/paths';
import type { FakeDocument, SharedFile } from '@/dev/device/prompts';
import {
  startStores,
  startStoresWithBackups,
  type StartedStores,
} from '@/tests/support/startStores';

export function createEntries(app: FakeAppSpec): ZipEntry[] {
  return createApkEntries(createApkSet(app));
}

export function createTextEntry(name: string, text = ''): ZipEntry {
  return { name, content: createTextContent(text) };
}

export function getZipEntries({ content }: FakeDocument): ZipEntry[] {
  if (content.kind !== 'ZIP') throw new Error(`Expected ZIP content, found ${content.kind}`);
  return content.entries;
}

export function readJsonEntry(file: FakeDocument, entryName: string) {
  const entry = getZipEntries(file).find(({ name }) => name === entryName);
  if (!entry) throw new Error(`${file.name} has no entry ${entryName}`);
  return JSON.parse(decodeContent(entry.content));
}

/** Replaces the content of the entry `entryName`. Null removes the entry. */
export function replaceEntry(
  file: FakeDocument,
  entryName: string,
  content: FileContent | null,
): FakeDocument {
  const entries = getZipEntries(file).filter(({ name }) => name !== entryName);
  if (content) entries.push({ name: entryName, content });
  return { name: file.name, content: createZipContent(entries) };
}

export function getSharedFile({ sharedFiles }: FakeDevice): SharedFile {
  const [file] = sharedFiles;
  if (file && sharedFiles.length === 1) return file;
  throw new Error(`Expected one shared file, found ${sharedFiles.length}`);
}

export function listCacheFiles(device: FakeDevice): string[] {
  return device.files.listFiles(CACHE_DIRECTORY);
}

export async function importDocuments(stores: StartedStores, documents: FakeDocument[]) {
  stores.device.selectDocuments(documents);
  await stores.archiveActions.importBackups();
  return stores;
}

/** Imports one file on a new device. Its name has no extension, so only content can tell. */
export async function importContent(content: FileContent, config: FakeDeviceConfig = {}) {
  return importDocuments(await startStores(config), [{ name: 'download', content }]);
}

/** Backs up `apps` on a new device and shares all of them with every APK. */
export async function exportApps(apps: FakeAppSpec[]) {
  const stores = await startStoresWithBackups({ apps });
  stores.answers.SHARE_FORMAT = 'ALL_APKS';
  await stores.archiveActions.shareBackups(apps.map((app) => `${app.packageName}_1`));
  return { device: stores.device, file: getSharedFile(stores.device) };
}
