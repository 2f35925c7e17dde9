import FileDown from 'lucide-react-native/icons/file-down';
import Pin from 'lucide-react-native/icons/pin';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import type { RowContentProps } from '@/components/list/RowContent';
import { getBackupIconSource } from '@/domain/backup/entries';
import { createStem, getFileName, isStagingStem } from '@/domain/backup/paths';
import { useFormatters } from '@/providers/LanguageProvider';
import { useBackupStore } from '@/providers/StoresProvider';
import type { BackupEntry } from '@/types/backup';

import { BackupStateBadge } from './BackupStateBadge';

/** What every backup row shows. */
export function useBackupRowContent(backup: BackupEntry): RowContentProps {
  const { t } = useTranslation();
  const { formatSize, formatDate } = useFormatters();
  const version = useVersionText(backup);
  const size = formatSize(backup.fileSizeBytes);
  const details = [version ? `${version} · ${size}` : size, formatDate(backup.createdAt)];
  if (hasCustomFileName(backup)) details.push(getFileName(backup.filePath));

  return {
    iconSource: getBackupIconSource(backup),
    title: backup.label,
    packageName: backup.packageName || undefined,
    details,
    tags: (
      <>
        {backup.isBaseOnly && (
          <AppText variant="caption" color="warning">
            {t('backups.baseOnly')}
          </AppText>
        )}
        {backup.isPinned && <Badge icon={Pin} label={t('backups.pinned')} />}
        {backup.isImported && <Badge icon={FileDown} label={t('backups.imported')} />}
      </>
    ),
    badge: <BackupStateBadge state={backup.state} />,
  };
}

/** Adds the version code when another build of the app has the same version name. */
function useVersionText({ packageName, versionName, versionCode }: BackupEntry): string {
  const isAmbiguous = useBackupStore(({ entries }) =>
    entries.some(
      (other) =>
        other.packageName === packageName &&
        other.versionName === versionName &&
        other.versionCode !== versionCode,
    ),
  );
  return isAmbiguous ? `${versionName} (${versionCode})` : versionName;
}

/** At most one file of a version has the default name, so any other name distinguishes them. */
function hasCustomFileName({ stem, packageName, versionCode }: BackupEntry): boolean {
  // The label of an APK without a package is its file name already.
  if (packageName === '' || isStagingStem(stem)) return false;
  return stem !== createStem(packageName, versionCode, 1);
}
