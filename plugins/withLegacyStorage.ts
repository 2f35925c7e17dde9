import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const STORAGE_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

/** Enables direct paths in shared storage up to API 29. Later versions use all-files access. */
const withLegacyStorage: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const otherPermissions = (manifest['uses-permission'] ?? []).filter(
      (permission) => !STORAGE_PERMISSIONS.includes(permission.$['android:name']),
    );
    // expo-file-system declares maxSdkVersion 32, which fails the merge without tools:replace.
    const storagePermissions = STORAGE_PERMISSIONS.map((name) => ({
      $: {
        'android:name': name,
        'android:maxSdkVersion': '29',
        'tools:replace': 'android:maxSdkVersion',
      },
    }));
    manifest['uses-permission'] = [...otherPermissions, ...storagePermissions];

    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:requestLegacyExternalStorage'] = 'true';
    return modConfig;
  });

export default withLegacyStorage;
