import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { LinkCard } from '@/components/LinkCard';
import { ConfirmDialog } from '@/components/overlay/ConfirmDialog';
import { useAccessStore, useStores } from '@/providers/StoresProvider';

interface UsageAccessCardProps {
  /** Called when the user leaves for a page that can grant the access. */
  onAccessRequest(): void;
}

/** Offers the optional usage access, and explains it before Android's page opens. */
export function UsageAccessCard({ onAccessRequest }: UsageAccessCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deviceActions } = useStores();
  const isAccessMissing = useAccessStore((state) => state.status?.hasUsageAccess === false);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  if (!isAccessMissing) return null;

  function requestAccess() {
    setIsDialogOpen(false);
    onAccessRequest();
    void deviceActions.openSettingsPage({ kind: 'USAGE_ACCESS' });
  }

  function openAboutPermissions() {
    setIsDialogOpen(false);
    onAccessRequest();
    navigation.navigate('AboutPermissions');
  }

  return (
    <>
      <LinkCard
        icon={Clock}
        tone="info"
        title={t('uninstaller.usageAction')}
        details={[t('uninstaller.usageHint')]}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <ConfirmDialog
          icon={Clock}
          tone="info"
          title={t('uninstaller.usageTitle')}
          message={t('uninstaller.usageMessage')}
          confirmLabel={t('common.grant')}
          onConfirm={requestAccess}
          onDismiss={() => setIsDialogOpen(false)}
        >
          <Button
            variant="text"
            label={t('common.aboutPermissions')}
            onPress={openAboutPermissions}
          />
        </ConfirmDialog>
      )}
    </>
  );
}
