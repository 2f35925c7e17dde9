import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SheetList } from '@/app/jobs/SheetList';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Callout } from '@/components/Callout';
import { RowContent } from '@/components/list/RowContent';
import { Sheet } from '@/components/overlay/Sheet';
import { RADIUS, SPACING } from '@/config/theme';
import { createStyleHook } from '@/providers/useAppTheme';
import { useFormatters } from '@/providers/useFormatters';
import type { PromptDetails, UninstallCandidate } from '@/types/prompt';

import type { PromptProps } from './promptProps';

export function UninstallConfirmationPrompt({ prompt }: PromptProps<'UNINSTALL_CONFIRMATION'>) {
  const { t } = useTranslation();
  const { apps } = prompt.details;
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
          label: t('common.uninstall'),
          variant: 'secondary',
          onPress: () => prompt.submitAnswer('UNINSTALL'),
        },
        {
          label: t('prompt.uninstall.saveThenUninstall'),
          onPress: () => prompt.submitAnswer('SAVE_THEN_UNINSTALL'),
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
}: PromptDetails<'UNINSTALL_CONFIRMATION'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isAllSaved = apps.every((app) => app.hasCurrentBackup);
  return (
    <View style={styles.effects}>
      <Callout icon={TriangleAlert} tone="warning" message={t('prompt.uninstall.dataWarning')} />
      <View style={styles.tiles}>
        <FreedSpaceTile label={t('common.uninstall')} sizeBytes={freedBytes} />
        <FreedSpaceTile
          label={t('prompt.uninstall.saveThenUninstall')}
          sizeBytes={freedBytesAfterSaving}
        />
      </View>
      <AppText variant="caption" color="secondary">
        {t(isAllSaved ? 'prompt.uninstall.sizeNote' : 'prompt.uninstall.sizeNoteWithBackup')}
      </AppText>
    </View>
  );
}

function FreedSpaceTile({ label, sizeBytes }: { label: string; sizeBytes: number }) {
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  const styles = useStyles();
  return (
    <View accessible style={styles.tile}>
      <AppText variant="caption" color="secondary">
        {label}
      </AppText>
      <AppText variant="rowTitle">
        {t('prompt.uninstall.frees', { size: formatSize(sizeBytes) })}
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
  effects: { gap: SPACING.md, paddingBottom: SPACING.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '44%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: RADIUS.control,
  },
  row: { paddingVertical: SPACING.sm },
}));
