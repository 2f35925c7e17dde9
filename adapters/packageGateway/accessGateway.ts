import { type Permission, PermissionsAndroid } from 'react-native';

import { getAppOpState } from '@/domain/gateway/specialAccess';
import { nativeModule } from '@/modules/package-gateway';
import type { AccessGateway, AccessStatus } from '@/types/gateway';

import { mapErrors } from '../nativeErrors';
import { openSettingsPage } from './settingsPages';

const ALL_FILES_ACCESS_SDK_VERSION = 30;

// PermissionsAndroid accepts any name at run time, but its type lists only Android's own.
export const VENDOR_LIST_PERMISSION = 'com.android.permission.GET_INSTALLED_APPS' as Permission;

async function getAccessStatus(): Promise<AccessStatus> {
  const facts = await nativeModule.getAccessFacts();
  return {
    hasStorageAccess: facts.hasStorageAccess,
    canInstallPackages: facts.canInstallPackages,
    hasUsageAccess: getAppOpState(facts.usageAppOpMode, facts.hasUsagePermission) === 'GRANTED',
  };
}

/** After a permanent denial Android shows no dialog, and only the settings page can grant. */
async function requestPermissions(permissions: Permission[]): Promise<void> {
  const results = await PermissionsAndroid.requestMultiple(permissions);
  if (Object.values(results).includes(PermissionsAndroid.RESULTS.NEVER_ASK_AGAIN)) {
    await openSettingsPage({ kind: 'OWN_APP_DETAILS' });
  }
}

async function requestStorageAccess(): Promise<void> {
  const { sdkVersion } = await nativeModule.getDeviceInfo();
  if (sdkVersion >= ALL_FILES_ACCESS_SDK_VERSION) {
    return openSettingsPage({ kind: 'ALL_FILES_ACCESS' });
  }
  return requestPermissions([
    PermissionsAndroid.PERMISSIONS.READ_EXTERNAL_STORAGE,
    PermissionsAndroid.PERMISSIONS.WRITE_EXTERNAL_STORAGE,
  ]);
}

async function requestVisibilityAccess(): Promise<void> {
  const isGranted = await nativeModule.isPermissionGranted(VENDOR_LIST_PERMISSION);
  if (isGranted === false) return requestPermissions([VENDOR_LIST_PERMISSION]);
  return openSettingsPage({ kind: 'OWN_APP_DETAILS' });
}

export const accessGateway: AccessGateway = {
  getAccessStatus: mapErrors(getAccessStatus),
  requestStorageAccess: mapErrors(requestStorageAccess),
  requestVisibilityAccess: mapErrors(requestVisibilityAccess),
  openSettingsPage: mapErrors(openSettingsPage),
};
