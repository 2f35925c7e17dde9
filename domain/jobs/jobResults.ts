import { getIncompatibilities, type DeviceCapabilities } from '@/domain/backup/compatibility';
import type { BackupRecord } from '@/types/backup';
import type { JobItemResult } from '@/types/job';

export const CANCELLED_RESULT: JobItemResult = { status: 'SKIPPED', reason: 'CANCELLED' };
export const DECLINED_RESULT: JobItemResult = { status: 'SKIPPED', reason: 'DECLINED' };
export const ALREADY_SAVED_RESULT: JobItemResult = { status: 'SKIPPED', reason: 'ALREADY_SAVED' };

/** The result of saving, importing or verifying `record`, with any obstacle to installing it. */
export function createBackupResult(
  record: BackupRecord,
  device: DeviceCapabilities,
): JobItemResult {
  return {
    status: 'SUCCEEDED',
    apkCount: record.splitApkCount + 1,
    isBaseOnly: record.isBaseOnly,
    incompatibility: getIncompatibilities(record, device)[0],
  };
}
