import { packageGateway } from '@/adapters/packageGateway';

import {
  createAccessFacts,
  createApkFacts,
  createPackageFacts,
} from '../support/nativeFactBuilders';
import {
  createActivityVisit,
  createNativeError,
  nativeModule,
  resetNativeModule,
} from '../support/nativeModuleMock';

jest.mock('@/modules/package-gateway', () => jest.requireActual('../support/nativeModuleMock'));

const RESULT_OK = -1;
const RESULT_CANCELED = 0;
const RESULT_FIRST_USER = 1;

beforeEach(resetNativeModule);

describe('installApk', () => {
  it('installs the base and its splits in one session', async () => {
    nativeModule.installApks.mockResolvedValue({ status: 0, message: null });
    await packageGateway.installApk('/a.apk', ['/a.splits/b.apk']);
    expect(nativeModule.installApks.mock.calls).toEqual([[['/a.apk', '/a.splits/b.apk']]]);
  });

  it('rejects with the cause of a failure status', async () => {
    nativeModule.installApks.mockResolvedValue({
      status: 4,
      message: 'INSTALL_FAILED_VERSION_DOWNGRADE',
    });
    await expect(packageGateway.installApk('/a.apk', [])).rejects.toMatchObject({
      code: 'INSTALL_DOWNGRADE',
    });
  });

  it('creates no session when it is cancelled during the access check', async () => {
    const installation = packageGateway.installApk('/a.apk', []);
    await Promise.all([
      packageGateway.cancelInstall(),
      expect(installation).rejects.toMatchObject({ code: 'INSTALL_CANCELLED' }),
    ]);
    expect(nativeModule.installApks).not.toHaveBeenCalled();
  });

  it('creates no session while installs are not allowed', async () => {
    nativeModule.getAccessFacts.mockResolvedValue(createAccessFacts({ canInstallPackages: false }));
    await expect(packageGateway.installApk('/a.apk', [])).rejects.toMatchObject({
      code: 'INSTALL_BLOCKED',
    });
    expect(nativeModule.installApks).not.toHaveBeenCalled();
  });

  it.each([
    ['ACTIVITY_NOT_FOUND', 'INSTALL_SESSION_REJECTED'],
    ['INSTALL_CANCELLED', 'INSTALL_CANCELLED'],
    ['FILE_MISSING', 'FILE_MISSING'],
    ['ERR_UNEXPECTED', 'INSTALL_FAILED'],
  ])('reports the native error %s as %s', async (nativeCode, code) => {
    nativeModule.installApks.mockRejectedValue(createNativeError(nativeCode));
    await expect(packageGateway.installApk('/a.apk', [])).rejects.toMatchObject({ code });
  });
});

describe('installApkWithIntent', () => {
  function arrangePrompt(resultCode: number, updatedAtMs: number) {
    nativeModule.readApk.mockResolvedValue(createApkFacts());
    nativeModule.getPackage
      .mockResolvedValueOnce(createPackageFacts({ updatedAtMs: 1 }))
      .mockResolvedValueOnce(createPackageFacts({ updatedAtMs }));
    nativeModule.showInstallPrompt.mockImplementation(createActivityVisit(resultCode));
  }

  it.each([RESULT_OK, RESULT_CANCELED])(
    'resolves when the package was updated and the result code is %d',
    async (resultCode) => {
      arrangePrompt(resultCode, 2);
      await expect(packageGateway.installApkWithIntent('/a.apk')).resolves.toBeUndefined();
    },
  );

  it.each([
    [RESULT_CANCELED, 'INSTALL_CANCELLED'],
    [RESULT_FIRST_USER, 'INSTALL_FAILED'],
  ])('reports an unchanged package and result code %d as %s', async (resultCode, code) => {
    arrangePrompt(resultCode, 1);
    await expect(packageGateway.installApkWithIntent('/a.apk')).rejects.toMatchObject({ code });
  });
});

describe('requestUninstall', () => {
  beforeEach(() => nativeModule.getPackage.mockResolvedValue(createPackageFacts()));

  it.each([
    { resultCode: RESULT_OK, isRemoved: true, timeoutMs: 10_000, expected: 'removed' },
    { resultCode: RESULT_OK, isRemoved: false, timeoutMs: 10_000, expected: 'kept' },
    { resultCode: RESULT_CANCELED, isRemoved: true, timeoutMs: 1_000, expected: 'removed' },
    { resultCode: RESULT_CANCELED, isRemoved: false, timeoutMs: 1_000, expected: 'kept' },
  ])(
    'returns $expected for result code $resultCode when isRemoved is $isRemoved',
    async ({ resultCode, isRemoved, timeoutMs, expected }) => {
      nativeModule.showUninstallPrompt.mockImplementation(createActivityVisit(resultCode));
      nativeModule.waitForPackageRemoval.mockResolvedValue(isRemoved);
      expect(await packageGateway.requestUninstall('org.example.app')).toBe(expected);
      expect(nativeModule.waitForPackageRemoval).toHaveBeenCalledWith('org.example.app', timeoutMs);
    },
  );

  it('shows no prompt for a package that is already gone', async () => {
    nativeModule.getPackage.mockResolvedValue(null);
    expect(await packageGateway.requestUninstall('org.example.app')).toBe('removed');
    expect(nativeModule.showUninstallPrompt).not.toHaveBeenCalled();
  });

  it('does not treat a failed package query as a removal', async () => {
    nativeModule.showUninstallPrompt.mockImplementation(createActivityVisit(RESULT_OK));
    nativeModule.waitForPackageRemoval.mockRejectedValue(createNativeError('PACKAGE_QUERY_FAILED'));
    await expect(packageGateway.requestUninstall('org.example.app')).rejects.toMatchObject({
      code: 'PACKAGE_QUERY_FAILED',
    });
  });
});
