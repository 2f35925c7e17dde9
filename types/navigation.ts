import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { PermissionArea } from './permission';
import type { AppTypeFilter } from './settings';

export type RouteParams = {
  Home: undefined;
  Search: undefined;
  AppList: { appType: Exclude<AppTypeFilter, 'ALL'> };
  AppDetails: { packageName: string };
  Uninstaller: undefined;
  Backups: undefined;
  BackupChecklist: { kind: 'RESTORE_MISSING' | 'REMOVE_OLDER' };
  RiskApps: undefined;
  WorthALook: undefined;
  WhatChanged: undefined;
  PermissionManager: undefined;
  PermissionApps: { area: PermissionArea } | { permissionName: string };
  AllPermissions: undefined;
  SpecialAccess: undefined;
  HowToUse: undefined;
  AboutPermissions: undefined;
  Settings: undefined;
  Licenses: undefined;
};

export type ScreenProps<RouteName extends keyof RouteParams> = NativeStackScreenProps<
  RouteParams,
  RouteName
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
