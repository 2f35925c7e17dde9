import { AppError } from '@/domain/appError';
import { getInstallErrorCode, INSTALL_STATUS } from '@/domain/gateway/installErrors';
import { getUninstallOutcome } from '@/domain/gateway/uninstallOutcome';
import { nativeModule } from '@/modules/package-gateway';
import type { InstallerGateway, UninstallOutcome } from '@/types/gateway';

import { runExternalActivity } from '../foreground';
import { hasErrorCode, mapErrors } from '../nativeErrors';

// Activity result codes.
const RESULT_OK = -1;
const RESULT_CANCELED = 0;

// Vendor uninstallers can return before the removal ends, and with either result code.
const CONFIRMED_REMOVAL_TIMEOUT_MS = 10_000;
const UNCONFIRMED_REMOVAL_TIMEOUT_MS = 1_000;

let cancellationCount = 0;

// A grant from inside the installer's dialog can close that dialog without a status.
async function checkInstallAccess(): Promise<void> {
  const { canInstallPackages } = await nativeModule.getAccessFacts();
  if (!canInstallPackages) throw new AppError('INSTALL_BLOCKED', 'canInstallPackages is false');
}

async function installApk(path: string, splitPaths: string[]): Promise<void> {
  const initialCancellationCount = cancellationCount;
  await checkInstallAccess();
  // The native cancelInstall ignores a call that precedes installApks.
  if (cancellationCount !== initialCancellationCount) {
    throw new AppError('INSTALL_CANCELLED', 'cancelInstall was called before the session');
  }
  const { status, message } = await nativeModule
    .installApks([path, ...splitPaths])
    .catch((error: unknown) => {
      // MIUI before 12.5 has no activity for a session's confirmation intent.
      if (!hasErrorCode(error, 'ACTIVITY_NOT_FOUND')) throw error;
      throw new AppError('INSTALL_SESSION_REJECTED', 'No confirmation activity', { cause: error });
    });
  if (status === INSTALL_STATUS.SUCCESS) return;
  throw new AppError(getInstallErrorCode(status, message), `Install status ${status}: ${message}`);
}

function cancelInstall(): Promise<void> {
  cancellationCount += 1;
  return nativeModule.cancelInstall();
}

async function getUpdateTimeMs(packageName: string | undefined): Promise<number | undefined> {
  if (packageName === undefined) return undefined;
  return (await nativeModule.getPackage(packageName))?.updatedAtMs;
}

async function installApkWithIntent(path: string): Promise<void> {
  await checkInstallAccess();
  const apk = await nativeModule.readApk(path, false);
  const previousTimeMs = await getUpdateTimeMs(apk?.packageName);
  const resultCode = await runExternalActivity(() => nativeModule.showInstallPrompt(path));
  if (resultCode === RESULT_OK) return;
  // Vendor installers also return RESULT_CANCELED after a successful install.
  const currentTimeMs = await getUpdateTimeMs(apk?.packageName);
  if (currentTimeMs !== undefined && currentTimeMs !== previousTimeMs) return;
  const code = resultCode === RESULT_CANCELED ? 'INSTALL_CANCELLED' : 'INSTALL_FAILED';
  throw new AppError(code, `The installer returned resultCode ${resultCode} for ${path}`);
}

async function requestUninstall(packageName: string): Promise<UninstallOutcome> {
  if (!(await nativeModule.getPackage(packageName))) return 'removed';
  const resultCode = await runExternalActivity(() => nativeModule.showUninstallPrompt(packageName));
  const timeoutMs =
    resultCode === RESULT_OK ? CONFIRMED_REMOVAL_TIMEOUT_MS : UNCONFIRMED_REMOVAL_TIMEOUT_MS;
  const isRemoved = await nativeModule.waitForPackageRemoval(packageName, timeoutMs);
  return getUninstallOutcome({ resultCode, isInstalled: !isRemoved });
}

export const installerGateway: InstallerGateway = {
  installApk: mapErrors(installApk, 'INSTALL_FAILED'),
  installApkWithIntent: mapErrors(installApkWithIntent, 'INSTALL_FAILED'),
  cancelInstall: mapErrors(cancelInstall),
  requestUninstall: mapErrors(requestUninstall),
};
