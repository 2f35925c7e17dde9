import { useTranslation } from 'react-i18next';

import { CaptionRow } from '@/components/list/CaptionRow';
import { useSelectedItems } from '@/components/selection/useSelection';
import { getPackageName } from '@/domain/apps/appFacts';
import { useFormatters } from '@/providers/LanguageProvider';
import { useBackupStore } from '@/providers/StoresProvider';
import type { SelectionStore } from '@/stores/selectionStore';
import type { InstalledApp } from '@/types/app';
import { sumBy } from '@/utils/sumBy';

interface AppListCaptionProps {
  selection: SelectionStore;
  apps: InstalledApp[];
  visibleApps: InstalledApp[];
  hint: string;
}

/** The count and size of the listed apps, or the size of the selection and the free space. */
export function AppListCaption({ selection, apps, visibleApps, hint }: AppListCaptionProps) {
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  const selectedApps = useSelectedItems(selection, apps, getPackageName);
  const freeSpaceBytes = useBackupStore((state) => state.freeSpaceBytes);
  if (visibleApps.length === 0) return null;

  const formatTotalSize = (countedApps: InstalledApp[]) =>
    formatSize(sumBy(countedApps, (app) => app.sizeBytes));
  const freeSpace =
    freeSpaceBytes === null ? '' : t('common.freeSpace', { size: formatSize(freeSpaceBytes) });
  const selectionSize = t('selection.size', { size: formatTotalSize(selectedApps) });
  const listSize = `${t('common.appCount', { count: visibleApps.length })} · ${formatTotalSize(visibleApps)}`;
  return (
    <CaptionRow
      captions={selectedApps.length > 0 ? [selectionSize, freeSpace] : [listSize, hint]}
    />
  );
}
