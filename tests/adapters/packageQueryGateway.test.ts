import { packageGateway } from '@/adapters/packageGateway';
import { AppError } from '@/domain/appError';
import { NATIVE_ERROR_CODES } from '@/types/errors';

import { createInstalledApp } from '../support/builders';
import {
  createAccessFacts,
  createApkFacts,
  createPackageFacts,
} from '../support/nativeFactBuilders';
import {
  createNativeError,
  emitNativeEvent,
  nativeModule,
  resetNativeModule,
} from '../support/nativeModuleMock';

jest.mock('@/modules/package-gateway', () => jest.requireActual('../support/nativeModuleMock'));

beforeEach(resetNativeModule);

describe('native errors', () => {
  it.each(NATIVE_ERROR_CODES)('keep the code %s', async (code) => {
    nativeModule.launchApp.mockRejectedValue(createNativeError(code));
    const result = packageGateway.launchApp('org.example.app');
    await expect(result).rejects.toBeInstanceOf(AppError);
    await expect(result).rejects.toMatchObject({ code });
  });

  it.each([createNativeError('ERR_UNEXPECTED'), 'text', null])(
    'become UNKNOWN for %p',
    async (error) => {
      nativeModule.launchApp.mockRejectedValue(error);
      await expect(packageGateway.launchApp('org.example.app')).rejects.toMatchObject({
        code: 'UNKNOWN',
        cause: error,
      });
    },
  );
});

describe('listApps', () => {
  const completeList = ['android', 'app.sparekeep'].map((packageName) =>
    createPackageFacts({ packageName, label: null }),
  );

  it('returns a complete list on a ROM that defines neither visibility permission', async () => {
    nativeModule.listPackages.mockResolvedValue(completeList);
    expect(await packageGateway.listApps()).toMatchObject({
      apps: [{ label: 'android' }, { label: 'app.sparekeep' }],
      isVisibilityLimited: false,
    });
  });

  it('reports limited visibility when the vendor permission is denied', async () => {
    nativeModule.listPackages.mockResolvedValue(completeList);
    nativeModule.isPermissionGranted.mockImplementation(
      async (name) => name !== 'com.android.permission.GET_INSTALLED_APPS',
    );
    expect((await packageGateway.listApps()).isVisibilityLimited).toBe(true);
  });

  it('rejects instead of returning an empty list', async () => {
    nativeModule.listPackages.mockRejectedValue(createNativeError('ERR_UNEXPECTED'));
    await expect(packageGateway.listApps()).rejects.toMatchObject({ code: 'PACKAGE_QUERY_FAILED' });
  });
});

describe('package queries', () => {
  it('return null for each null native result', async () => {
    const results = await Promise.all([
      packageGateway.getApp('org.example.app'),
      packageGateway.readApkInfo('/a.apk', { includesSigners: false }),
      packageGateway.getAppIconUri('org.example.app'),
      packageGateway.getApkIconUri('/a.apk'),
      packageGateway.getPermissionDescription('org.example.PERMISSION'),
    ]);
    expect(results).toEqual([null, null, null, null, null]);
  });

  it('return an empty split list for null split paths', async () => {
    const base = { path: '/system/app/Clock/Clock.apk', sizeBytes: 5 };
    const facts = { base, versionCode: 1, signerDigests: [] };
    nativeModule.getPackageApks.mockResolvedValue({ ...facts, splits: null, updatedAtMs: 0 });
    expect(await packageGateway.getAppApkFiles('org.example.clock')).toEqual({
      ...facts,
      splits: [],
      updatedAt: '1970-01-01T00:00:00.000Z',
    });
  });

  it('pass includesSigners and normalize the APK facts', async () => {
    nativeModule.readApk.mockResolvedValue(createApkFacts({ versionName: null }));
    const info = await packageGateway.readApkInfo('/a.apk', { includesSigners: true });
    expect(nativeModule.readApk).toHaveBeenCalledWith('/a.apk', true);
    expect(info).toMatchObject({ versionName: '42', requestedPermissions: [] });
  });

  it('return an icon path as a file URI', async () => {
    nativeModule.getAppIconPath.mockResolvedValue('/cache/icons/1.png');
    expect(await packageGateway.getAppIconUri('org.example.app')).toBe('file:///cache/icons/1.png');
  });

  it('return null for an icon that fails', async () => {
    nativeModule.getApkIconPath.mockRejectedValue(createNativeError('STORAGE_FULL'));
    expect(await packageGateway.getApkIconUri('/a.apk')).toBeNull();
  });

  it('drop a permission label that only repeats the name', async () => {
    nativeModule.getPermissionText.mockResolvedValue({ label: 'org.example.X', description: ' ' });
    expect(await packageGateway.getPermissionDescription('org.example.X')).toEqual({
      label: null,
      description: null,
    });
  });

  it('combine app-op modes and component lists into special access', async () => {
    const app = createInstalledApp({
      requestedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    });
    nativeModule.getAppOpResults.mockImplementation(async (queries) =>
      queries.map((query) => ({ ...query, mode: 0 })),
    );
    nativeModule.getPrivilegedPackages.mockResolvedValue({
      accessibilityServices: [],
      deviceAdmins: [app.packageName],
      notificationListeners: [],
      keyboards: [],
    });
    const states = await packageGateway.getSpecialAccess([app]);
    expect(states.get(app.packageName)).toEqual({ OVERLAY: 'GRANTED', DEVICE_ADMIN: 'GRANTED' });
  });

  function emitPackageChange(packageName: string, kind: 'ADDED' | 'REMOVED', isReplacing: boolean) {
    const action = `android.intent.action.PACKAGE_${kind}`;
    emitNativeEvent('onPackageChange', { packageName, action, isReplacing });
  }

  it('report an update only after the new version is added', () => {
    const listener = jest.fn();
    packageGateway.addPackageChangeListener(listener);
    emitPackageChange('org.example.app', 'REMOVED', true);
    expect(listener).not.toHaveBeenCalled();
    emitPackageChange('org.example.app', 'ADDED', true);
    expect(listener.mock.calls).toEqual([['org.example.app']]);
  });

  it('report package changes until unsubscribed', () => {
    const listener = jest.fn();
    const unsubscribe = packageGateway.addPackageChangeListener(listener);
    emitPackageChange('org.example.first', 'REMOVED', false);
    unsubscribe();
    emitPackageChange('org.example.second', 'REMOVED', false);
    expect(listener.mock.calls).toEqual([['org.example.first']]);
  });
});

describe('getUsageStats', () => {
  it('returns usage by package name', async () => {
    nativeModule.getUsageFacts.mockResolvedValue([
      { packageName: 'org.example.app', lastUsedAtMs: null, dataBytes: 7 },
    ]);
    expect(await packageGateway.getUsageStats(['org.example.app'])).toEqual(
      new Map([['org.example.app', { lastUsedAt: null, dataBytes: 7 }]]),
    );
  });

  it('rejects without usage access', async () => {
    nativeModule.getAccessFacts.mockResolvedValue(createAccessFacts({ usageAppOpMode: 3 }));
    await expect(packageGateway.getUsageStats([])).rejects.toMatchObject({
      code: 'USAGE_ACCESS_DENIED',
    });
  });
});
