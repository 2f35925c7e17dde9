import { useNavigation } from '@react-navigation/native';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ConfirmDialog, type ConfirmDialogProps } from '@/components/overlay/ConfirmDialog';

import { getConfirmHandlers, type PromptProps } from './promptProps';

export function StorageAccessPrompt({ prompt }: PromptProps<'STORAGE_ACCESS'>) {
  const { t } = useTranslation();
  return (
    <AccessDialog
      icon={FolderOpen}
      title={t('prompt.storageAccess.title')}
      message={t('prompt.storageAccess.message')}
      confirmLabel={t('common.grant')}
      {...getConfirmHandlers(prompt)}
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
      {...getConfirmHandlers(prompt)}
    />
  );
}

function AccessDialog(dialogProps: ConfirmDialogProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ConfirmDialog {...dialogProps}>
      <Button
        variant="text"
        label={t('common.aboutPermissions')}
        onPress={() => navigation.navigate('AboutPermissions')}
      />
    </ConfirmDialog>
  );
}
