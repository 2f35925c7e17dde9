import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { AppDetailsScreen } from '@/app/apps/AppDetailsScreen';
import { AppListScreen } from '@/app/apps/AppListScreen';
import { SearchScreen } from '@/app/apps/SearchScreen';
import { BackupChecklistScreen } from '@/app/backups/BackupChecklistScreen';
import { BackupsScreen } from '@/app/backups/BackupsScreen';
import { AboutPermissionsScreen } from '@/app/help/AboutPermissionsScreen';
import { HowToUseScreen } from '@/app/help/HowToUseScreen';
import { HomeScreen } from '@/app/home/HomeScreen';
import { AllPermissionsScreen } from '@/app/permissions/AllPermissionsScreen';
import { PermissionAppsScreen } from '@/app/permissions/PermissionAppsScreen';
import { PermissionManagerScreen } from '@/app/permissions/PermissionManagerScreen';
import { SpecialAccessScreen } from '@/app/permissions/SpecialAccessScreen';
import { RiskAppsScreen } from '@/app/risk/RiskAppsScreen';
import { WhatChangedScreen } from '@/app/risk/WhatChangedScreen';
import { WorthALookScreen } from '@/app/risk/WorthALookScreen';
import { LicensesScreen } from '@/app/settings/LicensesScreen';
import { SettingsScreen } from '@/app/settings/SettingsScreen';
import { UninstallerScreen } from '@/app/uninstaller/UninstallerScreen';
import { useIsMotionReduced } from '@/providers/useAppTheme';
import type { RouteParams } from '@/types/navigation';

const Stack = createNativeStackNavigator<RouteParams>();

export function RootNavigator() {
  const animation = useIsMotionReduced() ? 'none' : 'default';
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="AppList" component={AppListScreen} />
      <Stack.Screen name="AppDetails" component={AppDetailsScreen} />
      <Stack.Screen name="Uninstaller" component={UninstallerScreen} />
      <Stack.Screen name="Backups" component={BackupsScreen} />
      <Stack.Screen name="BackupChecklist" component={BackupChecklistScreen} />
      <Stack.Screen name="RiskApps" component={RiskAppsScreen} />
      <Stack.Screen name="WorthALook" component={WorthALookScreen} />
      <Stack.Screen name="WhatChanged" component={WhatChangedScreen} />
      <Stack.Screen name="PermissionManager" component={PermissionManagerScreen} />
      <Stack.Screen name="PermissionApps" component={PermissionAppsScreen} />
      <Stack.Screen name="AllPermissions" component={AllPermissionsScreen} />
      <Stack.Screen name="SpecialAccess" component={SpecialAccessScreen} />
      <Stack.Screen name="HowToUse" component={HowToUseScreen} />
      <Stack.Screen name="AboutPermissions" component={AboutPermissionsScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Licenses" component={LicensesScreen} />
    </Stack.Navigator>
  );
}
