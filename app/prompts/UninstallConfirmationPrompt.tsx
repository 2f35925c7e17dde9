import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Callout } from '@/components/Callout';
import { RowContent } from '@/components/list/RowContent';
import { Sheet } from '@/components/overlay/Sheet';
import { SheetList } from '@/components/overlay/SheetList';
import { SPACING } from '@/config/theme';
import { useFormatters } from '@/providers/LanguageProvider';
import { createStyleHook } from '@/providers/useAppTheme';
import type { PromptDetails, UninstallCandidate } from '@/types/prompt';

import type { PromptProps } from './promptProps';

export function UninstallConfirmationPrompt({ prompt }: PromptProps<'UNINSTALL_CONFIRMATION'>) {
  const { t } = useTranslation();
  // An app that cannot be reinstalled comes first, so that a long list does not hide its warning.
  const apps = [...prompt.details.apps].sort(
    (left, right) => Number(right.restoreWarning !== null) - Number(left.restoreWarning !== null),
  );
  return (
    <Sheet
      title={
        apps.length === 1
          ? t('prompt.uninstall.titleSingle', { label: apps[0]?.label })
          : t('prompt.uninstall.title', { count: apps.length })
      }
      isScrollable={false}
      buttons={[
        {
          label: t('prompt.uninstall.saveThenUninstall'),
          onPress: () => prompt.submitAnswer('SAVE_THEN_UNINSTALL'),
        },
        {
          label: t('common.uninstall'),
          variant: 'secondary',
          onPress: () => prompt.submitAnswer('UNINSTALL'),
        },
      ]}
      dismissLabel={t('common.cancel')}
      onDismiss={() => prompt.submitAnswer(null)}
    >
      <SheetList
        items={apps}
        getKey={(app) => app.packageName}
        renderItem={(app) => <CandidateRow app={app} />}
        header={<UninstallEffects {...prompt.details} />}
      />
    </Sheet>
  );
}

function UninstallEffects({
  apps,
  freedBytes,
  freedBytesAfterSaving,
  includesAppData,
}: PromptDetails<'UNINSTALL_CONFIRMATION'>) {
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  const styles = useStyles();
  const reinstallableCount = apps.filter((app) => app.restoreWarning === null).length;
  const notes = [
    ...(includesAppData ? [t('prompt.uninstall.dataSizeNote')] : []),
    ...(apps.every((app) => app.hasCurrentBackup) ? [] : [t('prompt.uninstall.backupSizeNote')]),
  ];

  /** `count` is the number of apps that the choice removes. */
  function getFreedText(sizeBytes: number, count: number): string {
    const size = formatSize(sizeBytes);
    if (includesAppData || count === 0) return t('prompt.uninstall.frees', { size });
    if (sizeBytes === 0) return t('prompt.uninstall.freesOnlyData', { count });
    return t('prompt.uninstall.freesPlusData', { size, count });
  }

  return (
    <View style={styles.effects}>
      <Callout icon={TriangleAlert} tone="warning" message={t('prompt.uninstall.dataWarning')} />
      <View style={styles.freedSpace}>
        <FreedSpaceRow
          label={t('prompt.uninstall.saveThenUninstall')}
          freedText={getFreedText(freedBytesAfterSaving, reinstallableCount)}
        />
        <FreedSpaceRow
          label={t('common.uninstall')}
          freedText={getFreedText(freedBytes, apps.length)}
        />
        {notes.length > 0 && (
          <AppText variant="caption" color="secondary">
            {notes.join(' ')}
          </AppText>
        )}
      </View>
    </View>
  );
}

function FreedSpaceRow({ label, freedText }: { label: string; freedText: string }) {
  const styles = useStyles();
  return (
    <View accessible style={styles.freedSpaceRow}>
      <AppText>{label}</AppText>
      <AppText variant="label" style={styles.freedText}>
        {freedText}
      </AppText>
    </View>
  );
}

function CandidateRow({ app }: { app: UninstallCandidate }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible testID={`uninstall-row-${app.packageName}`} style={styles.row}>
      <RowContent
        iconSource={app.iconSource}
        title={app.label}
        details={app.restoreWarning ? [t('prompt.uninstall.notReinstallableHint')] : []}
        tags={<CandidateBadge app={app} />}
      />
    </View>
  );
}

function CandidateBadge({ app }: { app: UninstallCandidate }) {
  const { t } = useTranslation();
  if (app.restoreWarning) {
    return <Badge tone="error" icon={Ban} label={t('prompt.uninstall.notReinstallable')} />;
  }
  return app.hasCurrentBackup ? (
    <Badge tone="success" icon={Check} label={t('prompt.uninstall.hasBackup')} />
  ) : (
    <Badge tone="warning" label={t('prompt.uninstall.noBackup')} />
  );
}

const useStyles = createStyleHook((palette) => ({
  effects: {
    gap: SPACING.md,
    marginBottom: SPACING.xs,
    paddingBottom: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: palette.outline,
  },
  freedSpace: { gap: SPACING.xs },
  freedSpaceRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  freedText: { flexShrink: 1 },
  row: { paddingVertical: SPACING.sm },
}));
