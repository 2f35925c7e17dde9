import type { TFunction } from 'i18next';

export const ARCHIVE_ERROR_CODES = [
  'IMPORT_BUNDLETOOL_ARCHIVE',
  'IMPORT_APP_BUNDLE',
  'IMPORT_NO_BASE_APK',
  'IMPORT_MULTIPLE_BASE_APKS',
  'IMPORT_METADATA_TOO_LARGE',
  'IMPORT_UNKNOWN_ARCHIVE_FORMAT',
  'ARCHIVE_TOO_MANY_BACKUPS',
] as const;

/** Prompts of the share and import flows. See `PromptDefinitions`. */
export interface ArchivePromptDefinitions {
  SHARE_FORMAT: {
    details: { label: string; apkCount: number; totalBytes: number; baseApkBytes: number };
    answer: 'ALL_APKS' | 'BASE_APK';
  };
  SHARE_BASE_ONLY_WARNING: { details: { labels: string[] }; answer: 'CONFIRM' };
  /** CONFIRM shares the `usableCount` other backups. */
  SHARE_UNUSABLE_BACKUPS: { details: { labels: string[]; usableCount: number }; answer: 'CONFIRM' };
  IMPORT_GAME_DATA_WARNING: { details: { fileName: string }; answer: 'CONFIRM' };
}

export interface ShareableFile {
  path: string;
  mimeType: string;
}

/** Same contract as `JobActions`. A share resolves when the share sheet has closed. */
export interface ArchiveActions {
  shareBackups(stems: string[]): Promise<void>;
  /** Opens the document picker and imports each picked file. */
  importBackups(): Promise<void>;
  /** Shares every installed app as one CSV file in the language of `t`. */
  exportAppList(t: TFunction): Promise<void>;
  /** Deletes the temporary files of earlier launches. Only the first call has an effect. */
  deleteStaleTemporaryFiles(): Promise<void>;
}
