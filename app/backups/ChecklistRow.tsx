import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { CheckMark } from '@/components/CheckMark';
import { ListRow } from '@/components/list/ListRow';
import type { BackupState, ChecklistEntry } from '@/types/backup';

import { useBackupRowContent } from './useBackupRowContent';

/** The states that a checklist's title states already. */
const IMPLIED_STATES: BackupState[] = ['NOT_INSTALLED', 'OLDER_VERSION'];

interface ChecklistRowProps {
  entry: ChecklistEntry;
  isSelected: boolean;
  onChange(stem: string, isSelected: boolean): void;
}

export function ChecklistRow({ entry, isSelected, onChange }: ChecklistRowProps) {
  const { backup, exclusionReason } = entry;
  const { t } = useTranslation();
  const { badge, tags, ...content } = useBackupRowContent(backup);
  return (
    <ListRow
      {...content}
      testID={`checklist-row-${backup.stem}`}
      tags={
        <>
          {!IMPLIED_STATES.includes(backup.state) && badge}
          {tags}
          {exclusionReason && (
            <AppText variant="caption" style={styles.reason}>
              {t(`backups.checklist.reason.${exclusionReason}`)}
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
