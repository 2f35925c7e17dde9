import path from 'node:path';

import { AndroidConfig, withFinalizedMod, XML, type ConfigPlugin } from 'expo/config-plugins';

// Debug builds need these to reach Metro and to draw the performance monitor. `blockedPermissions`
// in app.json would remove them from every build type.
const DEBUG_ONLY_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

// AndroidX adds this exported receiver for benchmarking tools.
const DEBUG_ONLY_RECEIVERS = ['androidx.profileinstaller.ProfileInstallReceiver'];

function createRemovalMarker(name: string) {
  return { $: { 'android:name': name, 'tools:node': 'remove' } };
}

/**
 * Omits the intent filter of expo-dev-client's URL scheme, which Expo CLI needs in the main manifest.
 * The merger does not match intent filters, so the whole activity is replaced.
 */
async function createReleaseActivity(mainManifestPath: string) {
  const mainManifest = await AndroidConfig.Manifest.readAndroidManifestAsync(mainManifestPath);
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mainManifest);
  return {
    ...activity,
    $: { ...activity.$, 'tools:node': 'replace' },
    'intent-filter': activity['intent-filter']?.filter(
      ({ data }) => !data?.some(({ $ }) => $['android:scheme']?.startsWith('exp+')),
    ),
  };
}

/**
 * Writes the release build type's manifest, which has the highest priority in the merge. A finalized
 * mod runs after the main manifest has been written.
 */
const withReleaseManifest: ConfigPlugin = (config) =>
  withFinalizedMod(config, [
    'android',
    async (modConfig) => {
      const sourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src');
      const mainManifestPath = path.join(sourceDirectory, 'main/AndroidManifest.xml');
      await XML.writeXMLAsync({
        path: path.join(sourceDirectory, 'release/AndroidManifest.xml'),
        xml: {
          manifest: {
            $: {
              'xmlns:android': 'http://schemas.android.com/apk/res/android',
              'xmlns:tools': 'http://schemas.android.com/tools',
            },
            'uses-permission': DEBUG_ONLY_PERMISSIONS.map(createRemovalMarker),
            application: {
              activity: await createReleaseActivity(mainManifestPath),
              receiver: DEBUG_ONLY_RECEIVERS.map(createRemovalMarker),
            },
          },
        },
      });
      return modConfig;
    },
  ]);

export default withReleaseManifest;
