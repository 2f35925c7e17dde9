import { AppError } from '@/domain/appError';
import { getUninstallOutcome } from '@/domain/gateway/uninstallOutcome';
import type { InstallerGateway } from '@/types/gateway';

import type { CallContext, FakeCalls } from './callContext';
import { readContent } from './fileAccess';
import {
  assertInstallable,
  createInstallError,
  getApkSetSizeBytes,
  parseApkSet,
} from './installRules';
import { getPromptSubject } from './packageFacts';
import type { ApkSet } from '../apkContent';
import { createDeferred } from '../deferred';
import { OWN_PACKAGE_NAME } from '../fakeApp';

const RESULT_OK = -1;
const RESULT_CANCELED = 0;
const INSTALL_TIME_PERMISSION_PATTERN =
  /\.(INTERNET|VIBRATE|NFC|BILLING|WAKE_LOCK|USE_BIOMETRIC|ACCESS_(NETWORK|WIFI)_STATE)$/;

function assertInstallAccess({ settings }: CallContext): void {
  if (!settings.canInstallPackages) {
    throw new AppError('INSTALL_BLOCKED', 'canInstallPackages is false');
  }
}

/** An update keeps the app's data and grants. A new install has no runtime permission. */
function commitInstall({ packages: { controls } }: CallContext, apkSet: ApkSet): void {
  const { manifest } = apkSet.base;
  const spec = {
    ...manifest,
    sizeBytes: getApkSetSizeBytes(apkSet),
    splitNames: apkSet.splits.map((split) => split.splitName),
    splitSizesBytes: apkSet.splits.map((split) => split.sizeBytes),
    baseApkFileName: 'base.apk',
    hasUnreadableApk: false,
    installerPackageName: OWN_PACKAGE_NAME,
  };
  if (controls.getApp(manifest.packageName)) {
    controls.updateApp(manifest.packageName, spec);
    return;
  }
  const grantedPermissions = (manifest.requestedPermissions ?? []).filter((name) =>
    INSTALL_TIME_PERMISSION_PATTERN.test(name),
  );
  controls.installApp({ ...spec, grantedPermissions });
}

/** Resolves with false when the user dismisses the installer. */
function runInstaller(context: CallContext, apkSet: ApkSet): Promise<boolean> {
  const { manifest } = apkSet.base;
  const prompt = {
    kind: 'INSTALL' as const,
    ...getPromptSubject(manifest),
    apkCount: 1 + apkSet.splits.length,
    isUpdate: context.packages.controls.getApp(manifest.packageName) !== null,
  };
  return context.appProcess.runPrompt(prompt, (isConfirmed) => {
    if (!isConfirmed) return false;
    assertInstallable(context, apkSet);
    commitInstall(context, apkSet);
    return true;
  });
}

export const installerCalls: FakeCalls<InstallerGateway> = {
  async installApk(context, path, splitPaths) {
    const { appProcess, settings } = context;
    assertInstallAccess(context);
    const apkSet = parseApkSet(
      [path, ...splitPaths].map((apkPath) => readContent(context, apkPath)),
    );
    if (appProcess.installSession) {
      throw new AppError('INSTALL_FAILED', 'Another installer session is pending');
    }
    if (settings.rejectsInstallSessions) {
      throw createInstallError('FAILURE', 'INSTALL_FAILED_INTERNAL_ERROR: Permission Denied');
    }
    const abandonment = createDeferred();
    appProcess.installSession = { abandon: () => abandonment.resolve() };
    try {
      if (await runInstaller(context, apkSet)) return;
      if (settings.omitsStatusOnDismiss) await abandonment.promise;
      throw createInstallError('ABORTED', 'INSTALL_FAILED_ABORTED');
    } finally {
      appProcess.installSession = null;
    }
  },

  async installApkWithIntent(context, path) {
    assertInstallAccess(context);
    const content = readContent(context, path);
    let isInstalled: boolean;
    try {
      isInstalled = await runInstaller(context, parseApkSet([content]));
    } catch (error) {
      // The activity result does not carry the reason.
      throw new AppError('INSTALL_FAILED', `The installer rejected ${path}`, { cause: error });
    }
    if (!isInstalled) throw new AppError('INSTALL_CANCELLED', 'The installer was dismissed');
  },

  cancelInstall({ appProcess, prompts }) {
    if (!appProcess.installSession) return;
    appProcess.installSession.abandon();
    if (prompts.controls.getCurrent()?.kind === 'INSTALL') prompts.controls.dismiss();
  },

  requestUninstall({ appProcess, packages, settings }, packageName) {
    const { controls } = packages;
    const app = packages.getVisibleApp(packageName);
    if (app?.isSystem || packageName === OWN_PACKAGE_NAME) {
      throw new AppError('UNINSTALL_FORBIDDEN', `${packageName} is a system app or this app`);
    }
    if (!app) return getUninstallOutcome({ resultCode: RESULT_CANCELED, isInstalled: false });
    return appProcess.runPrompt({ kind: 'UNINSTALL', ...getPromptSubject(app) }, (isConfirmed) => {
      const behavior = settings.uninstallerBehavior;
      const isAdmin = controls.getApp(packageName)?.specialAccess.DEVICE_ADMIN === 'GRANTED';
      const isAccepted = isConfirmed && !isAdmin;
      if (isAccepted && behavior !== 'REPORTS_SUCCESS_AND_KEEPS') controls.removeApp(packageName);
      const reportsSuccess = isAccepted && behavior !== 'REPORTS_CANCEL_AND_REMOVES';
      return getUninstallOutcome({
        resultCode: reportsSuccess ? RESULT_OK : RESULT_CANCELED,
        isInstalled: controls.getApp(packageName) !== null,
      });
    });
  },
};
