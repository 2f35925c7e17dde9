import { useFormatters } from '@/providers/LanguageProvider';
import type { BackupRecord } from '@/types/backup';
import { sumBy } from '@/utils/sumBy';

export function useFormatTotalSize(): (backups: BackupRecord[]) => string {
  const { formatSize } = useFormatters();
  return (backups) => formatSize(sumBy(backups, (backup) => backup.fileSizeBytes));
}
