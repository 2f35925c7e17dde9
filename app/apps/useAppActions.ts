import Archive from 'lucide-react-native/icons/archive';
import Play from 'lucide-react-native/icons/play';
import Settings from 'lucide-react-native/icons/settings';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import type { IconComponent } from '@/components/IconDisc';
import { canLaunchApp, canUninstallApp } from '@/domain/apps/appFacts';
import { useStores } from '@/providers/StoresProvider';
import type { InstalledApp } from '@/types/app';

export interface AppAction {
  icon: IconComponent;
  label: string;
  onPress(): void;
}

/** The actions that apply to `app`, for its options sheet and for App Details. */
export function useAppActions(app: InstalledApp, settingsLabel: string): AppAction[] {
  const { t } = useTranslation();
  const { jobActions, deviceActions, deviceInfo } = useStores();
  const { packageName } = app;
  const actions: (AppAction | false)[] = [
    canLaunchApp(app) && {
      icon: Play,
      label: t('apps.actions.launch'),
      onPress: () => deviceActions.launchApp(app),
    },
    {
      icon: Archive,
      label: t('apps.actions.backup'),
      onPress: () => jobActions.backUpApps([packageName]),
    },
    canUninstallApp(app, deviceInfo.ownPackageName) && {
      icon: Trash2,
      label: t('common.uninstall'),
      onPress: () => jobActions.uninstallApps([packageName]),
    },
    {
      icon: Settings,
      label: settingsLabel,
      onPress: () => deviceActions.openSettingsPage({ kind: 'APP_DETAILS', packageName }),
    },
  ];
  return actions.filter((action) => action !== false);
}
