import { Directory, File } from 'expo-file-system';

import { nativeModule } from '@/modules/package-gateway';
import type { BackupFileGateway, FileInfo, ProgressListener } from '@/types/gateway';

import { toFileUri } from '../fileUri';
import { mapErrors } from '../nativeErrors';
import { runWithProgress } from './progress';

function copyFile(sourcePath: string, destinationPath: string, onProgress?: ProgressListener) {
  return runWithProgress(onProgress, (operationId) =>
    nativeModule.copyFile(sourcePath, destinationPath, operationId),
  );
}

async function copyBaseApk(
  packageName: string,
  destinationPath: string,
  onProgress?: ProgressListener,
) {
  const { base } = await nativeModule.getPackageApks(packageName);
  return copyFile(base.path, destinationPath, onProgress);
}

// expo-file-system reports an inaccessible file as missing, so access is checked first.
async function getFileInfo(path: string): Promise<FileInfo | null> {
  await nativeModule.checkReadAccess(path);
  const file = new File(toFileUri(path));
  if (!file.exists) return null;
  return { sizeBytes: file.size, modifiedAtMs: file.lastModified ?? 0 };
}

async function deleteEntry(path: string, EntryClass: typeof File | typeof Directory) {
  await nativeModule.checkWriteAccess(path);
  const entry = new EntryClass(toFileUri(path));
  if (entry.exists) entry.delete();
}

export const backupFileGateway: BackupFileGateway = {
  copyBaseApk: mapErrors(copyBaseApk),
  copyFile: mapErrors(copyFile),
  copyDocument: mapErrors((uri, destinationPath, maxBytes, onProgress) =>
    runWithProgress(onProgress, (operationId) =>
      nativeModule.copyDocument(uri, destinationPath, maxBytes, operationId),
    ),
  ),
  getFreeSpaceBytes: mapErrors(() => nativeModule.getFreeSpaceBytes()),
  listBackupFiles: mapErrors(() => nativeModule.listBackupFiles()),
  getFileInfo: mapErrors(getFileInfo, 'FILE_UNREADABLE'),
  deleteFile: mapErrors((path) => deleteEntry(path, File), 'STORAGE_UNAVAILABLE'),
  deleteDirectory: mapErrors((path) => deleteEntry(path, Directory), 'STORAGE_UNAVAILABLE'),
  hashFile: mapErrors((path, onProgress) =>
    runWithProgress(onProgress, (operationId) => nativeModule.hashFile(path, operationId)),
  ),
  moveFile: mapErrors((sourcePath, destinationPath) =>
    nativeModule.moveFile(sourcePath, destinationPath),
  ),
  readTextFile: mapErrors((path, maxBytes) => nativeModule.readTextFile(path, maxBytes)),
  writeTextFile: mapErrors((path, text) => nativeModule.writeTextFile(path, text)),
};
