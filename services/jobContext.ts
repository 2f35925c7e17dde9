import type { BackupListing } from '@/domain/backup/listing';
import type { AppCatalog, AppUsage } from '@/types/app';
import type { BackupRecord } from '@/types/backup';
import type { ErrorCode } from '@/types/errors';
import type { DeviceInfo, PackageGateway } from '@/types/gateway';
import type { JobItem, JobItemResult, JobKind, JobStep } from '@/types/job';
import type { ShowNotice } from '@/types/notice';
import type { RequestPrompt } from '@/types/prompt';
import type { SystemUi } from '@/types/services';

/** The records, and the listing that they were built from. Stems match in any letter case. */
export interface BackupIndex {
  getRecords(): BackupRecord[];
  getPackageRecords(packageName: string): BackupRecord[];
  findRecord(stem: string): BackupRecord | undefined;
  /** The listing of the last successful sync. */
  getListing(): BackupListing;
  /** Screens and storage receive a new fault at once, and any other change at the next sync. */
  putRecord(record: BackupRecord): void;
  /** Also removes the pin. */
  removeRecord(stem: string): void;
  completeSync(records: BackupRecord[], listing: BackupListing): void;
  failSync(errorCode: ErrorCode): void;
}

export interface StorageContext {
  packageGateway: PackageGateway;
  deviceInfo: DeviceInfo;
  createUuid(): string;
  backupIndex: BackupIndex;
}

/** Everything that a use case can reach. One context serves one user action. */
export interface JobContext extends StorageContext {
  systemUi: SystemUi;
  showNotice: ShowNotice;
  /** Resolves with null at once after Cancel. */
  requestPrompt: RequestPrompt;
  reportProgress(step: JobStep, completedBytes?: number): void;
  isCancelRequested(): boolean;
  /**
   * Recovers and syncs now, and again during and after the job. The records of `retainedStems`
   * are marked FILE_MISSING instead of removed, so that the job can report them.
   */
  syncBackups(retainedStems?: string[]): Promise<void>;
  getCatalog(): AppCatalog;
  /** The last measurement, because a new one takes seconds. Empty without usage access. */
  getMeasuredUsage(): ReadonlyMap<string, AppUsage>;
  /** Waits for the first scan of the apps, and rejects when it fails. */
  loadCatalog(): Promise<AppCatalog>;
  /** Never rejects. */
  refreshPackage(packageName: string): Promise<void>;
  /** Never rejects. */
  refreshAccess(): Promise<void>;
  shouldSaveSplitApks(): boolean;
  recordWarningAcknowledgement(): void;
  setUninstalledHere(packageName: string, isUninstalled: boolean): void;
}

export interface JobPlan {
  kind: JobKind;
  items: JobItem[];
  /** A rejection fails this item only. Returned items replace this one and run next. */
  runItem(item: JobItem): Promise<JobItemResult | JobItem[]>;
  /** Runs once after the last item, also after Cancel. Never rejects. */
  releaseResources?(): Promise<void>;
  /** Runs for each item before the summary. A non-null result replaces the item's result. */
  reviewItem?(item: JobItem): Promise<JobItemResult | null>;
  planRetry(context: JobContext, failedIds: string[]): Promise<JobPlan | null>;
}

/** Runs the checks and prompts that precede a job. Null means that no job starts. */
export type JobPlanner = (context: JobContext) => Promise<JobPlan | null>;
