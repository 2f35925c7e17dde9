import type { IconSource } from './app';
import type { Incompatibility } from './backup';
import type { ErrorCode } from './errors';

export const JOB_KINDS = [
  'BACKUP',
  'UNINSTALL',
  'SAVE_THEN_UNINSTALL',
  'DELETE',
  'RESTORE',
  'ROLLBACK',
  'VERIFY',
  'IMPORT',
  'SHARE',
] as const;
export type JobKind = (typeof JOB_KINDS)[number];

export type SkipReason =
  /** The job was cancelled before this item started. */
  | 'CANCELLED'
  /** The user dismissed a warning or a system prompt. */
  | 'DECLINED'
  | 'ALREADY_SAVED'
  /** The backup has no checksums to verify. */
  | 'NO_MANIFEST';

/** `stem` names the backup that the summary can offer to reinstall. */
export type JobItemResult =
  | {
      status: 'SUCCEEDED';
      stem?: string;
      apkCount?: number;
      isBaseOnly?: boolean;
      incompatibility?: Incompatibility;
      /** Something else uninstalled the app before this job could. */
      wasAlreadyRemoved?: boolean;
    }
  | { status: 'SKIPPED'; reason: SkipReason; stem?: string }
  | { status: 'FAILED'; errorCode: ErrorCode; stem?: string };

export interface JobItem {
  /** A package name, a stem or a document URI, depending on the job's kind. */
  id: string;
  label: string;
  iconSource: IconSource | null;
  sizeBytes: number;
  /** Null until the item has run. */
  result: JobItemResult | null;
}

export interface BatchJob {
  id: string;
  kind: JobKind;
  /** Every requested item, across consecutive batches. */
  items: JobItem[];
  /** Also the index of the running item. */
  completedCount: number;
  failedItems: JobItem[];
  state: 'RUNNING' | 'CANCELLED' | 'FINISHED';
  isCancelRequested: boolean;
}

export type JobStep =
  | 'PREPARING'
  | 'COPYING'
  | 'VERIFYING'
  | 'DELETING'
  | 'EXTRACTING'
  | 'PACKING'
  | 'WAITING_FOR_INSTALLER'
  | 'WAITING_FOR_UNINSTALLER';

/** Progress of the running item. */
export interface JobProgress {
  step: JobStep;
  /** From 0 to the item's `sizeBytes`. */
  completedBytes: number;
}

/**
 * The use cases that screens start. Each runs its own prompts and reports its own failures, so
 * none rejects. It resolves when its job has ended or was declined. A call made while another
 * is in progress starts nothing.
 */
export interface JobActions {
  backUpApps(packageNames: string[]): Promise<void>;
  /** Saves each user app that has no current backup. */
  backUpAllUserApps(): Promise<void>;
  updateOutdatedBackups(): Promise<void>;
  /** Asks for Uninstall or "Save, then uninstall" first. */
  uninstallApps(packageNames: string[]): Promise<void>;
  restoreBackups(stems: string[]): Promise<void>;
  rollBackToBackup(stem: string): Promise<void>;
  verifyBackups(stems: string[]): Promise<void>;
  /** Asks for confirmation first. Accepts the stems of leftovers too. */
  deleteBackups(stems: string[]): Promise<void>;
  /** Runs the failed items of the ended job again. */
  retryFailedItems(): Promise<void>;
  /** Takes effect between items, and abandons an installer session that is waiting. */
  cancelJob(): void;
  /** Closes the summary of the ended job. */
  dismissJob(): void;
}
