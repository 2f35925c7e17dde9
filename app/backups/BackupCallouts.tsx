import BrushCleaning from 'lucide-react-native/icons/brush-cleaning';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/Callout';
import { useFormatters } from '@/providers/LanguageProvider';
import { useBackupStore, useStores } from '@/providers/StoresProvider';
import { sumBy } from '@/utils/sumBy';

import { getStem } from './getStem';

/** Renders nothing unless the last sync failed. */
export function SyncFailureCallout() {
  const { t } = useTranslation();
  const { refreshDeviceState } = useStores();
  const hasSyncFailed = useBackupStore((state) => state.syncStatus === 'FAILED');
  const errorCode = useBackupStore((state) => state.errorCode);
  if (!hasSyncFailed) return null;
  return (
    <Callout
      icon={CircleAlert}
      tone="error"
      title={t('backups.syncFailed')}
      message={t(`errors.${errorCode ?? 'UNKNOWN'}`)}
      actions={[{ label: t('common.retry'), onPress: refreshDeviceState }]}
    />
  );
}

/** Renders nothing without leftovers. */
export function LeftoversCallout() {
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  const { jobActions } = useStores();
  const leftovers = useBackupStore((state) => state.leftovers);
  if (leftovers.length === 0) return null;

  const size = formatSize(sumBy(leftovers, (leftover) => leftover.sizeBytes));
  return (
    <Callout
      icon={BrushCleaning}
      tone="info"
      message={t('backups.leftovers.message', { count: leftovers.length, size })}
      actions={[
        {
          label: t('backups.leftovers.remove'),
          onPress: () => jobActions.deleteBackups(leftovers.map(getStem)),
        },
      ]}
    />
  );
}
