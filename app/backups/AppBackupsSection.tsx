import Archive from 'lucide-react-native/icons/archive';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { RowContent } from '@/components/list/RowContent';
import { SPACING } from '@/config/theme';
import { useBackupStore } from '@/providers/StoresProvider';
import { createStyleHook, usePalette } from '@/providers/useAppTheme';
import type { BackupEntry } from '@/types/backup';

import { BackupSheet } from './BackupSheet';
import { useBackupRowContent } from './useBackupRowContent';

const EMPTY_MESSAGE_KEYS = {
  LOADING: 'common.loading',
  READY: 'backups.section.empty',
  DENIED: 'backups.section.denied',
  FAILED: 'backups.syncFailed',
} as const;

export function AppBackupsSection({ packageName }: { packageName: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const syncStatus = useBackupStore((state) => state.syncStatus);
  const allBackups = useBackupStore((state) => state.entries);
  const [openStem, setOpenStem] = useState<string | null>(null);
  const backups = allBackups.filter((backup) => backup.packageName === packageName);
  const openBackup = backups.find((backup) => backup.stem === openStem);

  if (backups.length === 0 || syncStatus === 'LOADING' || syncStatus === 'DENIED') {
    return (
      <Card style={styles.emptyCard}>
        <Archive size={20} color={palette.secondaryText} />
        <AppText color="secondary" style={styles.emptyMessage}>
          {t(EMPTY_MESSAGE_KEYS[syncStatus])}
        </AppText>
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <AppText variant="rowTitle" role="heading" style={styles.title}>
        {t('backups.section.title', { total: backups.length })}
      </AppText>
      {backups.map((backup) => (
        <SectionRow key={backup.stem} backup={backup} onOpen={setOpenStem} />
      ))}
      {openBackup && <BackupSheet backup={openBackup} onDismiss={() => setOpenStem(null)} />}
    </Card>
  );
}

function SectionRow({ backup, onOpen }: { backup: BackupEntry; onOpen(stem: string): void }) {
  const styles = useStyles();
  const content = useBackupRowContent(backup);
  return (
    <TouchableRipple
      role="button"
      testID={`app-backup-row-${backup.stem}`}
      onPress={() => onOpen(backup.stem)}
    >
      <View style={styles.row}>
        <RowContent {...content} packageName={undefined} />
      </View>
    </TouchableRipple>
  );
}

const useStyles = createStyleHook((palette) => ({
  emptyCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  emptyMessage: { flex: 1 },
  card: { paddingBottom: SPACING.xs },
  title: { marginBottom: SPACING.md },
  row: {
    paddingVertical: SPACING.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.outline,
  },
}));
