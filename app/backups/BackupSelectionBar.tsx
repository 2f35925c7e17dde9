import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { BottomBar } from '@/components/Screen';
import { useSelectedItems } from '@/components/selection/useSelection';
import { SPACING } from '@/config/theme';
import { getBackupActions } from '@/domain/backup/entries';
import { useStores } from '@/providers/StoresProvider';
import type { SelectionStore } from '@/stores/selectionStore';
import type { BackupEntry } from '@/types/backup';

import { getStem } from './getStem';
import { useFormatTotalSize } from './useFormatTotalSize';

interface BackupSelectionBarProps {
  selection: SelectionStore;
  backups: BackupEntry[];
}

export function BackupSelectionBar({ selection, backups }: BackupSelectionBarProps) {
  const { t } = useTranslation();
  const formatTotalSize = useFormatTotalSize();
  const { jobActions, archiveActions, deviceInfo } = useStores();
  const selectedBackups = useSelectedItems(selection, backups, getStem);
  if (selectedBackups.length === 0) return null;

  // Unusable backups stay in the request, so that the job's summary names them.
  const stems = selectedBackups.map(getStem);
  const availabilities = selectedBackups.map((backup) =>
    getBackupActions(backup, deviceInfo.ownPackageName),
  );
  return (
    <BottomBar
      buttons={[
        {
          icon: Trash2,
          label: t('backups.actions.deleteFile'),
          variant: 'secondary',
          onPress: () => jobActions.deleteBackups(stems),
        },
        {
          icon: ArchiveRestore,
          label: t('backups.actions.reinstall'),
          isDisabled: !availabilities.some(({ canReinstall }) => canReinstall),
          onPress: () => jobActions.restoreBackups(stems),
        },
      ]}
    >
      <View style={styles.totalRow}>
        <AppText variant="label" style={styles.totalSize}>
          {t('selection.size', { size: formatTotalSize(selectedBackups) })}
        </AppText>
        <Button
          icon={Share2}
          label={t('backups.actions.share')}
          variant="text"
          isDisabled={!availabilities.some(({ canShare }) => canShare)}
          onPress={() => archiveActions.shareBackups(stems)}
          style={styles.shareButton}
        />
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  totalRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  totalSize: { flexShrink: 1 },
  shareButton: { marginRight: -SPACING.md },
});
