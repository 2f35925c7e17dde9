import { useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { Trans, useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ButtonRow, type ButtonProps } from '@/components/Button';
import { Card } from '@/components/Card';
import { useIsSelecting } from '@/components/selection/useSelection';
import { SPACING } from '@/config/theme';
import { getMissingAppsChecklist, isPreselected } from '@/domain/backup/checklists';
import { getAppsWithOutdatedBackup } from '@/domain/backup/currentBackups';
import { useFormatters } from '@/providers/LanguageProvider';
import { useAppStore, useBackupStore, useStores } from '@/providers/StoresProvider';
import { createStyleHook } from '@/providers/useAppTheme';
import type { SelectionStore } from '@/stores/selectionStore';
import type { BackupEntry } from '@/types/backup';

import { useFormatTotalSize } from './useFormatTotalSize';

interface BackupsSummaryCardProps {
  backups: BackupEntry[];
  selection: SelectionStore;
}

export function BackupsSummaryCard({ backups, selection }: BackupsSummaryCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatSize } = useFormatters();
  const formatTotalSize = useFormatTotalSize();
  const freeSpaceBytes = useBackupStore((state) => state.freeSpaceBytes);
  // Removing the buttons in selection mode would move the rows under the user's finger.
  const isDisabled = useIsSelecting(selection);
  const buttons = useSuggestedActions(backups).map((button) => ({ ...button, isDisabled }));
  return (
    <Card style={styles.card}>
      <View style={styles.totals}>
        <AppText variant="rowTitle" style={styles.count}>
          <Trans
            t={t}
            i18nKey="backups.count"
            count={backups.length}
            values={{ size: formatTotalSize(backups) }}
            components={{ figure: <AppText variant="display" style={styles.figure} /> }}
          />
        </AppText>
        {freeSpaceBytes !== null && (
          <AppText variant="caption" color="secondary">
            {t('common.freeSpace', { size: formatSize(freeSpaceBytes) })}
          </AppText>
        )}
      </View>
      {buttons.length > 0 && <ButtonRow buttons={buttons} />}
    </Card>
  );
}

function useSuggestedActions(backups: BackupEntry[]): ButtonProps[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { jobActions } = useStores();
  const apps = useAppStore((state) => state.catalog.apps);
  const uninstalledPackageNames = useBackupStore((state) => state.uninstalledPackageNames);
  const outdatedCount = getAppsWithOutdatedBackup(apps, backups).length;
  const hasMissingApps = getMissingAppsChecklist(backups, uninstalledPackageNames).some(
    isPreselected,
  );

  const buttons: ButtonProps[] = [];
  if (outdatedCount > 0) {
    buttons.push({
      icon: RefreshCw,
      label: t('backups.actions.updateOutdated', { count: outdatedCount }),
      onPress: () => jobActions.updateOutdatedBackups(),
    });
  }
  if (hasMissingApps) {
    buttons.push({
      icon: ArchiveRestore,
      label: t('backups.checklist.RESTORE_MISSING.title'),
      variant: outdatedCount > 0 ? 'secondary' : 'primary',
      onPress: () => navigation.navigate('BackupChecklist', { kind: 'RESTORE_MISSING' }),
    });
  }
  return buttons;
}

const useStyles = createStyleHook((palette) => ({
  card: { gap: SPACING.md, padding: SPACING.md },
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  // Android clips a nested span that is taller than the outer line.
  count: { flexShrink: 1, lineHeight: 30 },
  figure: { color: palette.figure },
}));
