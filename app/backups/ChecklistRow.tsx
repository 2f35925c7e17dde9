import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { CheckMark } from '@/components/CheckMark';
import { ListRow } from '@/components/list/ListRow';
import {
  getMissingAppExclusionReason,
  getOlderVersionExclusionReason,
} from '@/domain/backup/checklistReasons';
import type { BackupState, ChecklistEntry } from '@/types/backup';
import type { RouteParams } from '@/types/navigation';

import { useBackupRowContent } from './useBackupRowContent';

export type ChecklistKind = RouteParams['BackupChecklist']['kind'];

/** The states that a checklist's title states already. */
const IMPLIED_STATES: BackupState[] = ['NOT_INSTALLED', 'OLDER_VERSION'];

interface ChecklistRowProps {
  kind: ChecklistKind;
  entry: ChecklistEntry;
  isSelected: boolean;
  onChange(stem: string, isSelected: boolean): void;
}

export function ChecklistRow({ kind, entry, isSelected, onChange }: ChecklistRowProps) {
  const { backup, isPreselected } = entry;
  const { t } = useTranslation();
  const { badge, tags, ...content } = useBackupRowContent(backup);
  const getExclusionReason =
    kind === 'RESTORE_MISSING' ? getMissingAppExclusionReason : getOlderVersionExclusionReason;
  return (
    <ListRow
      {...content}
      testID={`checklist-row-${backup.stem}`}
      tags={
        <>
          {!IMPLIED_STATES.includes(backup.state) && badge}
          {tags}
          {!isPreselected && (
            <AppText variant="caption" style={styles.reason}>
              {t(`backups.checklist.reason.${getExclusionReason(backup)}`)}
            </AppText>
          )}
        </>
      }
      isSelected={isSelected}
      trailing={<CheckMark isChecked={isSelected} />}
      onPress={() => onChange(backup.stem, !isSelected)}
    />
  );
}

const styles = StyleSheet.create({
  reason: { width: '100%' },
});
