import FileX from 'lucide-react-native/icons/file-x';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import Layers from 'lucide-react-native/icons/layers';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { OptionRow } from '@/components/OptionRow';
import { ConfirmDialog } from '@/components/overlay/ConfirmDialog';
import { Sheet } from '@/components/overlay/Sheet';
import { SPACING } from '@/config/theme';
import { useFormatters } from '@/providers/LanguageProvider';
import type { ArchivePromptDefinitions } from '@/types/archive';
import type { Prompt } from '@/types/prompt';

import { getConfirmHandlers, type PromptProps } from '../promptProps';

interface ArchivePromptProps {
  prompt: Extract<Prompt, { kind: keyof ArchivePromptDefinitions }>;
}

export function ArchivePrompt({ prompt }: ArchivePromptProps) {
  switch (prompt.kind) {
    case 'SHARE_FORMAT':
      return <ShareFormatPrompt prompt={prompt} />;
    case 'SHARE_BASE_ONLY_WARNING':
      return <BaseOnlyPrompt prompt={prompt} />;
    case 'SHARE_UNUSABLE_BACKUPS':
      return <UnusableBackupsPrompt prompt={prompt} />;
    case 'IMPORT_GAME_DATA_WARNING':
      return <GameDataPrompt prompt={prompt} />;
  }
}

function ShareFormatPrompt({ prompt }: PromptProps<'SHARE_FORMAT'>) {
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  const { label, apkCount, totalBytes, baseApkBytes } = prompt.details;
  return (
    <Sheet
      title={t('share.format.title', { label })}
      dismissLabel={t('common.cancel')}
      onDismiss={() => prompt.submitAnswer(null)}
    >
      <AppText color="secondary" style={styles.message}>
        {t('share.format.message', { apkCount })}
      </AppText>
      <OptionRow
        icon={Layers}
        tone="success"
        label={t('share.format.allApks')}
        description={t('share.format.allApksDescription', { size: formatSize(totalBytes) })}
        onPress={() => prompt.submitAnswer('ALL_APKS')}
      />
      <OptionRow
        icon={TriangleAlert}
        tone="warning"
        label={t('share.format.baseApk')}
        description={t('share.format.baseApkDescription', { size: formatSize(baseApkBytes) })}
        onPress={() => prompt.submitAnswer('BASE_APK')}
      />
    </Sheet>
  );
}

function BaseOnlyPrompt({ prompt }: PromptProps<'SHARE_BASE_ONLY_WARNING'>) {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const labels = [...new Set(prompt.details.labels)];
  return (
    <ConfirmDialog
      icon={TriangleAlert}
      tone="warning"
      title={t('share.baseOnly.title')}
      message={t('share.baseOnly.message', { count: labels.length, labels: formatList(labels) })}
      confirmLabel={t('share.baseOnly.confirm')}
      {...getConfirmHandlers(prompt)}
    />
  );
}

function UnusableBackupsPrompt({ prompt }: PromptProps<'SHARE_UNUSABLE_BACKUPS'>) {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const { labels, usableCount } = prompt.details;
  return (
    <ConfirmDialog
      icon={FileX}
      tone="error"
      title={t('share.unusable.title', { count: labels.length })}
      message={t('share.unusable.message', { labels: formatList(labels) })}
      confirmLabel={t('share.unusable.confirm', { count: usableCount })}
      {...getConfirmHandlers(prompt)}
    />
  );
}

function GameDataPrompt({ prompt }: PromptProps<'IMPORT_GAME_DATA_WARNING'>) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      icon={Gamepad2}
      tone="warning"
      title={t('importGameData.title')}
      message={t('importGameData.message', prompt.details)}
      confirmLabel={t('importGameData.confirm')}
      {...getConfirmHandlers(prompt)}
    />
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: SPACING.sm },
});
