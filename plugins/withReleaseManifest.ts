import path from 'node:path';

import { withDangerousMod, XML, type ConfigPlugin } from 'expo/config-plugins';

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

/** Writes the release build type's manifest, which has the highest priority in the merge. */
const withReleaseManifest: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      await XML.writeXMLAsync({
        path: path.join(platformProjectRoot, 'app/src/release/AndroidManifest.xml'),
        xml: {
          manifest: {
            $: {
              'xmlns:android': 'http://schemas.android.com/apk/res/android',
              'xmlns:tools': 'http://schemas.android.com/tools',
            },
            'uses-permission': DEBUG_ONLY_PERMISSIONS.map(createRemovalMarker),
            application: { receiver: DEBUG_ONLY_RECEIVERS.map(createRemovalMarker) },
          },
        },
      });
      return modConfig;
    },
  ]);

export default withReleaseManifest;
