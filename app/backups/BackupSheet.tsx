import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Callout } from '@/components/Callout';
import { RowContent } from '@/components/list/RowContent';
import { ActionRows } from '@/components/overlay/ActionRows';
import { Sheet } from '@/components/overlay/Sheet';
import { SPACING } from '@/config/theme';
import { isDamagedWithoutApp } from '@/domain/backup/entries';
import { useFormatters } from '@/providers/LanguageProvider';
import type { BackupEntry } from '@/types/backup';

import { STATE_APPEARANCE } from './BackupStateBadge';
import { useBackupActions } from './useBackupActions';
import { useBackupRowContent } from './useBackupRowContent';

interface BackupSheetProps {
  backup: BackupEntry;
  onDismiss(): void;
}

export function BackupSheet({ backup, onDismiss }: BackupSheetProps) {
  const content = useBackupRowContent(backup);
  const actions = useBackupActions(backup);
  return (
    <Sheet
      title={backup.label}
      header={<RowContent {...content} badge={undefined} />}
      onDismiss={onDismiss}
    >
      <StateExplanation backup={backup} />
      <ActionRows actions={actions} onDismiss={onDismiss} />
    </Sheet>
  );
}

function StateExplanation({ backup }: { backup: BackupEntry }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { state, verifiedAt } = backup;
  const faultText = isDamagedWithoutApp(backup)
    ? t('backups.damagedWithoutApp')
    : t(`errors.${backup.incompatibility ?? backup.error ?? 'UNKNOWN'}`);
  const message =
    state === 'DAMAGED' || state === 'UNREADABLE' || state === 'INCOMPATIBLE'
      ? faultText
      : t(`backups.explanation.${state}`);
  return (
    <View style={styles.explanation}>
      <Callout {...STATE_APPEARANCE[state]} title={t(`backups.state.${state}`)} message={message} />
      {verifiedAt && (
        <AppText variant="caption" color="secondary">
          {t('backups.apkCount', { count: backup.splitApkCount + 1 })}
          {' · '}
          {t('backups.verifiedOn', { date: formatDate(verifiedAt) })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  explanation: { gap: SPACING.sm, marginBottom: SPACING.sm },
});
