import { useTranslation } from 'react-i18next';

import { filterByAppType } from '@/domain/apps/appFacts';
import { useAppStore, useBackupStore } from '@/providers/StoresProvider';
import { useFormatters } from '@/providers/useFormatters';
import type { BackupState } from '@/types/backup';
import { sumBy } from '@/utils/sumBy';

const RESTORABLE_STATES: BackupState[] = ['SAVED', 'OUTDATED', 'OLDER_VERSION', 'NOT_INSTALLED'];

/** The line below each Home tile's title. */
export function useTileCaptions() {
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  const isReady = useAppStore((state) => state.status === 'READY');
  const { userApps, systemApps, appsByRiskLevel } = useAppStore((state) => state.catalog);
  const highRiskCount = filterByAppType(appsByRiskLevel.HIGH, 'USER').length;
  const userAppSize = formatSize(sumBy(userApps, (app) => app.sizeBytes));
  return {
    userApps: isReady
      ? `${t('common.appCount', { count: userApps.length })} · ${userAppSize}`
      : '…',
    systemApps: isReady ? t('common.appCount', { count: systemApps.length }) : '…',
    risk: highRiskCount > 0 ? t('home.riskToReview', { count: highRiskCount }) : t('home.riskHint'),
    backups: useBackupsCaption(),
  };
}

function useBackupsCaption(): string {
  const { t } = useTranslation();
  const entries = useBackupStore((state) => state.entries);
  if (entries.length === 0) return t('home.backupsHint');

  const savedCount = entries.filter((entry) => RESTORABLE_STATES.includes(entry.state)).length;
  const outdatedCount = entries.filter((entry) => entry.state === 'OUTDATED').length;
  const doubtfulCount = entries.length - savedCount;
  const parts = [t('home.backupsSaved', { count: savedCount })];
  if (outdatedCount > 0) parts.push(t('home.backupsOutdated', { count: outdatedCount }));
  if (doubtfulCount > 0) parts.push(t('home.backupsToCheck', { count: doubtfulCount }));
  return parts.join(' · ');
}
