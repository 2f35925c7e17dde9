import { openSettings, sendIntent } from 'expo-linking';

import { AppError } from '@/domain/appError';
import { nativeModule } from '@/modules/package-gateway';
import type { SettingsPage } from '@/types/gateway';

import { runExternalActivity } from '../foreground';

const ACTIONS = {
  appDetails: 'android.settings.APPLICATION_DETAILS_SETTINGS',
  appList: 'android.settings.MANAGE_APPLICATIONS_SETTINGS',
  appAllFilesAccess: 'android.settings.MANAGE_APP_ALL_FILES_ACCESS_PERMISSION',
  allFilesAccessList: 'android.settings.MANAGE_ALL_FILES_ACCESS_PERMISSION',
  unknownSources: 'android.settings.MANAGE_UNKNOWN_APP_SOURCES',
  usageAccess: 'android.settings.USAGE_ACCESS_SETTINGS',
  security: 'android.settings.SECURITY_SETTINGS',
};

type Page = SettingsPage | { kind: 'ALL_FILES_ACCESS' } | { kind: 'OWN_APP_DETAILS' };

// expo-linking cannot send the `package:` URI that selects one app.
async function openOwnPage(action: string): Promise<void> {
  const { ownPackageName } = await nativeModule.getDeviceInfo();
  await nativeModule.openSettingsPage(action, ownPackageName);
}

/** Most specific first. A ROM can lack any of them. */
function getPageOpeners(page: Page): (() => Promise<void>)[] {
  switch (page.kind) {
    case 'APP_DETAILS':
      return [
        () => nativeModule.openSettingsPage(ACTIONS.appDetails, page.packageName),
        () => sendIntent(ACTIONS.appList),
      ];
    case 'OWN_APP_DETAILS':
      return [openSettings];
    case 'ALL_FILES_ACCESS':
      return [
        () => openOwnPage(ACTIONS.appAllFilesAccess),
        () => sendIntent(ACTIONS.allFilesAccessList),
        openSettings,
      ];
    case 'UNKNOWN_SOURCES':
      return [
        () => openOwnPage(ACTIONS.unknownSources),
        () => sendIntent(ACTIONS.unknownSources),
        () => sendIntent(ACTIONS.security),
        openSettings,
      ];
    case 'USAGE_ACCESS':
      return [
        () => openOwnPage(ACTIONS.usageAccess),
        () => sendIntent(ACTIONS.usageAccess),
        openSettings,
      ];
    case 'DEVICE_ADMINS':
      // No public action opens the list of device administrators. The security page links to it.
      return [() => sendIntent(ACTIONS.security)];
  }
}

async function openFirstAvailablePage(page: Page): Promise<void> {
  let lastError: unknown;
  for (const openPage of getPageOpeners(page)) {
    try {
      return await openPage();
    } catch (error) {
      lastError = error;
    }
  }
  throw new AppError('ACTIVITY_NOT_FOUND', `No activity handles the ${page.kind} page`, {
    cause: lastError,
  });
}

export function openSettingsPage(page: Page): Promise<void> {
  return runExternalActivity(() => openFirstAvailablePage(page));
}
