import { useTranslation } from 'react-i18next';

import { filterByAppType } from '@/domain/apps/appFacts';
import { useFormatters } from '@/providers/LanguageProvider';
import { useAppStore, useBackupStore } from '@/providers/StoresProvider';
import type { BackupState } from '@/types/backup';
import { sumBy } from '@/utils/sumBy';

/** Each backup is in exactly one of the tile's counts. */
const STATE_COUNT_KEYS = {
  SAVED: 'home.backupsSaved',
  OLDER_VERSION: 'home.backupsSaved',
  NOT_INSTALLED: 'home.backupsSaved',
  OUTDATED: 'home.backupsOutdated',
  BASE_ONLY: 'home.backupsNeedAttention',
  INCOMPATIBLE: 'home.backupsNeedAttention',
  UNCHECKED: 'home.backupsNeedAttention',
  DAMAGED: 'home.backupsNeedAttention',
  UNREADABLE: 'home.backupsNeedAttention',
} as const satisfies Record<BackupState, string>;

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
    backups: useBackupsCaption(isReady),
  };
}

function useBackupsCaption(isCatalogReady: boolean): string {
  const { t } = useTranslation();
  const entries = useBackupStore((state) => state.entries);
  const isSynced = useBackupStore((state) => state.syncStatus === 'READY');
  // The states depend on the installed apps, and without a sync the files can be gone.
  if (!isCatalogReady || !isSynced || entries.length === 0) return t('home.backupsHint');

  return [...new Set(Object.values(STATE_COUNT_KEYS))]
    .flatMap((key) => {
      const count = entries.filter((entry) => STATE_COUNT_KEYS[entry.state] === key).length;
      return count > 0 ? t(key, { count }) : [];
    })
    .join(' · ');
}
