import type { BackupManifest } from '@/domain/backup/manifest';
import { createSplitFileName } from '@/domain/backup/splitNames';
import type { BackupRecord } from '@/types/backup';
import type { ZipEntrySource } from '@/types/gateway';

const BASE_ENTRY_NAME = 'base.apk';

interface ApksContent {
  record: BackupRecord;
  manifest: BackupManifest | null;
  basePath: string;
  splitPaths: string[];
}

function createMetadataEntries({ record, manifest }: ApksContent): ZipEntrySource[] {
  const version1 = {
    package: record.packageName,
    label: record.label,
    version_name: record.versionName,
    version_code: record.versionCode,
    export_timestamp: Date.parse(record.createdAt),
  };
  const version2 = {
    meta_version: 2,
    ...version1,
    split_apk: true,
    min_sdk: manifest?.minSdkVersion,
    target_sdk: manifest?.targetSdkVersion,
    backup_components: [{ type: 'apk_files', size: record.fileSizeBytes }],
  };
  return [
    { name: 'meta.sai_v2.json', text: JSON.stringify(version2) },
    { name: 'meta.sai_v1.json', text: JSON.stringify(version1) },
  ];
}

/** The entries of an `.apks` file in the layout of SAI (Split APKs Installer). */
export function createApksEntries(content: ApksContent): ZipEntrySource[] {
  const apkEntries = [{ name: BASE_ENTRY_NAME, sourcePath: content.basePath }];
  for (const sourcePath of [...content.splitPaths].sort()) {
    const usedNames = apkEntries.map((entry) => entry.name);
    apkEntries.push({ name: createSplitFileName(sourcePath, usedNames), sourcePath });
  }
  return [...createMetadataEntries(content), ...apkEntries];
}
