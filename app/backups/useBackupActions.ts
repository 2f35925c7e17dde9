import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Share2 from 'lucide-react-native/icons/share-2';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import type { SheetAction } from '@/components/overlay/ActionRows';
import { getBackupActions } from '@/domain/backup/entries';
import { useBackupStore, useStores } from '@/providers/StoresProvider';
import type { BackupEntry } from '@/types/backup';

export function useBackupActions(backup: BackupEntry): SheetAction[] {
  const { t } = useTranslation();
  const { jobActions, archiveActions, deviceInfo } = useStores();
  const setPinned = useBackupStore((state) => state.setPinned);
  const { stem, isPinned } = backup;
  const availability = getBackupActions(backup, deviceInfo.ownPackageName);
  return [
    {
      icon: ArchiveRestore,
      label: t('backups.actions.reinstall'),
      isAvailable: availability.canReinstall,
      onPress: () => jobActions.restoreBackups([stem]),
    },
    {
      icon: Undo2,
      label: t('backups.actions.rollBack'),
      description: t('backups.actions.rollBackHint'),
      isAvailable: availability.canRollBack,
      onPress: () => jobActions.rollBackToBackup(stem),
    },
    {
      icon: Archive,
      label: t('backups.actions.saveAgain'),
      isAvailable: availability.canSaveAgain,
      onPress: () => jobActions.backUpApps([backup.packageName]),
    },
    {
      icon: Share2,
      label: t('backups.actions.share'),
      isAvailable: availability.canShare,
      onPress: () => archiveActions.shareBackups([stem]),
    },
    {
      icon: ShieldCheck,
      label: t('backups.actions.verify'),
      isAvailable: availability.canVerify,
      onPress: () => jobActions.verifyBackups([stem]),
    },
    {
      icon: isPinned ? PinOff : Pin,
      label: t(isPinned ? 'backups.actions.unpin' : 'backups.actions.pin'),
      description: isPinned ? undefined : t('backups.actions.pinHint'),
      isAvailable: isPinned || backup.status === 'SAVED',
      onPress: () => setPinned(stem, !isPinned),
    },
    {
      icon: Trash2,
      tone: 'error',
      label: t('backups.actions.delete'),
      isAvailable: true,
      onPress: () => jobActions.deleteBackups([stem]),
    },
  ];
}
