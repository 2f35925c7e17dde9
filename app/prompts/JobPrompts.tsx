import CirclePause from 'lucide-react-native/icons/circle-pause';
import Layers from 'lucide-react-native/icons/layers';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { AlertDialog } from '@/components/overlay/AlertDialog';
import { ConfirmDialog } from '@/components/overlay/ConfirmDialog';
import { MAX_BATCH_ITEM_COUNT } from '@/config/limits';

import { getConfirmHandlers, type PromptProps } from './promptProps';

export function BatchLimitPrompt({ prompt }: PromptProps<'BATCH_LIMIT'>) {
  const { t } = useTranslation();
  const { itemCount, batchCount } = prompt.details;
  return (
    <ConfirmDialog
      icon={Layers}
      tone="info"
      title={t('prompt.batchLimit.title', { itemCount })}
      message={t('prompt.batchLimit.message', { limit: MAX_BATCH_ITEM_COUNT, batchCount })}
      confirmLabel={t('common.continue')}
      {...getConfirmHandlers(prompt)}
    />
  );
}

export function JobInterruptedPrompt({ prompt }: PromptProps<'JOB_INTERRUPTED'>) {
  const { t } = useTranslation();
  const { jobKind, label, completedCount, itemCount } = prompt.details;
  const { onConfirm, onDismiss } = getConfirmHandlers(prompt);
  return (
    <AlertDialog
      icon={CirclePause}
      tone="warning"
      title={t('prompt.interrupted.title')}
      message={t(`prompt.interrupted.message.${jobKind}`, { label })}
      buttons={[{ label: t('common.ok'), onPress: onConfirm }]}
      onDismiss={onDismiss}
    >
      {itemCount > 1 && (
        <AppText variant="label" isCentered>
          {t('prompt.interrupted.remaining', { count: itemCount - completedCount, itemCount })}
        </AppText>
      )}
    </AlertDialog>
  );
}
