import { ARCHIVE_ERROR_CODES } from '@/types/archive';
import type { ErrorCode } from '@/types/errors';
import type { BatchJob } from '@/types/job';

/** Faults of the file or the app itself, which recur on every attempt. */
const PERMANENT_ERROR_CODES = new Set<ErrorCode>([
  ...ARCHIVE_ERROR_CODES,
  'APK_UNREADABLE',
  'BACKUP_DAMAGED',
  'INSTALL_ABI_MISMATCH',
  'INSTALL_DOWNGRADE',
  'INSTALL_INCOMPATIBLE',
  'INSTALL_INVALID_APK',
  'INSTALL_MIN_SDK_TOO_NEW',
  'INSTALL_MISSING_SPLITS',
  'INSTALL_TARGET_SDK_TOO_OLD',
  'PACKAGE_NOT_FOUND',
  'SIZE_LIMIT_EXCEEDED',
  'UNINSTALL_FORBIDDEN',
  'ZIP_ENCRYPTED',
  'ZIP_ENTRY_CORRUPT',
  'ZIP_INVALID',
  'ZIP_TOO_MANY_ENTRIES',
  'ZIP_TRUNCATED',
]);

/** True when at least one failed item can succeed on a retry. */
export function canRetryJob({ failedItems }: BatchJob): boolean {
  return failedItems.some(
    ({ result }) => result?.status === 'FAILED' && !PERMANENT_ERROR_CODES.has(result.errorCode),
  );
}
