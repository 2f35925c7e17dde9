import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { CaptionRow } from '@/components/list/CaptionRow';
import { CardList } from '@/components/list/CardList';
import { BottomBar, ScrollContent } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { VisibilityBanner } from '@/components/VisibilityBanner';
import {
  getMissingAppsChecklist,
  getOlderVersionsChecklist,
  isPreselected,
} from '@/domain/backup/checklists';
import { useBackupStore, useStores } from '@/providers/StoresProvider';
import type { ChecklistEntry } from '@/types/backup';
import type { RouteParams, ScreenProps } from '@/types/navigation';

import { SyncFailureCallout } from './BackupCallouts';
import { BackupsBoundary } from './BackupsBoundary';
import { ChecklistRow } from './ChecklistRow';
import { getStem } from './getStem';
import { useFormatTotalSize } from './useFormatTotalSize';

type ChecklistKind = RouteParams['BackupChecklist']['kind'];

export function BackupChecklistScreen({ route, navigation }: ScreenProps<'BackupChecklist'>) {
  const { kind } = route.params;
  const { t } = useTranslation();
  const backups = useBackupStore((state) => state.entries);
  const uninstalledPackageNames = useBackupStore((state) => state.uninstalledPackageNames);
  const entries =
    kind === 'RESTORE_MISSING'
      ? getMissingAppsChecklist(backups, uninstalledPackageNames)
      : getOlderVersionsChecklist(backups);
  const title = t(`backups.checklist.${kind}.title`);
  return (
    <BackupsBoundary title={title}>
      {entries.length > 0 ? (
        <Checklist kind={kind} entries={entries} />
      ) : (
        <>
          <ScreenHeader title={title} />
          <ScrollContent>
            <EmptyState
              icon={CircleCheck}
              tone="success"
              title={t(`backups.checklist.${kind}.emptyTitle`)}
              message={t(`backups.checklist.${kind}.emptyMessage`)}
              buttons={[{ label: t('common.done'), onPress: () => navigation.popTo('Backups') }]}
            />
          </ScrollContent>
        </>
      )}
    </BackupsBoundary>
  );
}

function Checklist({ kind, entries }: { kind: ChecklistKind; entries: ChecklistEntry[] }) {
  const { t } = useTranslation();
  const { jobActions, refreshDeviceState } = useStores();
  const formatTotalSize = useFormatTotalSize();
  // Only the user's choices are stored, so an untouched row follows its current preselection.
  const [choicesByStem, setChoicesByStem] = useState(() => new Map<string, boolean>());
  const isEntrySelected = (entry: ChecklistEntry) =>
    choicesByStem.get(entry.backup.stem) ?? isPreselected(entry);
  const selectedBackups = entries.filter(isEntrySelected).map((entry) => entry.backup);
  const selectedCount = selectedBackups.length;
  const isRestore = kind === 'RESTORE_MISSING';
  // A pinned backup is selected for deletion only by a tap on its own row.
  const bulkEntries = entries.filter(({ backup }) => isRestore || !backup.isPinned);
  const isAllSelected = bulkEntries.every(isEntrySelected);
  const startJob = isRestore ? jobActions.restoreBackups : jobActions.deleteBackups;

  const setChoice = (stem: string, isSelected: boolean) =>
    setChoicesByStem((choices) => new Map(choices).set(stem, isSelected));
  const toggleAll = () =>
    setChoicesByStem(new Map(bulkEntries.map(({ backup }) => [backup.stem, !isAllSelected])));

  return (
    <>
      <ScreenHeader title={t(`backups.checklist.${kind}.title`)}>
        <CaptionRow
          captions={[
            t('backups.checklist.selectedCount', { selectedCount, total: entries.length }),
            t(`backups.checklist.${kind}.size`, { size: formatTotalSize(selectedBackups) }),
          ]}
        />
      </ScreenHeader>
      <CardList
        items={entries}
        getKey={(entry) => entry.backup.stem}
        renderItem={(entry) => (
          <ChecklistRow entry={entry} isSelected={isEntrySelected(entry)} onChange={setChoice} />
        )}
        header={
          <>
            <SyncFailureCallout />
            <VisibilityBanner />
            <AppText>{t(`backups.checklist.${kind}.introduction`)}</AppText>
          </>
        }
        onRefresh={refreshDeviceState}
      />
      <BottomBar
        buttons={[
          {
            label: t(isAllSelected ? 'backups.checklist.selectNone' : 'selection.selectAll'),
            variant: 'secondary',
            onPress: toggleAll,
          },
          {
            icon: isRestore ? ArchiveRestore : Trash2,
            label: t(`backups.checklist.${kind}.confirm`, { selectedCount }),
            isDisabled: selectedCount === 0,
            onPress: () => startJob(selectedBackups.map(getStem)),
          },
        ]}
      />
    </>
  );
}
