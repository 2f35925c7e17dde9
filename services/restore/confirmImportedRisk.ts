import { assessRisk } from '@/domain/risk/assessRisk';
import type { RiskLevel } from '@/types/permission';

import type { JobContext } from '../jobContext';
import type { InspectedBackup } from './inspectBackup';

/** The risk levels that the user has confirmed, by stem. */
export type ConfirmedRiskLevels = ReadonlyMap<string, RiskLevel>;

/**
 * Asks once when `stems` include several imported backups, with the risk read from their base
 * APKs. Null when the user declines.
 */
export async function confirmImportedBatchRisk(
  context: JobContext,
  stems: string[],
): Promise<ConfirmedRiskLevels | null> {
  const riskLevels = new Map<string, RiskLevel>();
  const highRiskLabels: string[] = [];
  for (const stem of stems) {
    const record = context.backupIndex.findRecord(stem);
    if (!record?.isImported) continue;
    // An unreadable APK stays unconfirmed, and its own item reports the fault.
    const apkInfo = await context.packageGateway
      .readApkInfo(record.filePath, { includesSigners: false })
      .catch(() => null);
    if (!apkInfo) continue;
    const { level } = assessRisk(apkInfo.packageName, apkInfo.requestedPermissions);
    riskLevels.set(record.stem, level);
    if (level === 'HIGH') highRiskLabels.push(record.label);
  }
  if (riskLevels.size < 2) return new Map();
  const details = { appCount: riskLevels.size, highRiskLabels };
  return (await context.requestPrompt('IMPORTED_BATCH_RISK', details)) ? riskLevels : null;
}

/**
 * False when the user declines an imported backup after seeing its risk. It does not ask when the
 * verified APK has the level in `confirmedLevels`.
 */
export async function confirmImportedRisk(
  context: JobContext,
  { record, apkInfo }: InspectedBackup,
  confirmedLevels?: ConfirmedRiskLevels,
): Promise<boolean> {
  // The permissions of an APK that Android cannot parse are unknown, and it cannot be installed.
  if (!record.isImported || apkInfo.minSdkVersion > context.deviceInfo.sdkVersion) return true;
  const risk = assessRisk(apkInfo.packageName, apkInfo.requestedPermissions);
  if (risk.level === confirmedLevels?.get(record.stem)) return true;
  return (await context.requestPrompt('IMPORTED_APP_RISK', { label: record.label, risk })) !== null;
}
