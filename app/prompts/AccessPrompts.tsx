import { useNavigation } from '@react-navigation/native';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ConfirmDialog, type ConfirmDialogProps } from '@/components/overlay/ConfirmDialog';
import { useAccessStore } from '@/providers/StoresProvider';
import { ACCESS_FLAGS } from '@/types/prompt';

import { getConfirmHandlers, type PromptProps } from './promptProps';

export function StorageAccessPrompt({ prompt }: PromptProps<'STORAGE_ACCESS'>) {
  const { t } = useTranslation();
  return (
    <AccessDialog
      icon={FolderOpen}
      title={t('prompt.storageAccess.title')}
      message={t('prompt.storageAccess.message')}
      confirmLabel={t('common.grant')}
      prompt={prompt}
    />
  );
}

export function InstallAccessPrompt({ prompt }: PromptProps<'INSTALL_ACCESS'>) {
  const { t } = useTranslation();
  return (
    <AccessDialog
      icon={PackagePlus}
      title={t('prompt.installAccess.title')}
      message={t('prompt.installAccess.message')}
      confirmLabel={t('common.openSettings')}
      prompt={prompt}
    />
  );
}

type AccessDialogProps = PromptProps<keyof typeof ACCESS_FLAGS> &
  Omit<ConfirmDialogProps, 'onConfirm' | 'onDismiss'>;

function AccessDialog({ prompt, ...dialogProps }: AccessDialogProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isGranted = useAccessStore((state) => state.status?.[ACCESS_FLAGS[prompt.kind]]);

  // The user can grant the access on About Permissions while this prompt is hidden.
  useEffect(() => {
    if (isGranted) prompt.submitAnswer('CONFIRM');
  }, [isGranted, prompt]);

  if (isGranted) return null;
  return (
    <ConfirmDialog {...dialogProps} {...getConfirmHandlers(prompt)}>
      <Button
        variant="text"
        label={t('common.aboutPermissions')}
        onPress={() => navigation.navigate('AboutPermissions')}
      />
    </ConfirmDialog>
  );
}
