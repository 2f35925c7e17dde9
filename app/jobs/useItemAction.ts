import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/Button';
import { getBackupActions } from '@/domain/backup/entries';
import { useBackupStore, useStores } from '@/providers/StoresProvider';
import type { BackupEntry } from '@/types/backup';
import type { SettingsPage } from '@/types/gateway';
import type { JobItem } from '@/types/job';

/** The backup that a failed `item` concerns. The `id` of an uninstall item is a package name. */
export function useFailedBackup({ id, result }: JobItem): BackupEntry | undefined {
  const isItemBackup = (entry: BackupEntry) =>
    entry.stem === id ||
    (entry.packageName === id && entry.versionCode === entry.installedVersionCode);
  return useBackupStore((state) =>
    result?.status === 'FAILED' ? state.entries.find(isItemBackup) : undefined,
  );
}

/** The next step that the summary offers for `item`, or null when there is none. */
export function useItemAction(item: JobItem): ButtonProps | null {
  const { id, label, result } = item;
  const { t } = useTranslation();
  const { jobActions, deviceActions, deviceInfo } = useStores();
  const errorCode = result?.status === 'FAILED' ? result.errorCode : null;
  const backup = useFailedBackup(item);
  const backupActions = backup && getBackupActions(backup, deviceInfo.ownPackageName);
  const createSettingsAction = (page: SettingsPage): ButtonProps => ({
    label: t('common.openSettings'),
    onPress: () => deviceActions.openSettingsPage(page),
  });

  const stem = result?.stem;
  if (stem) {
    const onPress = () => jobActions.restoreBackups([stem]);
    if (errorCode) return { label: t('job.actions.reinstallSavedVersion'), onPress };
    const accessibilityLabel = t('job.actions.reinstallApp', { label });
    return { label: t('job.actions.reinstall'), accessibilityLabel, onPress };
  }

  switch (errorCode) {
    case 'DEVICE_ADMIN_ACTIVE':
      return createSettingsAction({ kind: 'DEVICE_ADMINS' });
    case 'INSTALL_BLOCKED':
      return createSettingsAction({ kind: 'UNKNOWN_SOURCES' });
    case 'STORAGE_DENIED':
      return { label: t('common.grant'), onPress: deviceActions.requestStorageAccess };
    case 'INSTALL_DOWNGRADE':
      if (!backupActions?.canRollBack) return null;
      return { label: t('job.actions.rollBack'), onPress: () => jobActions.rollBackToBackup(id) };
    case 'BACKUP_DAMAGED':
    case 'INSTALL_MISSING_SPLITS':
      if (!backup || !backupActions?.canSaveAgain) return null;
      return {
        label: t('job.actions.saveAgain'),
        onPress: () => jobActions.backUpApps([backup.packageName]),
      };
    default:
      return null;
  }
}
