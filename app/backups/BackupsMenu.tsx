import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FileDown from 'lucide-react-native/icons/file-down';
import Layers from 'lucide-react-native/icons/layers';
import Share2 from 'lucide-react-native/icons/share-2';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { ActionRows, type SheetAction } from '@/components/overlay/ActionRows';
import { Sheet } from '@/components/overlay/Sheet';
import { useBackupStore, useStores } from '@/providers/StoresProvider';

import { getStem } from './getStem';

/** The overflow button and its sheet. */
export function BackupsMenu() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const actions = useMenuActions();
  const closeMenu = () => setIsOpen(false);
  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        accessibilityLabel={t('backups.moreOptions')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('backups.moreOptions')} onDismiss={closeMenu}>
          <ActionRows actions={actions} onDismiss={closeMenu} />
        </Sheet>
      )}
    </>
  );
}

function useMenuActions(): SheetAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { jobActions, archiveActions } = useStores();
  const backups = useBackupStore((state) => state.entries);
  const hasBackups = backups.length > 0;
  return [
    {
      icon: Archive,
      label: t('backups.actions.backUpAll'),
      description: t('backups.actions.backUpAllHint'),
      isAvailable: true,
      onPress: () => jobActions.backUpAllUserApps(),
    },
    {
      icon: Share2,
      label: t('backups.actions.shareAll'),
      description: t('backups.actions.shareAllHint'),
      isAvailable: hasBackups,
      onPress: () => archiveActions.shareBackups(backups.map(getStem)),
    },
    {
      icon: ArchiveRestore,
      label: t('backups.checklist.RESTORE_MISSING.title'),
      description: t('backups.actions.restoreMissingHint'),
      isAvailable: hasBackups,
      onPress: () => navigation.navigate('BackupChecklist', { kind: 'RESTORE_MISSING' }),
    },
    {
      icon: ShieldCheck,
      label: t('backups.actions.verifyAll'),
      description: t('backups.actions.verifyAllHint'),
      isAvailable: hasBackups,
      onPress: () => jobActions.verifyBackups(backups.map(getStem)),
    },
    {
      icon: Layers,
      label: t('backups.checklist.REMOVE_OLDER.title'),
      description: t('backups.actions.removeOlderHint'),
      isAvailable: hasBackups,
      onPress: () => navigation.navigate('BackupChecklist', { kind: 'REMOVE_OLDER' }),
    },
    {
      icon: FileDown,
      label: t('backups.actions.import'),
      description: t('backups.actions.importHint'),
      isAvailable: true,
      onPress: () => archiveActions.importBackups(),
    },
  ];
}
