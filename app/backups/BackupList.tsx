import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import { useTranslation } from 'react-i18next';

import { EmptyState, NoMatchesState } from '@/components/EmptyState';
import { CaptionRow } from '@/components/list/CaptionRow';
import { CardList } from '@/components/list/CardList';
import { ScrollContent } from '@/components/Screen';
import { SelectableRow } from '@/components/selection/SelectableRow';
import { useIsSelecting } from '@/components/selection/useSelection';
import { VisibilityBanner } from '@/components/VisibilityBanner';
import { useStores } from '@/providers/StoresProvider';
import type { SelectionStore } from '@/stores/selectionStore';
import type { BackupEntry } from '@/types/backup';

import { LeftoversCallout, SyncFailureCallout } from './BackupCallouts';
import { BackupsSummaryCard } from './BackupsSummaryCard';
import { getStem } from './getStem';
import { useBackupRowContent } from './useBackupRowContent';
import { useFormatTotalSize } from './useFormatTotalSize';

interface BackupListProps {
  backups: BackupEntry[];
  visibleBackups: BackupEntry[];
  selection: SelectionStore;
  scrollResetKey: string;
  onOpen(stem: string): void;
}

export function BackupList({
  backups,
  visibleBackups,
  selection,
  scrollResetKey,
  onOpen,
}: BackupListProps) {
  const { refreshDeviceState } = useStores();
  if (backups.length === 0) return <NoBackupsState />;

  const isFiltered = visibleBackups.length < backups.length;
  return (
    <CardList
      items={visibleBackups}
      getKey={getStem}
      renderItem={(backup) => <BackupRow backup={backup} selection={selection} onOpen={onOpen} />}
      header={
        <>
          <SyncFailureCallout />
          <VisibilityBanner />
          {!isFiltered && <BackupsSummaryCard backups={backups} selection={selection} />}
          {!isFiltered && <LeftoversCallout />}
          <ListCaption backups={backups} visibleBackups={visibleBackups} selection={selection} />
        </>
      }
      emptyState={<NoMatchesState />}
      scrollResetKey={scrollResetKey}
      onRefresh={refreshDeviceState}
    />
  );
}

type BackupRowProps = { backup: BackupEntry } & Pick<BackupListProps, 'selection' | 'onOpen'>;

function BackupRow({ backup, selection, onOpen }: BackupRowProps) {
  const content = useBackupRowContent(backup);
  return (
    <SelectableRow
      {...content}
      testID={`backup-row-${backup.stem}`}
      selection={selection}
      selectionKey={backup.stem}
      onPress={() => onOpen(backup.stem)}
    />
  );
}

type ListCaptionProps = Pick<BackupListProps, 'backups' | 'visibleBackups' | 'selection'>;

function ListCaption({ backups, visibleBackups, selection }: ListCaptionProps) {
  const { t } = useTranslation();
  const formatTotalSize = useFormatTotalSize();
  const isSelecting = useIsSelecting(selection);
  const count = visibleBackups.length;
  if (count === 0) return null;
  const hint = t(isSelecting ? 'backups.selectingHint' : 'selection.hint');
  const matches = t('backups.matchCount', { count, size: formatTotalSize(visibleBackups) });
  return <CaptionRow captions={count < backups.length ? [matches, hint] : [hint]} />;
}

function NoBackupsState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { archiveActions, refreshDeviceState } = useStores();
  return (
    <ScrollContent onRefresh={refreshDeviceState}>
      <LeftoversCallout />
      <EmptyState
        icon={Archive}
        title={t('backups.empty.title')}
        message={t('backups.empty.message')}
        buttons={[
          {
            label: t('backups.empty.chooseApps'),
            onPress: () => navigation.navigate('AppList', { appType: 'USER' }),
          },
          {
            label: t('backups.actions.import'),
            variant: 'text',
            onPress: () => archiveActions.importBackups(),
          },
        ]}
      />
    </ScrollContent>
  );
}
