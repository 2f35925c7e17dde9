import Copy from 'lucide-react-native/icons/copy';
import FileX from 'lucide-react-native/icons/file-x';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/Callout';
import { CheckMark } from '@/components/CheckMark';
import { OptionRow } from '@/components/OptionRow';
import { AlertDialog } from '@/components/overlay/AlertDialog';
import { ConfirmDialog } from '@/components/overlay/ConfirmDialog';
import { useFormatters } from '@/providers/LanguageProvider';

import { getConfirmHandlers, type PromptProps } from './promptProps';

const MAX_LISTED_LABEL_COUNT = 5;

export function BackupExistsPrompt({ prompt }: PromptProps<'BACKUP_EXISTS'>) {
  const { t } = useTranslation();
  const [appliesToAll, setAppliesToAll] = useState(false);
  const { label, versionName, canApplyToAll } = prompt.details;
  return (
    <AlertDialog
      icon={Copy}
      tone="info"
      title={t('prompt.backupExists.title', { label })}
      message={t('prompt.backupExists.message', { versionName })}
      buttons={[
        {
          label: t('prompt.backupExists.skip'),
          variant: 'secondary',
          onPress: () => prompt.submitAnswer({ action: 'SKIP', appliesToAll }),
        },
        {
          label: t('prompt.backupExists.overwrite'),
          onPress: () => prompt.submitAnswer({ action: 'OVERWRITE', appliesToAll }),
        },
      ]}
      onDismiss={() => prompt.submitAnswer(null)}
    >
      {canApplyToAll && (
        <OptionRow
          role="checkbox"
          aria-checked={appliesToAll}
          label={t('prompt.backupExists.applyToAll')}
          description={t('prompt.backupExists.applyToAllHint')}
          trailing={<CheckMark isChecked={appliesToAll} />}
          onPress={() => setAppliesToAll(!appliesToAll)}
        />
      )}
    </AlertDialog>
  );
}

export function DeleteConfirmationPrompt({ prompt }: PromptProps<'DELETE_CONFIRMATION'>) {
  const { t } = useTranslation();
  const { formatList, formatSize } = useFormatters();
  const { labels, totalBytes, lastCopyLabels } = prompt.details;
  const count = labels.length;
  const size = formatSize(totalBytes);
  const distinctLabels = [...new Set(labels)];
  return (
    <ConfirmDialog
      icon={Trash2}
      tone="error"
      title={t('prompt.delete.title', { count })}
      message={
        distinctLabels.length > MAX_LISTED_LABEL_COUNT
          ? t('prompt.delete.messageWithoutLabels', { size })
          : t('prompt.delete.message', { count, size, labels: formatList(distinctLabels) })
      }
      confirmLabel={t('prompt.delete.confirm')}
      isDestructive
      {...getConfirmHandlers(prompt)}
    >
      {lastCopyLabels.length > 0 && (
        <Callout
          icon={TriangleAlert}
          tone="warning"
          title={t('prompt.delete.lastCopyTitle', { count: lastCopyLabels.length })}
          message={t('prompt.delete.lastCopyMessage', { labels: formatList(lastCopyLabels) })}
        />
      )}
    </ConfirmDialog>
  );
}

export function BackupFileMissingPrompt({ prompt }: PromptProps<'BACKUP_FILE_MISSING'>) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      icon={FileX}
      tone="error"
      title={t('prompt.fileMissing.title')}
      message={t('prompt.fileMissing.message', prompt.details)}
      confirmLabel={t('prompt.delete.confirm')}
      isDestructive
      {...getConfirmHandlers(prompt)}
    />
  );
}
