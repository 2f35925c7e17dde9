export const ARCHIVE_ERROR_CODES = [
  'IMPORT_BUNDLETOOL_ARCHIVE',
  'IMPORT_APP_BUNDLE',
  'IMPORT_NO_BASE_APK',
  'IMPORT_MULTIPLE_BASE_APKS',
  'IMPORT_METADATA_TOO_LARGE',
] as const;

/** Prompts of the share and import flows. See `PromptDefinitions`. */
export interface ArchivePromptDefinitions {
  SHARE_FORMAT: {
    details: { label: string; apkCount: number; totalBytes: number; baseApkBytes: number };
    answer: 'ALL_APKS' | 'BASE_APK';
  };
  SHARE_BASE_ONLY_WARNING: { details: { label: string }; answer: 'CONFIRM' };
  IMPORT_GAME_DATA_WARNING: { details: { fileName: string }; answer: 'CONFIRM' };
}

/** Same contract as `JobActions`. */
export interface ArchiveActions {
  shareBackups(stems: string[]): Promise<void>;
  /** Opens the document picker and imports each picked file. */
  importBackups(): Promise<void>;
  /** Shares every installed app as one CSV file. */
  exportAppList(): Promise<void>;
}
