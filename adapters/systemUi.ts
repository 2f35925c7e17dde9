import { getDocumentAsync } from 'expo-document-picker';
import { AndroidHaptics, performAndroidHapticsAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { shareAsync } from 'expo-sharing';
import { hide } from 'expo-splash-screen';
import { Appearance } from 'react-native';

import type { PickedDocument, SystemUi } from '@/types/services';

import { toFileUri } from './fileUri';
import { addForegroundListener, waitForForeground } from './foreground';
import { mapErrors } from './nativeErrors';

const KEEP_AWAKE_TAG = 'job';
const COLOR_SCHEMES = { SYSTEM: 'unspecified', LIGHT: 'light', DARK: 'dark' } as const;

// Haptics and keep-awake reject while no activity exists, and no job depends on either.
function ignoreRejection(promise: Promise<void>): void {
  promise.catch(() => {});
}

function shareFile(path: string, mimeType: string): Promise<void> {
  return shareAsync(toFileUri(path), { mimeType });
}

async function pickDocuments(): Promise<PickedDocument[]> {
  // Providers report arbitrary MIME types for .apks, .xapk and .apkm, so no type is excluded.
  const result = await getDocumentAsync({
    type: '*/*',
    multiple: true,
    copyToCacheDirectory: false,
  });
  if (result.canceled) return [];
  return result.assets.map(({ uri, name, size }) => ({ uri, name, sizeBytes: size ?? null }));
}

function playLongPressHaptic(): void {
  ignoreRejection(performAndroidHapticsAsync(AndroidHaptics.Long_Press));
}

function setKeepAwake(isEnabled: boolean): void {
  ignoreRejection(
    isEnabled ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
  );
}

export const systemUi: SystemUi = {
  shareFile: mapErrors(shareFile, 'SHARE_FAILED'),
  pickDocuments: mapErrors(pickDocuments, 'FILE_UNREADABLE'),
  playLongPressHaptic,
  setKeepAwake,
  hideSplashScreen: hide,
  setColorScheme: (preference) => Appearance.setColorScheme(COLOR_SCHEMES[preference]),
  addForegroundListener,
  waitForForeground,
};
