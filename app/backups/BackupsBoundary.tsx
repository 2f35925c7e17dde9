import { useNavigation } from '@react-navigation/native';
import FolderLock from 'lucide-react-native/icons/folder-lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ErrorState } from '@/components/EmptyState';
import { CatalogBoundary } from '@/components/list/CatalogBoundary';
import { SkeletonRows } from '@/components/list/SkeletonRows';
import { Screen, ScrollContent } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useAppStore, useBackupStore, useStores } from '@/providers/StoresProvider';

interface BackupsBoundaryProps {
  /** The title of the loading, denied and error states. */
  title: string;
  /** The screen's header and content. */
  children: ReactNode;
}

/** A Screen that mounts `children` only while the backups can be listed. */
export function BackupsBoundary({ title, children }: BackupsBoundaryProps) {
  // Without the installed apps, every backup would have the state NOT_INSTALLED.
  const isCatalogReady = useAppStore((state) => state.status === 'READY');
  const canListBackups = useBackupStore(
    ({ syncStatus, entries }) =>
      syncStatus === 'READY' || (syncStatus === 'FAILED' && entries.length > 0),
  );
  if (isCatalogReady && canListBackups) return <Screen>{children}</Screen>;
  return (
    <Screen>
      <ScreenHeader title={title} />
      <CatalogBoundary>
        <UnavailableState />
      </CatalogBoundary>
    </Screen>
  );
}

function UnavailableState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deviceActions, refreshDeviceState } = useStores();
  const syncStatus = useBackupStore((state) => state.syncStatus);
  const errorCode = useBackupStore((state) => state.errorCode);
  if (syncStatus === 'LOADING') return <SkeletonRows />;
  return (
    <ScrollContent onRefresh={refreshDeviceState}>
      {syncStatus === 'DENIED' ? (
        <EmptyState
          icon={FolderLock}
          title={t('backups.denied.title')}
          message={t('backups.denied.message')}
          buttons={[
            { label: t('common.grant'), onPress: deviceActions.requestStorageAccess },
            {
              label: t('common.aboutPermissions'),
              variant: 'text',
              onPress: () => navigation.navigate('AboutPermissions'),
            },
          ]}
        />
      ) : (
        <ErrorState
          title={t('backups.syncFailed')}
          errorCode={errorCode}
          onRetry={refreshDeviceState}
        />
      )}
    </ScrollContent>
  );
}
