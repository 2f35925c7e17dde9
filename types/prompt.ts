import type { IconSource } from './app';
import type { ArchivePromptDefinitions } from './archive';
import type { Incompatibility } from './backup';
import type { ErrorCode } from './errors';
import type { JobKind } from './job';
import type { RiskAssessment } from './permission';

/** A reason, known before the installer opens, why Android will probably reject a backup. */
export type RestoreWarning = Extract<
  ErrorCode,
  | 'INSTALL_CONFLICT'
  | 'INSTALL_DOWNGRADE'
  | Incompatibility
  | 'INSTALL_MISSING_SPLITS'
  | 'STORAGE_FULL'
>;

/** The `AccessStatus` flag that each access prompt asks for. */
export const ACCESS_FLAGS = {
  STORAGE_ACCESS: 'hasStorageAccess',
  INSTALL_ACCESS: 'canInstallPackages',
} as const;

export interface UninstallCandidate {
  packageName: string;
  label: string;
  iconSource: IconSource;
  hasCurrentBackup: boolean;
  /** Set when Android would refuse to reinstall this app. */
  restoreWarning: RestoreWarning | null;
}

/** For each question that a use case can ask: what the dialog shows, and what it answers. */
export interface PromptDefinitions extends ArchivePromptDefinitions {
  STORAGE_ACCESS: { details: null; answer: 'CONFIRM' };
  INSTALL_ACCESS: { details: null; answer: 'CONFIRM' };
  BATCH_LIMIT: { details: { itemCount: number; batchCount: number }; answer: 'CONFIRM' };
  BACKUP_EXISTS: {
    details: { label: string; versionName: string; canApplyToAll: boolean };
    answer: { action: 'OVERWRITE' | 'SKIP'; appliesToAll: boolean };
  };
  UNINSTALL_CONFIRMATION: {
    details: {
      apps: UninstallCandidate[];
      freedBytes: number;
      freedBytesAfterSaving: number;
      includesAppData: boolean;
    };
    answer: 'UNINSTALL' | 'SAVE_THEN_UNINSTALL';
  };
  DELETE_CONFIRMATION: {
    details: { labels: string[]; totalBytes: number; lastCopyLabels: string[] };
    answer: 'CONFIRM';
  };
  /** The base APK is gone. CONFIRM deletes the record and what remains of the backup. */
  BACKUP_FILE_MISSING: { details: { label: string }; answer: 'CONFIRM' };
  IMPORTED_APP_RISK: { details: { label: string; risk: RiskAssessment }; answer: 'CONFIRM' };
  /** Replaces IMPORTED_APP_RISK in a restore of several imported backups. */
  IMPORTED_BATCH_RISK: {
    details: { appCount: number; highRiskLabels: string[] };
    answer: 'CONFIRM';
  };
  RESTORE_WARNINGS: {
    details: { label: string; warnings: RestoreWarning[] };
    answer: 'CONFIRM';
  };
  OVERWRITE_WARNING: { details: { label: string }; answer: 'CONFIRM' };
  ROLLBACK_CONFIRMATION: {
    details: { label: string; installedVersionName: string; backupVersionName: string };
    answer: 'CONFIRM';
  };
  /** CONFIRM opens the app's settings page, where its updates can be removed. */
  SYSTEM_APP_ROLLBACK: { details: { label: string }; answer: 'CONFIRM' };
  /** The process ended during a job. `label` names the item that was running. */
  JOB_INTERRUPTED: {
    details: { jobKind: JobKind; label: string; completedCount: number; itemCount: number };
    answer: 'CONFIRM';
  };
}

export type PromptKind = keyof PromptDefinitions;
export type PromptDetails<Kind extends PromptKind> = PromptDefinitions[Kind]['details'];
export type PromptAnswer<Kind extends PromptKind> = PromptDefinitions[Kind]['answer'];

export interface PromptOfKind<Kind extends PromptKind> {
  /** Differs between consecutive prompts. */
  id: number;
  kind: Kind;
  details: PromptDetails<Kind>;
  /** Null dismisses the prompt. Only the first call has an effect. */
  submitAnswer(answer: PromptAnswer<Kind> | null): void;
}

export type Prompt = { [Kind in PromptKind]: PromptOfKind<Kind> }[PromptKind];

/** Resolves with null when the user dismisses the prompt. */
export type RequestPrompt = <Kind extends PromptKind>(
  kind: Kind,
  details: PromptDetails<Kind>,
) => Promise<PromptAnswer<Kind> | null>;
