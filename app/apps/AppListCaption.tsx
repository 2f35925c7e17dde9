import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useSelectedItems } from '@/components/selection/useSelection';
import { SPACING } from '@/config/theme';
import { getPackageName } from '@/domain/apps/appFacts';
import { useBackupStore } from '@/providers/StoresProvider';
import { useFormatters } from '@/providers/useFormatters';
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
  const isSelecting = selectedApps.length > 0;
  return (
    <View style={styles.row}>
      <AppText variant="caption" color="secondary">
        {isSelecting
          ? t('selection.size', { size: formatTotalSize(selectedApps) })
          : `${t('common.appCount', { count: visibleApps.length })} · ${formatTotalSize(visibleApps)}`}
      </AppText>
      <AppText variant="caption" color="secondary">
        {isSelecting ? freeSpace : hint}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
