import Archive from 'lucide-react-native/icons/archive';
import Play from 'lucide-react-native/icons/play';
import Settings from 'lucide-react-native/icons/settings';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import type { SheetAction } from '@/components/overlay/ActionRows';
import { canLaunchApp, canUninstallApp } from '@/domain/apps/appFacts';
import { useStores } from '@/providers/StoresProvider';
import type { InstalledApp } from '@/types/app';

/** For the options sheet and for App Details. */
export function useAppActions(app: InstalledApp, settingsLabel: string): SheetAction[] {
  const { t } = useTranslation();
  const { jobActions, deviceActions, deviceInfo } = useStores();
  const { packageName } = app;
  return [
    {
      icon: Play,
      label: t('apps.actions.launch'),
      isAvailable: canLaunchApp(app),
      onPress: () => deviceActions.launchApp(app),
    },
    {
      icon: Archive,
      label: t('apps.actions.backup'),
      isAvailable: true,
      onPress: () => jobActions.backUpApps([packageName]),
    },
    {
      icon: Trash2,
      label: t('common.uninstall'),
      isAvailable: canUninstallApp(app, deviceInfo.ownPackageName),
      onPress: () => jobActions.uninstallApps([packageName]),
    },
    {
      icon: Settings,
      label: settingsLabel,
      isAvailable: true,
      onPress: () => deviceActions.openSettingsPage({ kind: 'APP_DETAILS', packageName }),
    },
  ];
}
