import type { ErrorCode } from './errors';

/** A short message that needs no answer. */
export type Notice =
  | { kind: 'ERROR'; errorCode: ErrorCode; label?: string }
  | { kind: 'INSUFFICIENT_SPACE'; requiredBytes: number; freeBytes: number }
  | { kind: 'BACKUPS_SAVED'; count: number }
  | { kind: 'BACKUPS_SKIPPED'; count: number }
  | { kind: 'BACKUPS_CURRENT' }
  | { kind: 'JOB_IN_PROGRESS' }
  | { kind: 'STATE_WRITE_FAILED' };

export type ShowNotice = (notice: Notice) => void;
